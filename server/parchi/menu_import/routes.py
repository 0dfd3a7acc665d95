from apiflask import APIBlueprint

blueprint = APIBlueprint("menu_import", __name__)
