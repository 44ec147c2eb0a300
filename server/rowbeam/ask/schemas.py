from typing import Annotated, TypeVar
from uuid import UUID

from pydantic import FailFast, Field, StringConstraints, with_config
from typing_extensions import TypedDict

from rowbeam.schemas import RequestSchema, ResponseSchema

MAX_SQL_LENGTH = 20_000

ItemT = TypeVar("ItemT")

# Stops at the first invalid item, so that a large invalid body is rejected quickly.
FailFastList = Annotated[list[ItemT], FailFast()]
Identifier = Annotated[str, StringConstraints(min_length=1, max_length=64)]
Question = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=2000)]
ModelSql = Annotated[
    str,
    Field(min_length=1, max_length=MAX_SQL_LENGTH, description="As the model returned it."),
]


# A request has thousands of columns, and a dict validates several times faster than a model.
@with_config(RequestSchema.model_config)
class AskColumn(TypedDict):
    name: Identifier
    type: Annotated[str, Field(description="The declared type, with ENUM and SET members.")]


class AskForeignKey(RequestSchema):
    columns: FailFastList[Identifier]
    ref_table: Identifier
    ref_columns: FailFastList[Identifier]


class AskTable(RequestSchema):
    name: Identifier
    columns: FailFastList[AskColumn]
    primary_key: FailFastList[Identifier]
    foreign_keys: FailFastList[AskForeignKey]


class AskSchema(RequestSchema):
    tables: FailFastList[AskTable] = Field(max_length=150)


class AskHistoryEntry(RequestSchema):
    question: Question
    sql: ModelSql


class AskRepair(RequestSchema):
    sql: ModelSql
    error_number: int = Field(ge=1, le=65_535, description="The MySQL or MariaDB error number.")
    offset: int | None = Field(
        default=None, ge=0, le=MAX_SQL_LENGTH, description="Index in `sql` of the error, if known."
    )


class AskRequest(RequestSchema):
    request_id: UUID = Field(description="New for each question, and unchanged in a retry.")
    question: Question
    # `BaseModel` already has an attribute named `schema`.
    database_schema: AskSchema = Field(alias="schema")
    history: FailFastList[AskHistoryEntry] = Field(
        default_factory=list, max_length=5, description="Earlier questions, oldest first."
    )
    repair: AskRepair | None = None


class AskResponse(ResponseSchema):
    sql: str | None = Field(description="Null, at no charge, if the model cannot answer.")
    explanation: str = Field(description="Markdown.")
    credit_balance: int
