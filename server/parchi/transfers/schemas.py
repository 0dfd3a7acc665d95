from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field

from parchi import limits
from parchi.orders.schemas import QueuedWriteRequest
from parchi.schemas import ApiModel, Quantity


class LineSelection(ApiModel):
    line_id: UUID
    qty: Quantity


def reject_repeated_lines(selections: list[LineSelection]) -> list[LineSelection]:
    if len({selection.line_id for selection in selections}) < len(selections):
        raise ValueError("a lineId is selected more than once")
    return selections


LineSelections = Annotated[
    list[LineSelection],
    Field(min_length=1, max_length=limits.MAX_LINES_PER_ORDER),
    AfterValidator(reject_repeated_lines),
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
