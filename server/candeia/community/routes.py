from candeia.community import models  # noqa: F401
from candeia.routing import ApiBlueprint

blueprint = ApiBlueprint("community")
