from candeia.routing import ApiBlueprint

blueprint = ApiBlueprint("notifications")
