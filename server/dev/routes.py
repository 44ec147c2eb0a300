"""Routes for browser tests and benchmarks. They are absent from production and openapi.json."""

from apiflask import APIBlueprint
from pydantic import Field

from dev.console_mailer import ConsoleMailer
from dev.logins import set_credit_balance
from rowbeam.accounts.email_address import EmailAddress
from rowbeam.accounts.repository import get_or_create_account
from rowbeam.auth.schemas import SendCodeRequest
from rowbeam.auth.sessions import create_session_token
from rowbeam.database import db
from rowbeam.errors import ApiError, ErrorCode
from rowbeam.schemas import RequestSchema
from rowbeam.services import get_services

blueprint = APIBlueprint("dev", __name__, url_prefix="/dev", enable_openapi=False)


class CreateAccountRequest(RequestSchema):
    email: EmailAddress
    credit_balance: int = Field(ge=-1_000_000, le=1_000_000)


@blueprint.get("/sign-in-code")
@blueprint.input(SendCodeRequest, location="query", arg_name="query")
def get_sign_in_code(query: SendCodeRequest) -> dict[str, str]:
    mailer = get_services().mailer
    assert isinstance(mailer, ConsoleMailer)
    code = mailer.code_by_email.get(query.email)
    if code is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"No code was sent to email={query.email}")
    return {"code": code}


@blueprint.post("/accounts")
@blueprint.input(CreateAccountRequest, arg_name="body")
def create_account(body: CreateAccountRequest) -> dict[str, str]:
    account = get_or_create_account(body.email)
    set_credit_balance(account, body.credit_balance)
    token = create_session_token(account)
    db.session.commit()
    return {"token": token}
