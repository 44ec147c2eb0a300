"""A client for the purchase resources of the Google Play Developer API."""

from http import HTTPStatus
from typing import TypeVar
from urllib.parse import quote

import requests
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import AuthorizedSession
from google.oauth2.service_account import Credentials
from pydantic import AliasPath, BaseModel, Field, ValidationError

from rowbeam.errors import ApiError, ErrorCode
from rowbeam.orders.models import Store
from rowbeam.orders.stores import InvalidReceiptError, Purchase, StoreUnavailableError
from rowbeam.settings import GoogleSettings

OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
TIMEOUT_SECONDS = 10
# 401 and 403 are absent: they concern this server's credentials, not the user's purchase.
INVALID_TOKEN_STATUSES = (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE)

ResourceT = TypeVar("ResourceT", bound=BaseModel)


class ProductPurchase(BaseModel):
    state: str = Field(validation_alias=AliasPath("purchaseStateContext", "purchaseState"))
    product_id: str = Field(validation_alias=AliasPath("productLineItem", 0, "productId"))
    quantity: int = Field(
        default=1,
        validation_alias=AliasPath("productLineItem", 0, "productOfferDetails", "quantity"),
    )
    profile_id: str | None = Field(default=None, validation_alias="obfuscatedExternalProfileId")
    test_context: object = Field(default=None, validation_alias="testPurchaseContext")


class VoidedPurchase(BaseModel):
    token: str = Field(validation_alias="purchaseToken")


class VoidedPurchasePage(BaseModel):
    purchases: list[VoidedPurchase] = Field(default=[], validation_alias="voidedPurchases")
    next_page_token: str | None = Field(
        default=None, validation_alias=AliasPath("tokenPagination", "nextPageToken")
    )


class GooglePlayClient:
    def __init__(self, settings: GoogleSettings) -> None:
        credentials = Credentials.from_service_account_file(
            settings.google_service_account_file, scopes=[OAUTH_SCOPE]
        )
        self._session = AuthorizedSession(credentials)
        self._purchases_url = (
            f"{settings.google_play_base_url}/androidpublisher/v3"
            f"/applications/{settings.google_package_name}/purchases"
        )

    def verify_receipt(self, receipt: str) -> Purchase:
        response = self._send_request("GET", f"productsv2/tokens/{quote(receipt, safe='')}")
        if response.status_code in INVALID_TOKEN_STATUSES:
            raise InvalidReceiptError(f"Google Play returned status {response.status_code}")
        purchase = _parse_response(ProductPurchase, response)
        if purchase.state == "CANCELLED":
            raise InvalidReceiptError("The purchase has purchaseState=CANCELLED")
        if purchase.state != "PURCHASED":
            message = f"The purchase has purchaseState={purchase.state}"
            raise ApiError(ErrorCode.PURCHASE_PENDING, message)
        return Purchase(
            store=Store.GOOGLE,
            # Some purchases have no Google `orderId`; every purchase has a unique token.
            transaction_id=receipt,
            product_id=purchase.product_id,
            quantity=purchase.quantity,
            order_id=purchase.profile_id,
            is_sandbox=purchase.test_context is not None,
        )

    def acknowledge_purchase(self, purchase: Purchase) -> None:
        token = quote(purchase.transaction_id, safe="")
        path = f"products/{purchase.product_id}/tokens/{token}:acknowledge"
        _check_status(self._send_request("POST", path))

    def list_refunded_transaction_ids(self) -> list[str]:
        tokens: list[str] = []
        page_token = None
        while True:
            response = self._send_request("GET", "voidedpurchases", page_token)
            page = _parse_response(VoidedPurchasePage, response)
            tokens.extend(purchase.token for purchase in page.purchases)
            page_token = page.next_page_token
            if not page_token:
                return tokens

    def _send_request(
        self, method: str, path: str, page_token: str | None = None
    ) -> requests.Response:
        try:
            response: requests.Response = self._session.request(
                method,
                f"{self._purchases_url}/{path}",
                params={"token": page_token},
                timeout=TIMEOUT_SECONDS,
            )
        except (requests.RequestException, GoogleAuthError) as error:
            message = f"Google Play request raised {type(error).__name__}"
            raise StoreUnavailableError(message) from error
        return response


def _check_status(response: requests.Response) -> None:
    if not response.ok:
        raise StoreUnavailableError(f"Google Play returned status {response.status_code}")


def _parse_response(resource_class: type[ResourceT], response: requests.Response) -> ResourceT:
    _check_status(response)
    try:
        return resource_class.model_validate_json(response.content)
    except ValidationError as error:
        message = f"Google Play returned an invalid {resource_class.__name__}"
        raise StoreUnavailableError(message) from error
