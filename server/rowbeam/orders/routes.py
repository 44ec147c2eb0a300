from apiflask import APIBlueprint
from sqlalchemy import select

from rowbeam.accounts.repository import lock_account
from rowbeam.auth.sessions import get_current_account, token_auth
from rowbeam.database import db
from rowbeam.errors import ApiError, ErrorCode
from rowbeam.orders.models import Order, OrderStatus
from rowbeam.orders.packs import PACK_BY_ID, PACKS
from rowbeam.orders.purchases import redeem_receipt
from rowbeam.orders.refunds import apply_apple_refund
from rowbeam.orders.schemas import (
    AppleNotificationRequest,
    CreateOrderRequest,
    OrderListResponse,
    OrderResponse,
    PackResponse,
    VerifyOrderRequest,
    VerifyOrderResponse,
)
from rowbeam.rate_limits import enforce_rate_limit
from rowbeam.services import get_services, get_settings

blueprint = APIBlueprint("orders", __name__)


@blueprint.get("/orders")
@blueprint.auth_required(token_auth)
@blueprint.output(OrderListResponse)
def list_orders() -> OrderListResponse:
    """Get the balance, the packs on sale and the purchase history"""
    account = get_current_account()
    orders = db.session.scalars(
        select(Order)
        .where(Order.account_id == account.id, Order.status != OrderStatus.CREATED)
        .order_by(Order.created_at.desc())
    )
    return OrderListResponse(
        credit_balance=account.credit_balance,
        packs=[PackResponse.model_validate(pack) for pack in PACKS],
        orders=[OrderResponse.model_validate(order) for order in orders],
    )


@blueprint.post("/orders")
@blueprint.auth_required(token_auth)
@blueprint.input(CreateOrderRequest, arg_name="body")
@blueprint.output(OrderResponse, status_code=201)
def create_order(body: CreateOrderRequest) -> OrderResponse:
    """Create an order before starting a store purchase"""
    pack = PACK_BY_ID.get(body.pack_id)
    if pack is None:
        raise ApiError(ErrorCode.INVALID_REQUEST, f"packId: expected one of {list(PACK_BY_ID)}")
    _enforce_order_rate_limit()
    order = Order(
        account_id=lock_account(get_current_account().id).id,
        pack_id=pack.id,
        product_id=pack.product_id,
        credit_count=pack.credit_count,
        amount_minor=body.amount_minor,
        currency=body.currency,
    )
    db.session.add(order)
    db.session.commit()
    return OrderResponse.model_validate(order)


@blueprint.post("/orders/verify")
@blueprint.auth_required(token_auth)
@blueprint.input(VerifyOrderRequest, arg_name="body")
@blueprint.output(VerifyOrderResponse)
def verify_order(body: VerifyOrderRequest) -> VerifyOrderResponse:
    """Verify a store receipt and credit its order once"""
    _enforce_order_rate_limit()
    return redeem_receipt(get_current_account().id, body)


@blueprint.post("/orders/apple-notifications")
@blueprint.input(AppleNotificationRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def receive_apple_notification(body: AppleNotificationRequest) -> str:
    """Receive an App Store Server Notification, version 2"""
    notification = get_services().apple_store.verify_notification(body.signed_payload)
    if notification is not None:
        apply_apple_refund(notification)
    return ""


def _enforce_order_rate_limit() -> None:
    enforce_rate_limit(
        "HOURLY_ORDER_REQUESTS_PER_ACCOUNT",
        str(get_current_account().id),
        get_settings().hourly_order_requests_per_account,
    )
