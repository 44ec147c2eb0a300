from enum import StrEnum, auto

from pydantic import Field

from rowbeam.schemas import RequestSchema


class EventName(StrEnum):
    APP_OPENED = auto()
    CONNECTION_SAVED = auto()
    CONNECTION_OPENED = auto()
    QUESTION_ASKED = auto()
    QUERY_RUN = auto()
    TABLE_OPENED = auto()
    ROW_SAVED = auto()
    DASHBOARD_OPENED = auto()
    WIDGET_SAVED = auto()
    ERD_OPENED = auto()
    PACK_PURCHASED = auto()


class RecordEventsRequest(RequestSchema):
    names: list[EventName] = Field(
        min_length=1, max_length=100, description="One item for each occurrence."
    )
