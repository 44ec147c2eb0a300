import json
from functools import cache

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from werkzeug import Response

from rowbeam.settings import GoogleSettings
from tests.support.http_server import LocalHttpServer, build_json_response

PACKAGE_NAME = "com.example.rowbeam"
PURCHASES_PATH = f"/androidpublisher/v3/applications/{PACKAGE_NAME}/purchases/"
ACCESS_TOKEN = "test-access-token"


@cache
def get_service_account_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


class GoogleServer(LocalHttpServer):
    """Speaks Google's OAuth token endpoint and the Play Developer API."""

    def __init__(self):
        super().__init__()
        self.error_status = None
        self.acknowledge_status = 204
        self.acknowledged_tokens = []
        self.voided_tokens = []
        self._purchase_by_token = {}

    def create_settings(self, directory):
        private_key = get_service_account_key().private_bytes(
            Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()
        )
        service_account = {
            "client_email": "server@example.com",
            "private_key": private_key.decode(),
            "token_uri": f"{self.url}/token",
        }
        key_file = directory / "service-account.json"
        key_file.write_text(json.dumps(service_account))
        return GoogleSettings(
            google_package_name=PACKAGE_NAME,
            google_service_account_file=key_file,
            google_play_base_url=self.url,
        )

    def add_purchase(self, order_id, state="PURCHASED", **overrides):
        """Returns the purchase token."""
        token = f"token.{order_id}"
        self._purchase_by_token[token] = {
            "purchaseStateContext": {"purchaseState": state},
            "productLineItem": [build_line_item()],
            "obfuscatedExternalProfileId": order_id,
            **overrides,
        }
        return token

    def handle_request(self, request):
        if request.path == "/token":
            return self._issue_access_token(request.form["assertion"])
        assert request.authorization.token == ACCESS_TOKEN
        if self.error_status:
            return build_json_response({"error": {}}, self.error_status)
        match request.method, request.path.removeprefix(PURCHASES_PATH).split("/"):
            case "GET", ["productsv2", "tokens", token] if token in self._purchase_by_token:
                return build_json_response(self._purchase_by_token[token])
            case "POST", ["products", "credits_50", "tokens", action]:
                self.acknowledged_tokens.append(action.removesuffix(":acknowledge"))
                return Response(status=self.acknowledge_status)
            case "GET", ["voidedpurchases"]:
                return self._get_voided_page(int(request.args.get("token", 0)))
        return build_json_response({"error": {"message": "Invalid Value"}}, 400)

    def _issue_access_token(self, assertion):
        public_key = get_service_account_key().public_key()
        claims = jwt.decode(assertion, public_key, ["RS256"], options={"verify_aud": False})
        assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"
        return build_json_response({"access_token": ACCESS_TOKEN, "expires_in": 3600})

    def _get_voided_page(self, index):
        """Returns one purchase a page."""
        page = {}
        if index < len(self.voided_tokens):
            page["voidedPurchases"] = [{"purchaseToken": self.voided_tokens[index]}]
        if index + 1 < len(self.voided_tokens):
            page["tokenPagination"] = {"nextPageToken": str(index + 1)}
        return build_json_response(page)


def build_line_item(product_id="credits_50", quantity=1):
    return {"productId": product_id, "productOfferDetails": {"quantity": quantity}}
