"""A certificate chain shaped like Apple's, with an OCSP responder, that signs store data."""

from base64 import b64encode
from datetime import UTC, datetime, timedelta
from typing import NamedTuple

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding
from cryptography.x509 import ocsp
from werkzeug import Response

from rowbeam.settings import AppleSettings
from tests.support.http_server import LocalHttpServer

BUNDLE_ID = "com.example.rowbeam"
APP_ID = 1234
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
LEAF_OID = "1.2.840.113635.100.6.11.1"
VALIDITY_PERIOD = timedelta(days=1)


class Identity(NamedTuple):
    key: ec.EllipticCurvePrivateKey
    certificate: x509.Certificate


class AppleAuthority(LocalHttpServer):
    def __init__(self):
        super().__init__()
        self.certificate_status = ocsp.OCSPCertStatus.GOOD
        self._root = self._issue_identity("Root")
        self._intermediate = self._issue_identity("Intermediate", self._root, INTERMEDIATE_OID)
        self._leaf = self._issue_identity("Leaf", self._intermediate, LEAF_OID)

    def create_settings(self, directory):
        root_file = directory / "apple-root.cer"
        root_file.write_bytes(self._root.certificate.public_bytes(Encoding.DER))
        return AppleSettings(
            apple_bundle_id=BUNDLE_ID, apple_app_id=APP_ID, apple_root_certificate_file=root_file
        )

    def sign_transaction(self, order_id, **overrides):
        return self._sign_payload(
            {
                "transactionId": "2000000001",
                "bundleId": BUNDLE_ID,
                "productId": "credits_50",
                "type": "Consumable",
                "quantity": 1,
                "appAccountToken": order_id,
                "environment": "Production",
                **overrides,
            }
        )

    def sign_notification(self, notification_type, signed_transaction, environment="Production"):
        data = {
            "bundleId": BUNDLE_ID,
            "environment": environment,
            "signedTransactionInfo": signed_transaction,
        }
        if environment == "Production":
            data["appAppleId"] = APP_ID
        return self._sign_payload({"notificationType": notification_type, "data": data})

    def handle_request(self, request):
        serial_number = ocsp.load_der_ocsp_request(request.data).serial_number
        subject, issuer = (
            (self._leaf, self._intermediate)
            if serial_number == self._leaf.certificate.serial_number
            else (self._intermediate, self._root)
        )
        now = datetime.now(UTC)
        is_revoked = self.certificate_status is ocsp.OCSPCertStatus.REVOKED
        response = (
            ocsp.OCSPResponseBuilder()
            .add_response(
                cert=subject.certificate,
                issuer=issuer.certificate,
                algorithm=SHA256(),
                cert_status=self.certificate_status,
                this_update=now,
                next_update=now + VALIDITY_PERIOD,
                revocation_time=now if is_revoked else None,
                revocation_reason=None,
            )
            .responder_id(ocsp.OCSPResponderEncoding.HASH, issuer.certificate)
            .sign(issuer.key, SHA256())
        )
        return Response(response.public_bytes(Encoding.DER))

    def _sign_payload(self, payload):
        chain = [
            b64encode(identity.certificate.public_bytes(Encoding.DER)).decode()
            for identity in (self._leaf, self._intermediate, self._root)
        ]
        return jwt.encode(payload, self._leaf.key, "ES256", headers={"x5c": chain})

    def _issue_identity(self, common_name, issuer=None, marker_oid=None):
        key = ec.generate_private_key(ec.SECP256R1())
        issuer_key = issuer.key if issuer else key
        name = x509.Name.from_rfc4514_string(f"CN={common_name}")
        is_ca = marker_oid != LEAF_OID
        now = datetime.now(UTC)
        extensions = [
            x509.SubjectKeyIdentifier.from_public_key(key.public_key()),
            x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key()),
            _build_key_usage(is_ca),
        ]
        if marker_oid:
            responder = x509.AccessDescription(
                x509.oid.AuthorityInformationAccessOID.OCSP,
                x509.UniformResourceIdentifier(self.url),
            )
            extensions += [
                x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), b"\x05\x00"),
                x509.AuthorityInformationAccess([responder]),
            ]
        builder = (
            x509.CertificateBuilder()
            .subject_name(name)
            .issuer_name(issuer.certificate.subject if issuer else name)
            .public_key(key.public_key())
            .serial_number(x509.random_serial_number())
            .not_valid_before(now - VALIDITY_PERIOD)
            .not_valid_after(now + VALIDITY_PERIOD)
            .add_extension(x509.BasicConstraints(ca=is_ca, path_length=None), critical=True)
        )
        for extension in extensions:
            builder = builder.add_extension(extension, critical=False)
        return Identity(key, builder.sign(issuer_key, SHA256()))


def _build_key_usage(is_ca):
    return x509.KeyUsage(
        digital_signature=not is_ca,
        key_cert_sign=is_ca,
        crl_sign=is_ca,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        encipher_only=False,
        decipher_only=False,
    )
