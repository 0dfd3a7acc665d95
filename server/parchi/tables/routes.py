from apiflask import APIBlueprint

blueprint = APIBlueprint("tables", __name__)
