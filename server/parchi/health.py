from typing import Literal

from apiflask import APIBlueprint
from sqlalchemy import select

from parchi.extensions import db
from parchi.schemas import ApiModel

blueprint = APIBlueprint("health", __name__)


class HealthResponse(ApiModel):
    status: Literal["ok"]


@blueprint.get("/health")
@blueprint.output(HealthResponse)
def check_health() -> HealthResponse:
    """Answer 200 when PostgreSQL answers."""
    db.session.execute(select(1))
    return HealthResponse(status="ok")
