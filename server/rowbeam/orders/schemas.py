from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import ConfigDict, Field, StringConstraints

from rowbeam.orders.models import OrderStatus, Store
from rowbeam.schemas import RequestSchema, ResponseSchema

StoreToken = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9._:=+/-]+$", max_length=65_536)]


class PackResponse(ResponseSchema):
    id: str
    product_id: str = Field(description="The product identifier in both stores.")
    credit_count: int


class OrderResponse(ResponseSchema):
    id: UUID = Field(description="Apple's `appAccountToken` and Google's `obfuscatedProfileId`.")
    pack_id: str
    credit_count: int
    amount_minor: int
    currency: str
    status: OrderStatus
    created_at: datetime


class OrderListResponse(ResponseSchema):
    credit_balance: int
    packs: list[PackResponse]
    orders: list[OrderResponse] = Field(description="Newest first, without `created` orders.")


class CreateOrderRequest(RequestSchema):
    pack_id: str
    amount_minor: int = Field(
        ge=0, le=10**12, description="The store's price in minor units. Used only for display."
    )
    currency: str = Field(pattern=r"^[A-Z]{3}$", description="ISO 4217.")


class VerifyOrderRequest(RequestSchema):
    order_id: UUID
    store: Store
    receipt: StoreToken = Field(
        description="Apple's signed transaction or Google's purchase token."
    )


class VerifyOrderResponse(ResponseSchema):
    order: OrderResponse
    credit_balance: int


class AppleNotificationRequest(RequestSchema):
    # Apple defines this body and may add fields to it.
    model_config = ConfigDict(extra="ignore")

    signed_payload: StoreToken
