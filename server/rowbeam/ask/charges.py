"""Decides what an answer costs. Both functions run in the transaction that locked the account."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, func, insert, select

from rowbeam.accounts.models import Account, LedgerReason
from rowbeam.accounts.repository import add_ledger_entry
from rowbeam.ask.models import ChargedRequest
from rowbeam.database import db
from rowbeam.errors import ApiError, ErrorCode

MAX_FREE_RETRY_COUNT = 3
FREE_RETRY_PERIOD = timedelta(minutes=10)

# Built once, because building a statement takes longer than running it.
_SELECT_CHARGE = (
    select(ChargedRequest)
    .filter_by(account_id=bindparam("account_id"), request_id=bindparam("request_id"))
    .execution_options(populate_existing=True)
)
_INSERT_CHARGE = insert(ChargedRequest).values(expires_at=func.now() + FREE_RETRY_PERIOD)


def authorize_request(
    locked_account: Account, request_id: UUID, body_hash: str
) -> ChargedRequest | None:
    """Returns the earlier charge that covers a retry, or None if a credit is due and available."""
    key = {"account_id": locked_account.id, "request_id": request_id}
    charge = db.session.scalar(_SELECT_CHARGE, key)
    if charge is None:
        if locked_account.credit_balance < 1:
            message = f"creditBalance={locked_account.credit_balance}, and an answer costs 1"
            raise ApiError(ErrorCode.INSUFFICIENT_CREDITS, message)
    elif charge.body_hash != body_hash:
        raise ApiError(ErrorCode.REQUEST_ID_CONFLICT, "requestId was charged for a different body")
    elif charge.is_expired or charge.retry_count >= MAX_FREE_RETRY_COUNT:
        raise ApiError(ErrorCode.RETRY_LIMIT_REACHED, "requestId has no free retry left")
    return charge


def charge_request(locked_account: Account, request_id: UUID, body_hash: str) -> None:
    """Deducts one credit, or one free retry if `request_id` was charged before."""
    charge = authorize_request(locked_account, request_id, body_hash)
    if charge is not None:
        charge.retry_count += 1
        return
    add_ledger_entry(locked_account, -1, LedgerReason.AI_QUERY)
    db.session.connection().execute(
        _INSERT_CHARGE,
        {"account_id": locked_account.id, "request_id": request_id, "body_hash": body_hash},
    )
