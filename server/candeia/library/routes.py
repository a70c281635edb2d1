from candeia.library import models  # noqa: F401
from candeia.routing import ApiBlueprint

blueprint = ApiBlueprint("library")
