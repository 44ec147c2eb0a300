"""One-time sign-in codes. Nothing here reads accounts, so no response can reveal one."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from rowbeam.auth.mailer import MailError
from rowbeam.auth.models import SignInCode
from rowbeam.database import db
from rowbeam.errors import ApiError, ErrorCode
from rowbeam.keyed_hash import compute_keyed_hash
from rowbeam.rate_limits import RateLimitError
from rowbeam.services import get_services

CODE_LIFETIME = timedelta(minutes=10)
RESEND_INTERVAL = timedelta(seconds=60)
MAX_ATTEMPT_COUNT = 5


def send_new_code(email: str) -> None:
    """Replaces the address's code, commits, and mails the new code."""
    code = f"{secrets.randbelow(10**6):06d}"
    code_hash = _hash_code(email, code)
    _store_code(email, code_hash)
    db.session.commit()
    try:
        get_services().mailer.send_sign_in_code(email, code, CODE_LIFETIME)
    except MailError as error:
        # An undelivered code must not delay the next request by `RESEND_INTERVAL`.
        db.session.execute(delete(SignInCode).filter_by(email=email, code_hash=code_hash))
        db.session.commit()
        raise ApiError(ErrorCode.MAIL_UNAVAILABLE, "SMTP delivery failed") from error


def consume_code(email: str, code: str) -> None:
    """Deletes a correct code in the caller's transaction. Commits a wrong attempt and raises."""
    stored_code = db.session.scalar(
        select(SignInCode)
        .where(
            SignInCode.email == email,
            SignInCode.expires_at > func.now(),
            SignInCode.attempt_count < MAX_ATTEMPT_COUNT,
        )
        .with_for_update()
    )
    if stored_code is None:
        raise ApiError(ErrorCode.CODE_EXPIRED, "code is expired, used or out of attempts")
    if not hmac.compare_digest(stored_code.code_hash, _hash_code(email, code)):
        stored_code.attempt_count += 1
        db.session.commit()
        raise ApiError(ErrorCode.CODE_INCORRECT, "code is incorrect")
    db.session.delete(stored_code)


def _store_code(email: str, code_hash: str) -> None:
    values = {
        "code_hash": code_hash,
        "attempt_count": 0,
        "resend_at": func.now() + RESEND_INTERVAL,
        "expires_at": func.now() + CODE_LIFETIME,
    }
    stored_email = db.session.scalar(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(
            index_elements=[SignInCode.email], set_=values, where=SignInCode.resend_at <= func.now()
        )
        .returning(SignInCode.email)
    )
    if stored_email is None:
        resend_at, now = db.session.execute(
            select(SignInCode.resend_at, func.now()).where(SignInCode.email == email)
        ).one()
        raise RateLimitError(
            f"A code was sent less than {RESEND_INTERVAL.seconds} s ago", resend_at - now
        )


def _hash_code(email: str, code: str) -> str:
    return compute_keyed_hash("sign_in_code", f"{email}:{code}")
