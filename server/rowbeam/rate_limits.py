"""Fixed-window rate limits. The counters are in PostgreSQL, so all instances share them."""

import ipaddress
import math
from datetime import datetime, timedelta

from flask import request
from sqlalchemy import Executable, Interval, bindparam, case, func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from rowbeam.database import Base, db
from rowbeam.errors import ApiError, ErrorCode
from rowbeam.keyed_hash import compute_keyed_hash


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]


class RateLimitError(ApiError):
    def __init__(self, message: str, retry_after: timedelta) -> None:
        super().__init__(ErrorCode.RATE_LIMITED, message, math.ceil(retry_after.total_seconds()))


def _build_increment_statement() -> Executable:
    counter = RateLimitCounter
    is_expired = counter.expires_at <= func.now()
    window_end = func.now() + bindparam("window", type_=Interval)
    return (
        insert(counter)
        .values(key_hash=bindparam("key_hash"), request_count=1, expires_at=window_end)
        .on_conflict_do_update(
            index_elements=[counter.key_hash],
            set_={
                "request_count": case((is_expired, 1), else_=counter.request_count + 1),
                "expires_at": case((is_expired, window_end), else_=counter.expires_at),
            },
        )
        .returning(counter.request_count, counter.expires_at, func.now())
    )


# Building this statement takes longer than running it.
_INCREMENT_STATEMENT = _build_increment_statement()


def enforce_rate_limit(
    name: str, subject: str, max_count: int, window: timedelta = timedelta(hours=1)
) -> None:
    """Counts one request by `subject` in the caller's transaction."""
    request_count, expires_at, now = (
        db.session.connection()
        .execute(
            _INCREMENT_STATEMENT, {"key_hash": compute_keyed_hash(name, subject), "window": window}
        )
        .one()
    )
    if request_count > max_count:
        raise RateLimitError(f"Exceeded {name}={max_count}", expires_at - now)


def get_client_network() -> str:
    """Returns the client's IPv4 address, or its IPv6 /64 prefix, which one subscriber controls."""
    text = request.remote_addr or ""
    try:
        address = ipaddress.IPv6Address(text)
    except ValueError:
        return text
    return str(address.ipv4_mapped or ipaddress.IPv6Network((int(address), 64), strict=False))
