"""Credits an order once its store confirms the purchase."""

import logging
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.exc import IntegrityError

from rowbeam.accounts.models import Account, LedgerReason
from rowbeam.accounts.repository import add_ledger_entry, lock_account
from rowbeam.database import db
from rowbeam.errors import ApiError, ErrorCode
from rowbeam.orders.models import Order, OrderStatus, Store
from rowbeam.orders.schemas import OrderResponse, VerifyOrderRequest, VerifyOrderResponse
from rowbeam.orders.stores import InvalidReceiptError, Purchase, StoreUnavailableError
from rowbeam.services import get_services, get_settings

logger = logging.getLogger(__name__)


def redeem_receipt(account_id: UUID, request: VerifyOrderRequest) -> VerifyOrderResponse:
    """Repeating a successful call succeeds without crediting again."""
    order = db.session.scalar(select(Order).filter_by(id=request.order_id, account_id=account_id))
    if order is None:
        raise ApiError(ErrorCode.ORDER_NOT_FOUND, "orderId is not an order of this account")
    db.session.commit()  # Returns the connection to the pool before the store is called.

    services = get_services()
    store = services.apple_store if request.store is Store.APPLE else services.google_store
    try:
        purchase = store.verify_receipt(request.receipt)
        account = lock_order(order)
        is_newly_credited = credit_order(account, order, purchase)
        db.session.commit()
    except InvalidReceiptError as error:
        logger.warning("Rejected a receipt for order %s: %s", request.order_id, error)
        db.session.rollback()
        _mark_order_failed(request.order_id)
        raise

    if is_newly_credited and purchase.store is Store.GOOGLE:
        _acknowledge_google_purchase(purchase)
    return VerifyOrderResponse(
        order=OrderResponse.model_validate(order), credit_balance=account.credit_balance
    )


def lock_order(order: Order) -> Account:
    """Locks and returns the order's account, then reloads `order`."""
    account = lock_account(order.account_id)
    db.session.refresh(order)
    return account


def credit_order(locked_account: Account, order: Order, purchase: Purchase) -> bool:
    """Returns False if `purchase` has already credited `order`."""
    if (order.store, order.transaction_id) == (purchase.store, purchase.transaction_id):
        return False
    _validate_purchase(locked_account, order, purchase)
    order.store = purchase.store
    order.transaction_id = purchase.transaction_id
    order.status = OrderStatus.PAID
    add_ledger_entry(locked_account, order.credit_count, LedgerReason.PURCHASE, order.id)
    try:
        db.session.flush()
    except IntegrityError as error:
        raise InvalidReceiptError("The transaction has already credited an order") from error
    return True


def _validate_purchase(account: Account, order: Order, purchase: Purchase) -> None:
    if purchase.order_id != str(order.id):
        raise InvalidReceiptError("The purchase belongs to a different order")
    if order.transaction_id is not None:
        raise InvalidReceiptError("A different transaction has already credited the order")
    if purchase.product_id != order.product_id or purchase.quantity != 1:
        raise InvalidReceiptError(f"The purchase is not one unit of productId={order.product_id}")
    if purchase.is_sandbox and account.email not in get_settings().sandbox_account_emails:
        raise InvalidReceiptError("Sandbox purchases need an account in SANDBOX_ACCOUNT_EMAILS")


def _mark_order_failed(order_id: UUID) -> None:
    """A valid receipt can still credit a failed order."""
    db.session.execute(
        update(Order)
        .filter_by(id=order_id, status=OrderStatus.CREATED)
        .values(status=OrderStatus.FAILED)
    )
    db.session.commit()


def _acknowledge_google_purchase(purchase: Purchase) -> None:
    """Without this, a client that never consumes a purchase gets both credits and a refund."""
    try:
        get_services().google_store.acknowledge_purchase(purchase)
    except StoreUnavailableError as error:
        # The app consumes the purchase next, which also acknowledges it.
        logger.warning("Acknowledging order %s failed: %s", purchase.order_id, error)
