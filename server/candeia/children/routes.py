from candeia.children.schemas import Child, ChildFields, ChildPage
from candeia.pagination import PageQuery
from candeia.routing import ApiBlueprint
from candeia.schemas import IdPath
from candeia.sync.models import CollectionName
from candeia.sync.resources import delete_entity, list_entities, put_entity

blueprint = ApiBlueprint("children")


@blueprint.get("/children")
def list_children(query: PageQuery) -> ChildPage:
    return list_entities(CollectionName.CHILDREN, query, ChildPage)


@blueprint.put("/children/<uuid:id>")
def put_child(path: IdPath, body: ChildFields) -> Child:
    return put_entity(CollectionName.CHILDREN, path.id, body, Child)


@blueprint.delete("/children/<uuid:id>")
def delete_child(path: IdPath) -> None:
    delete_entity(CollectionName.CHILDREN, path.id)
