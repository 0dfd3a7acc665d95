from apiflask import APIBlueprint

blueprint = APIBlueprint("stations", __name__)
