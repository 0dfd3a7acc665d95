from apiflask import APIBlueprint

blueprint = APIBlueprint("menu", __name__)
