from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from parchi import limits
from parchi.orders.schemas import QueuedWriteRequest
from parchi.schemas import ApiModel, Quantity, require_unique


class LineSelection(ApiModel):
    line_id: UUID
    qty: Quantity


LineSelections = Annotated[
    list[LineSelection],
    Field(min_length=1, max_length=limits.MAX_LINES_PER_ORDER),
    require_unique("line_id"),
]


class MoveOrderRequest(QueuedWriteRequest):
    table_id: UUID
    allow_merge: bool = Field(
        default=True, description="When false, an occupied table gets 409 table_has_order."
    )


class MoveLinesRequest(MoveOrderRequest):
    lines: LineSelections


class SplitOrderRequest(QueuedWriteRequest):
    id: UUID = Field(default_factory=uuid4, description="The id of the child order to create.")
    lines: LineSelections
