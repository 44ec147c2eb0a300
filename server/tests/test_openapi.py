"""Sends seeded valid and invalid requests, generated from openapi.json, to every route."""

import pytest
import schemathesis
from hypothesis import HealthCheck, given, seed, settings
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from tests.support.api import build_auth_headers
from tests.support.server_process import SERVER_DIRECTORY

SCHEMA = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
TEST_CASES = [
    pytest.param(operation, mode, id=f"{operation.label} {mode.value}")
    for operation in OPERATIONS
    for mode in GenerationMode
    if mode is GenerationMode.POSITIVE or operation.body
]


@pytest.mark.parametrize(("operation", "mode"), TEST_CASES)
def test_response_matches_schema_without_server_error(app, create_account, operation, mode):
    headers = build_auth_headers(create_account(credit_balance=1000))

    @seed(1)
    @settings(
        max_examples=30, deadline=None, database=None, suppress_health_check=list(HealthCheck)
    )
    @given(operation.as_strategy(generation_mode=mode))
    def check_case(case):
        response = case.call(app=app, headers=headers)
        case.validate_response(response, checks=[not_a_server_error, response_schema_conformance])

    check_case()
