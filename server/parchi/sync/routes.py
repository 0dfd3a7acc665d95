from apiflask import APIBlueprint
from flask import Response
from pydantic_core import to_json

from parchi.database import begin_consistent_read
from parchi.outlets.access import require_role
from parchi.outlets.roles import ALL_ROLES
from parchi.sync import service
from parchi.sync.schemas import SyncQuery, SyncResponse

blueprint = APIBlueprint("sync", __name__)
blueprint.before_request(begin_consistent_read)


@blueprint.get("/sync")
@require_role(*ALL_ROLES)
@blueprint.input(SyncQuery, location="query", arg_name="query")
@blueprint.output(SyncResponse)
def sync_device(query: SyncQuery) -> Response:
    """Get a snapshot of the live records, or the events after `since`."""
    if query.since is None:
        body = to_json(service.build_snapshot())
    else:
        body = to_json(service.build_event_page(query.since, query.epoch))
    return Response(body, mimetype="application/json")
