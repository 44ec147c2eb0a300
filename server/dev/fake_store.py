from rowbeam.orders.models import Store
from rowbeam.orders.stores import InvalidReceiptError, Purchase, RefundNotification


class FakeStore:
    """Accepts the receipts of the app's fake billing: `fake:transactionId:productId:orderId`."""

    def __init__(self, store: Store) -> None:
        self._store = store

    def verify_receipt(self, receipt: str) -> Purchase:
        match receipt.split(":"):
            case ["fake", transaction_id, product_id, order_id]:
                return Purchase(
                    store=self._store,
                    transaction_id=transaction_id,
                    product_id=product_id,
                    quantity=1,
                    order_id=order_id,
                    is_sandbox=False,
                )
            case _:
                raise InvalidReceiptError("Expected fake:transactionId:productId:orderId")

    def verify_notification(self, signed_payload: str) -> RefundNotification | None:
        raise InvalidReceiptError("The fake store sends no notifications")

    def acknowledge_purchase(self, purchase: Purchase) -> None:
        pass

    def list_refunded_transaction_ids(self) -> list[str]:
        return []
