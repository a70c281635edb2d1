from uuid import uuid4

from candeia.accounts.access import Access
from tests.access.rule import Rule
from tests.support.entities import DEFAULT_FIELDS, create_entity
from tests.support.photos import upload_photo

PARENTS = {
    "children": {},
    "units": {"childId": "children"},
    "lessons": {"unitId": "units"},
    "planItems": {"childId": "children", "lessonId": "lessons"},
    "records": {"childId": "children"},
    "nonSchoolPeriods": {},
}


def create_with_parents(owner, collection):
    parent_ids = {
        field: create_with_parents(owner, parent) for field, parent in PARENTS[collection].items()
    }
    return create_entity(owner, collection, **parent_ids)


def build_collection_rules(url, collection):
    def build_url(owner):
        return f"{url}/{create_with_parents(owner, collection)}"

    body = DEFAULT_FIELDS[collection] | dict.fromkeys(PARENTS[collection], str(uuid4()))
    return {
        f"GET {url}": Rule(Access.ACTIVE_PLAN),
        f"PUT {url}/<uuid:id>": Rule(Access.ACTIVE_PLAN, build_url, body),
        f"DELETE {url}/<uuid:id>": Rule(Access.ACTIVE_PLAN, build_url),
    }


RULES = {
    "POST /sync": Rule(Access.ACTIVE_PLAN),
    "GET /sync": Rule(Access.ACTIVE_PLAN),
    "POST /media": Rule(Access.ACTIVE_PLAN),
    "GET /media/<path>": Rule(Access.ACTIVE_PLAN, lambda owner: f"/media/{upload_photo(owner)}"),
    **build_collection_rules("/children", "children"),
    **build_collection_rules("/records", "records"),
    **build_collection_rules("/units", "units"),
    **build_collection_rules("/lessons", "lessons"),
    **build_collection_rules("/plan-items", "planItems"),
    **build_collection_rules("/non-school-periods", "nonSchoolPeriods"),
}
