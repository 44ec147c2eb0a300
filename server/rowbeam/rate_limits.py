"""Fixed-window rate limits. The counters are in PostgreSQL, so all instances share them."""

import ipaddress
import math
from datetime import datetime, timedelta

from flask import request
from sqlalchemy import case, func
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


def enforce_rate_limit(
    name: str, subject: str, max_count: int, window: timedelta = timedelta(hours=1)
) -> None:
    """Counts one request by `subject` in the caller's transaction."""
    is_expired = RateLimitCounter.expires_at <= func.now()
    request_count, expires_at, now = db.session.execute(
        insert(RateLimitCounter)
        .values(
            key_hash=compute_keyed_hash(name, subject),
            request_count=1,
            expires_at=func.now() + window,
        )
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key_hash],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitCounter.request_count + 1),
                "expires_at": case(
                    (is_expired, func.now() + window), else_=RateLimitCounter.expires_at
                ),
            },
        )
        .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at, func.now())
    ).one()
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
