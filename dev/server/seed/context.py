from dataclasses import dataclass, field
from datetime import date, timedelta
from pathlib import Path
from typing import Any
from uuid import UUID, uuid4

from candeia.accounts.models import User
from candeia.clock import get_current_time
from candeia.media.service import store_photo
from candeia.schemas import Language
from candeia.sync.models import CollectionName
from candeia.sync.push import apply_mutations
from candeia.sync.schemas import Mutation, Operation

DEV_DIRECTORY = Path(__file__).parents[2]


@dataclass
class SeedContext:
    language: Language
    today: date
    users: dict[str, User] = field(default_factory=dict)
    """By key of accounts.json, and by first name in lower case for members with no login."""
    child_ids: dict[str, UUID] = field(default_factory=dict)
    """The `member` account's children, by name."""

    def choose_text(self, english: str, portuguese: str) -> str:
        return english if self.language is Language.ENGLISH else portuguese

    def get_date(self, day_offset: int) -> date:
        return self.today + timedelta(days=day_offset)


def upload_photo(owner: User, name: str) -> str:
    with (DEV_DIRECTORY / "photos" / f"{name}.jpg").open("rb") as file:
        return store_photo(owner.id, file)


def create_entity(owner: User, collection: CollectionName, fields: dict[str, Any]) -> UUID:
    mutation = Mutation(
        id=uuid4(),
        collection=collection,
        entity_id=uuid4(),
        operation=Operation.UPSERT,
        updated_at=get_current_time(),
        fields=fields,
    )
    [error] = apply_mutations(owner.id, [mutation]).errors
    if error is not None:
        raise error
    return mutation.entity_id
