"""Tracks an account's model calls in flight. Each function runs in the caller's transaction."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import Uuid, bindparam, delete, func, insert, select

from rowbeam.ask.models import ModelCall
from rowbeam.database import db
from rowbeam.rate_limits import RateLimitError

MAX_CALLS_IN_FLIGHT = 3
IN_FLIGHT_RETRY_AFTER = timedelta(seconds=5)
# Equals the app's request timeout. A later answer would not reach the user.
CALL_LIFETIME = timedelta(seconds=30)

# Built once, because building a statement takes longer than running it.
_CALL_ID = bindparam("call_id", type_=Uuid)
_ACCOUNT_ID = bindparam("caller_id", type_=Uuid)
_COUNT_CALLS = select(func.count()).where(
    ModelCall.account_id == _ACCOUNT_ID, ModelCall.expires_at > func.now()
)
_INSERT_CALL_BELOW_LIMIT = (
    insert(ModelCall)
    .from_select(
        [ModelCall.id, ModelCall.account_id, ModelCall.expires_at],
        select(_CALL_ID, _ACCOUNT_ID, func.now() + CALL_LIFETIME).where(
            _COUNT_CALLS.scalar_subquery() < MAX_CALLS_IN_FLIGHT
        ),
    )
    .returning(ModelCall.id)
)
_DELETE_CALL = (
    delete(ModelCall)
    .filter_by(id=_CALL_ID)
    .returning(ModelCall.expires_at > func.clock_timestamp())
)


def start_call(locked_account_id: UUID) -> UUID:
    parameters = {"call_id": uuid4(), "caller_id": locked_account_id}
    call_id = db.session.connection().scalar(_INSERT_CALL_BELOW_LIMIT, parameters)
    if call_id is None:
        message = f"The account has {MAX_CALLS_IN_FLIGHT} questions in flight"
        raise RateLimitError(message, IN_FLIGHT_RETRY_AFTER)
    return call_id


def finish_call(call_id: UUID) -> bool:
    """Returns False if the call has exceeded `CALL_LIFETIME`."""
    return bool(db.session.connection().scalar(_DELETE_CALL, {"call_id": call_id}))
