from candeia.regions import service
from candeia.regions.schemas import RegionPage, RegionQuery
from candeia.routing import ApiBlueprint

blueprint = ApiBlueprint("regions")


@blueprint.get("/regions")
def search_regions(query: RegionQuery) -> RegionPage:
    return RegionPage(items=service.search_regions(query.query), next_cursor=None)
