from pydantic import Field

from rowbeam.schemas import ResponseSchema


class AccountResponse(ResponseSchema):
    email: str
    credit_balance: int = Field(description="Negative after a refund of credits already spent.")
