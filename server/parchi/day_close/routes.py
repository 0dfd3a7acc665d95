from apiflask import APIBlueprint

blueprint = APIBlueprint("day_close", __name__)
