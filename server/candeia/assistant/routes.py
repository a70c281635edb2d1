from candeia.assistant import models  # noqa: F401
from candeia.routing import ApiBlueprint

blueprint = ApiBlueprint("assistant")
