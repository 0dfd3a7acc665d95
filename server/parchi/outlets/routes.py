from apiflask import APIBlueprint

blueprint = APIBlueprint("outlets", __name__)
