"""What the server needs from the two app stores."""

from dataclasses import dataclass
from typing import Protocol

from rowbeam.errors import ApiError, ErrorCode
from rowbeam.orders.models import Store


@dataclass(frozen=True)
class Purchase:
    """A payment in this app, as confirmed by its store."""

    store: Store
    transaction_id: str
    product_id: str
    quantity: int
    # The lower-case order id that the app attached to the purchase.
    order_id: str | None
    is_sandbox: bool


@dataclass(frozen=True)
class RefundNotification:
    purchase: Purchase
    is_reversal: bool


class InvalidReceiptError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.RECEIPT_INVALID, message)


class StoreUnavailableError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.STORE_UNAVAILABLE, message)


class AppleStore(Protocol):
    def verify_receipt(self, receipt: str) -> Purchase:
        """Raises `ApiError` unless `receipt` is a paid, unrevoked purchase in this app."""

    def verify_notification(self, signed_payload: str) -> RefundNotification | None:
        """Returns None for an authentic notification that is not about a refund."""


class GoogleStore(Protocol):
    def verify_receipt(self, receipt: str) -> Purchase:
        """Raises `ApiError` unless `receipt` is a paid, uncancelled purchase in this app."""

    def acknowledge_purchase(self, purchase: Purchase) -> None:
        """Stops Google from refunding the purchase after three days."""

    def list_refunded_transaction_ids(self) -> list[str]:
        """Covers the last 30 days."""
