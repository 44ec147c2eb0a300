from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, UniqueConstraint, func
from sqlalchemy.orm import Mapped, mapped_column

from rowbeam.accounts.models import Account
from rowbeam.database import Base


class OrderStatus(StrEnum):
    CREATED = auto()
    PAID = auto()
    FAILED = auto()
    REFUNDED = auto()


class Store(StrEnum):
    APPLE = auto()
    GOOGLE = auto()


class Order(Base):
    __tablename__ = "orders"
    __table_args__ = (UniqueConstraint("store", "transaction_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    account_id: Mapped[UUID] = mapped_column(ForeignKey(Account.id, ondelete="CASCADE"), index=True)
    pack_id: Mapped[str]
    # Copied from the pack, so that changing a pack does not change its earlier orders.
    product_id: Mapped[str]
    credit_count: Mapped[int]
    amount_minor: Mapped[int] = mapped_column(BigInteger)
    currency: Mapped[str]
    status: Mapped[OrderStatus] = mapped_column(default=OrderStatus.CREATED)
    # Both are null until the order is credited.
    store: Mapped[Store | None]
    transaction_id: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
