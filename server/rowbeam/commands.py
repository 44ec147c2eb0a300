"""Operator commands, run as `flask <name>`."""

import click
from flask import Blueprint
from sqlalchemy import delete, func, select

from rowbeam.accounts.email_address import normalize_email
from rowbeam.accounts.models import Account, LedgerReason
from rowbeam.accounts.repository import add_ledger_entry
from rowbeam.ask.models import ChargedRequest, ModelCall
from rowbeam.auth.models import AuthSession, SignInCode
from rowbeam.database import db
from rowbeam.orders.refunds import apply_google_refund
from rowbeam.orders.stores import StoreUnavailableError
from rowbeam.rate_limits import RateLimitCounter
from rowbeam.services import get_services

EXPIRING_MODELS = (AuthSession, ChargedRequest, ModelCall, RateLimitCounter, SignInCode)

blueprint = Blueprint("commands", __name__, cli_group=None)


@blueprint.cli.command("grant-credits")
@click.argument("email", type=normalize_email)
@click.argument("credit_count", type=click.IntRange(1, 1_000_000))
def grant_credits(email: str, credit_count: int) -> None:
    """Add CREDIT_COUNT free credits to the account of EMAIL."""
    account = _lock_account_by_email(email)
    add_ledger_entry(account, credit_count, LedgerReason.GRANT)
    db.session.commit()
    click.echo(f"Credit balance of {email}: {account.credit_balance}")


@blueprint.cli.command("delete-account")
@click.argument("email", type=normalize_email)
@click.confirmation_option(prompt="Delete the account with its credits and orders?")
def delete_account(email: str) -> None:
    """Delete the account of EMAIL with its sessions, credits and orders."""
    db.session.delete(_lock_account_by_email(email))
    db.session.commit()
    click.echo(f"Deleted {email}")


@blueprint.cli.command("poll-google-refunds")
def poll_google_refunds() -> None:
    """Deduct the credits of purchases that Google refunded in the last 30 days."""
    try:
        transaction_ids = get_services().google_store.list_refunded_transaction_ids()
    except StoreUnavailableError as error:
        raise click.ClickException(str(error)) from error
    refund_count = sum(apply_google_refund(transaction_id) for transaction_id in transaction_ids)
    click.echo(f"Refunded orders: {refund_count}")


@blueprint.cli.command("delete-expired-rows")
def delete_expired_rows() -> None:
    """Delete expired codes, sessions, request records and rate limit counters."""
    for model in EXPIRING_MODELS:
        db.session.execute(delete(model).where(model.expires_at <= func.now()))
        db.session.commit()


def _lock_account_by_email(email: str) -> Account:
    account = db.session.scalar(select(Account).filter_by(email=email).with_for_update())
    if account is None:
        raise click.ClickException(f"No account has email={email}")
    return account
