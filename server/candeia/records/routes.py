from candeia.pagination import PageQuery
from candeia.records.schemas import LearningRecord, LearningRecordFields, LearningRecordPage
from candeia.routing import ApiBlueprint
from candeia.schemas import IdPath
from candeia.sync.models import CollectionName
from candeia.sync.resources import delete_entity, list_entities, put_entity

blueprint = ApiBlueprint("records")


@blueprint.get("/records")
def list_records(query: PageQuery) -> LearningRecordPage:
    return list_entities(CollectionName.RECORDS, query, LearningRecordPage)


@blueprint.put("/records/<uuid:id>")
def put_record(path: IdPath, body: LearningRecordFields) -> LearningRecord:
    return put_entity(CollectionName.RECORDS, path.id, body, LearningRecord)


@blueprint.delete("/records/<uuid:id>")
def delete_record(path: IdPath) -> None:
    delete_entity(CollectionName.RECORDS, path.id)
