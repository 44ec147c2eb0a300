from pydantic import Field

from rowbeam.accounts.email_address import EmailAddress
from rowbeam.accounts.schemas import AccountResponse
from rowbeam.schemas import RequestSchema, ResponseSchema


class SendCodeRequest(RequestSchema):
    email: EmailAddress


class SendCodeResponse(ResponseSchema):
    resend_after_seconds: int


class VerifyCodeRequest(RequestSchema):
    email: EmailAddress
    code: str = Field(pattern=r"^[0-9]{6}$")


class VerifyCodeResponse(ResponseSchema):
    token: str
    account: AccountResponse
