from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, column_property, mapped_column

from rowbeam.accounts.models import Account
from rowbeam.database import Base


class ModelCall(Base):
    """A model call in flight. It expires, so a killed worker does not block the account."""

    __tablename__ = "model_calls"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    account_id: Mapped[UUID] = mapped_column(ForeignKey(Account.id, ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]


class ChargedRequest(Base):
    """A question that cost a credit. Its content is recorded only as a keyed hash."""

    __tablename__ = "charged_requests"

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE"), primary_key=True
    )
    request_id: Mapped[UUID] = mapped_column(primary_key=True)
    body_hash: Mapped[str]
    retry_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime] = mapped_column()

    is_expired: Mapped[bool] = column_property(expires_at <= func.now())
