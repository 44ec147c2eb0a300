"""Account and ledger operations. Each runs in the caller's transaction."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert

from rowbeam.accounts.models import Account, LedgerEntry, LedgerReason
from rowbeam.database import db
from rowbeam.errors import ApiError, ErrorCode

# Built once, because building a statement takes longer than running it.
_LOCK_ACCOUNT = (
    select(Account)
    .filter_by(id=bindparam("account_id"))
    .with_for_update()
    .execution_options(populate_existing=True)
)


def get_or_create_account(email: str) -> Account:
    """Returns the account of a normalized address, locked until the transaction ends."""
    return db.session.scalars(
        insert(Account)
        .values(email=email)
        .on_conflict_do_update(index_elements=[Account.email], set_={"email": email})
        .returning(Account),
        execution_options={"populate_existing": True},
    ).one()


def lock_account(account_id: UUID) -> Account:
    """Reloads the account and locks it. This lock serializes changes to its credits and orders."""
    account = db.session.scalar(_LOCK_ACCOUNT, {"account_id": account_id})
    if account is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The account was deleted")
    return account


def add_ledger_entry(
    locked_account: Account, delta: int, reason: LedgerReason, order_id: UUID | None = None
) -> None:
    locked_account.credit_balance += delta
    db.session.add(
        LedgerEntry(account_id=locked_account.id, delta=delta, reason=reason, order_id=order_id)
    )
