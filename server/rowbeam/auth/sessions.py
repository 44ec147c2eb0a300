"""Bearer tokens. A token is a JWT whose subject is the id of an `AuthSession`."""

from datetime import timedelta
from uuid import UUID, uuid4

from apiflask import HTTPTokenAuth
from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import bindparam, delete, func, select

from rowbeam.accounts.models import Account
from rowbeam.auth.models import AuthSession
from rowbeam.database import db

SESSION_LIFETIME = timedelta(days=30)

_SELECT_SESSION = select(AuthSession).filter_by(id=bindparam("session_id"))

token_auth = HTTPTokenAuth()


def create_session_token(account: Account) -> str:
    """Adds a session in the caller's transaction and returns its token."""
    session = AuthSession(
        id=uuid4(), account_id=account.id, expires_at=func.now() + SESSION_LIFETIME
    )
    db.session.add(session)
    token: str = create_access_token(str(session.id), expires_delta=SESSION_LIFETIME)
    return token


def get_current_account() -> Account:
    return _get_current_session().account


def revoke_current_session() -> None:
    db.session.execute(delete(AuthSession).filter_by(id=_get_current_session().id))
    db.session.commit()


def _get_current_session() -> AuthSession:
    session = token_auth.current_user
    assert isinstance(session, AuthSession), "The view lacks auth_required(token_auth)"
    return session


def _find_session(token: str) -> AuthSession | None:
    try:
        session_id = UUID(decode_token(token)["sub"])
    except (PyJWTError, JWTExtendedException, ValueError):
        return None
    session = db.session.scalar(_SELECT_SESSION, {"session_id": session_id})
    # Returns the connection to the pool before the body is read from a possibly slow client.
    db.session.commit()
    return session


token_auth.verify_token(_find_session)
