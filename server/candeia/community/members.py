"""What one member may know about another: never the email, children or coordinates."""

from uuid import UUID

from candeia.accounts.models import Role, User
from candeia.regions.service import get_region_label
from candeia.schemas import ApiModel


class MemberSummary(ApiModel):
    """`displayName` is empty for a member who skipped onboarding."""

    id: UUID
    display_name: str
    region: str | None
    role: Role


def describe_member(user: User) -> MemberSummary:
    return MemberSummary(
        id=user.id,
        display_name=user.display_name,
        region=get_region_label(user.region_id),
        role=user.role,
    )
