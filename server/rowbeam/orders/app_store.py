"""Verifies Apple's signed transactions and notifications with Apple's server library."""

from collections.abc import Callable
from typing import TypeVar

from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.JWSTransactionDecodedPayload import JWSTransactionDecodedPayload
from appstoreserverlibrary.models.NotificationTypeV2 import NotificationTypeV2
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)

from rowbeam.orders.models import Store
from rowbeam.orders.stores import (
    InvalidReceiptError,
    Purchase,
    RefundNotification,
    StoreUnavailableError,
)
from rowbeam.settings import AppleSettings

# App Review buys in the sandbox. The library skips signature checks in its other environments.
ENVIRONMENTS = (Environment.PRODUCTION, Environment.SANDBOX)
# A sandbox notification has no `appAppleId`, which the production verifier reports first.
ENVIRONMENT_MISMATCH_STATUSES = (
    VerificationStatus.INVALID_ENVIRONMENT,
    VerificationStatus.INVALID_APP_IDENTIFIER,
)
REFUND_TYPES = (NotificationTypeV2.REFUND, NotificationTypeV2.REFUND_REVERSED)

PayloadT = TypeVar("PayloadT")


class AppStoreVerifier:
    def __init__(self, settings: AppleSettings) -> None:
        self._verifiers = [
            SignedDataVerifier(
                root_certificates=[settings.apple_root_certificate_file.read_bytes()],
                enable_online_checks=True,
                environment=environment,
                bundle_id=settings.apple_bundle_id,
                app_apple_id=settings.apple_app_id,
            )
            for environment in ENVIRONMENTS
        ]

    def verify_receipt(self, receipt: str) -> Purchase:
        transaction = self._decode_transaction(receipt)
        if transaction.revocationDate is not None:
            raise InvalidReceiptError("Apple revoked the transaction")
        return _convert_transaction(transaction)

    def verify_notification(self, signed_payload: str) -> RefundNotification | None:
        payload = self._decode_jws(
            SignedDataVerifier.verify_and_decode_notification, signed_payload
        )
        if payload.notificationType not in REFUND_TYPES:
            return None
        if payload.data is None or payload.data.signedTransactionInfo is None:
            raise InvalidReceiptError("The notification lacks signedTransactionInfo")
        transaction = self._decode_transaction(payload.data.signedTransactionInfo)
        return RefundNotification(
            purchase=_convert_transaction(transaction),
            is_reversal=payload.notificationType is NotificationTypeV2.REFUND_REVERSED,
        )

    def _decode_transaction(self, jws: str) -> JWSTransactionDecodedPayload:
        return self._decode_jws(SignedDataVerifier.verify_and_decode_signed_transaction, jws)

    def _decode_jws(
        self, decode: Callable[[SignedDataVerifier, str], PayloadT], jws: str
    ) -> PayloadT:
        for verifier in self._verifiers:
            try:
                return decode(verifier, jws)
            except VerificationException as error:
                if error.status is VerificationStatus.RETRYABLE_VERIFICATION_FAILURE:
                    raise StoreUnavailableError("Apple's OCSP responder is unavailable") from error
                if error.status not in ENVIRONMENT_MISMATCH_STATUSES:
                    raise InvalidReceiptError(str(error)) from error
        raise InvalidReceiptError("The signed data is for a different app or environment")


def _convert_transaction(transaction: JWSTransactionDecodedPayload) -> Purchase:
    if not (transaction.transactionId and transaction.productId and transaction.quantity):
        raise InvalidReceiptError("The transaction lacks transactionId, productId or quantity")
    return Purchase(
        store=Store.APPLE,
        transaction_id=transaction.transactionId,
        product_id=transaction.productId,
        quantity=transaction.quantity,
        order_id=transaction.appAccountToken.lower() if transaction.appAccountToken else None,
        is_sandbox=transaction.environment is not Environment.PRODUCTION,
    )
