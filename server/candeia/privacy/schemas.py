from datetime import datetime
from uuid import UUID

from pydantic import Field, field_validator
from pydantic_core import PydanticCustomError

from candeia.accounts.schemas import SignInRequest, StaffMember
from candeia.pagination import Page
from candeia.privacy.models import DeletionStatus
from candeia.schemas import ApiModel, Line, RequestModel

CONFIRMATION_WORD = "DELETE"


class DeletionConfirmation(RequestModel):
    confirmation: Line = Field(max_length=40, examples=[CONFIRMATION_WORD])

    @field_validator("confirmation")
    @classmethod
    def check_word(cls, value: str) -> str:
        if value != CONFIRMATION_WORD:
            raise PydanticCustomError("confirmation_mismatch", "must be DELETE, in upper case")
        return value


class DeletionForm(SignInRequest, DeletionConfirmation):
    pass


class DeletionRequest(ApiModel):
    id: UUID
    status: DeletionStatus
    requested_at: datetime
    due_at: datetime


class OwnDeletionRequest(ApiModel):
    request: DeletionRequest | None


class QueuedDeletionRequest(DeletionRequest):
    member: StaffMember


class QueuedDeletionRequestPage(Page[QueuedDeletionRequest]):
    pass
