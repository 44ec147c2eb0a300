from datetime import timedelta

from apiflask import APIBlueprint

from rowbeam.accounts.repository import get_or_create_account
from rowbeam.accounts.schemas import AccountResponse
from rowbeam.auth.codes import RESEND_INTERVAL, consume_code, send_new_code
from rowbeam.auth.schemas import (
    SendCodeRequest,
    SendCodeResponse,
    VerifyCodeRequest,
    VerifyCodeResponse,
)
from rowbeam.auth.sessions import create_session_token, revoke_current_session, token_auth
from rowbeam.database import db
from rowbeam.rate_limits import enforce_rate_limit, get_client_network
from rowbeam.services import get_settings

blueprint = APIBlueprint("auth", __name__)


@blueprint.post("/auth/code")
@blueprint.input(SendCodeRequest, arg_name="body")
@blueprint.output(SendCodeResponse)
def send_code(body: SendCodeRequest) -> SendCodeResponse:
    """Email a sign-in code"""
    settings = get_settings()
    enforce_rate_limit("HOURLY_CODES_PER_IP", get_client_network(), settings.hourly_codes_per_ip)
    enforce_rate_limit(
        "DAILY_CODES_PER_EMAIL", body.email, settings.daily_codes_per_email, timedelta(days=1)
    )
    enforce_rate_limit("HOURLY_CODES_PER_EMAIL", body.email, settings.hourly_codes_per_email)
    send_new_code(body.email)
    return SendCodeResponse(resend_after_seconds=RESEND_INTERVAL.seconds)


@blueprint.post("/auth/verify")
@blueprint.input(VerifyCodeRequest, arg_name="body")
@blueprint.output(VerifyCodeResponse)
def verify_code(body: VerifyCodeRequest) -> VerifyCodeResponse:
    """Exchange a sign-in code for a token, creating the account if it is new"""
    max_count = get_settings().hourly_code_attempts_per_ip
    enforce_rate_limit("HOURLY_CODE_ATTEMPTS_PER_IP", get_client_network(), max_count)
    db.session.commit()  # The attempt counts even if it fails.
    consume_code(body.email, body.code)
    account = get_or_create_account(body.email)
    token = create_session_token(account)
    db.session.commit()
    return VerifyCodeResponse(token=token, account=AccountResponse.model_validate(account))


@blueprint.post("/auth/sign-out")
@blueprint.auth_required(token_auth)
@blueprint.output({}, status_code=204)
def revoke_token() -> str:
    """Revoke this token"""
    revoke_current_session()
    return ""
