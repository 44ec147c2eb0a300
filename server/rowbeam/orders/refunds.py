"""Applies store refunds. Stores report a refund repeatedly, so each function is idempotent."""

import logging
from uuid import UUID

from sqlalchemy import select

from rowbeam.accounts.models import Account, LedgerEntry, LedgerReason
from rowbeam.accounts.repository import add_ledger_entry
from rowbeam.database import db
from rowbeam.orders.models import Order, OrderStatus, Store
from rowbeam.orders.purchases import credit_order, lock_order
from rowbeam.orders.stores import InvalidReceiptError, RefundNotification

logger = logging.getLogger(__name__)


def apply_apple_refund(notification: RefundNotification) -> None:
    """Also records the steps that precede `notification`, since they may arrive after it.

    A receipt signed before its refund still verifies. Recording the purchase together with the
    refund keeps that receipt from being redeemed later.
    """
    purchase = notification.purchase
    order = db.session.get(Order, UUID(purchase.order_id)) if purchase.order_id else None
    if order is None:
        return
    account = lock_order(order)
    try:
        credit_order(account, order, purchase)
    except InvalidReceiptError as error:
        logger.warning("Ignored a refund for order %s: %s", purchase.order_id, error)
        db.session.rollback()
        return
    _refund_order(account, order)
    if notification.is_reversal and order.status is OrderStatus.REFUNDED:
        order.status = OrderStatus.PAID
        add_ledger_entry(account, order.credit_count, LedgerReason.REFUND_REVERSAL, order.id)
    db.session.commit()


def apply_google_refund(transaction_id: str) -> bool:
    """Returns whether this call refunded an order."""
    order = db.session.scalar(
        select(Order).filter_by(
            store=Store.GOOGLE, transaction_id=transaction_id, status=OrderStatus.PAID
        )
    )
    is_refunded = order is not None and _refund_order(lock_order(order), order)
    db.session.commit()
    return is_refunded


def _refund_order(locked_account: Account, order: Order) -> bool:
    """Returns False if `order` has been refunded before."""
    refund_entry = db.session.scalar(
        select(LedgerEntry).filter_by(order_id=order.id, reason=LedgerReason.REFUND)
    )
    if refund_entry is not None:
        return False
    order.status = OrderStatus.REFUNDED
    add_ledger_entry(locked_account, -order.credit_count, LedgerReason.REFUND, order.id)
    return True
