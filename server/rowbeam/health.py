from typing import Literal

from apiflask import APIBlueprint
from sqlalchemy import select

from rowbeam.database import db
from rowbeam.schemas import ResponseSchema

blueprint = APIBlueprint("health", __name__)


class HealthResponse(ResponseSchema):
    status: Literal["ok"]


@blueprint.get("/health")
@blueprint.output(HealthResponse)
def get_health() -> HealthResponse:
    """Check that the server can reach PostgreSQL"""
    db.session.execute(select(1))
    return HealthResponse(status="ok")
