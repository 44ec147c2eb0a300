"""Builds and sends the app's requests."""

from uuid import uuid4

CUSTOMERS_TABLE = {
    "name": "customers",
    "columns": [{"name": "id", "type": "int"}, {"name": "region_id", "type": "int"}],
    "primaryKey": ["id"],
    "foreignKeys": [{"columns": ["region_id"], "refTable": "regions", "refColumns": ["id"]}],
}


def build_auth_headers(account):
    return {"Authorization": f"Bearer {account.token}"}


def build_ask_body(**overrides):
    return {
        "requestId": str(uuid4()),
        "question": "Who are our customers?",
        "schema": {"tables": [CUSTOMERS_TABLE]},
        **overrides,
    }


def post_question(client, account, body=None):
    return client.post("/ask", json=body or build_ask_body(), headers=build_auth_headers(account))


def post_order(client, account, **overrides):
    body = {"packId": "credits_50", "amountMinor": 299, "currency": "USD", **overrides}
    return client.post("/orders", json=body, headers=build_auth_headers(account))


def post_receipt(client, account, order_id, receipt, store="apple"):
    body = {"orderId": order_id, "store": store, "receipt": receipt}
    return client.post("/orders/verify", json=body, headers=build_auth_headers(account))


def build_fake_receipt(order_id, transaction_id="1001", product_id="credits_50"):
    return f"fake:{transaction_id}:{product_id}:{order_id}"


def get_order_statuses(client, account):
    orders = client.get("/orders", headers=build_auth_headers(account)).json["orders"]
    return [order["status"] for order in orders]


def get_error(response):
    """Returns the status and error code. Also asserts the error shape."""
    assert set(response.json) == {"code", "message"}
    return response.status_code, response.json["code"]
