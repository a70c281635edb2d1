"""Index the deletion queue"""

from alembic import op

revision = "0010"
down_revision = "0009"

INDEX_NAME = "ix_deletion_requests_status_requested_at_id"


def upgrade() -> None:
    op.create_index(INDEX_NAME, "deletion_requests", ["status", "requested_at", "id"])


def downgrade() -> None:
    op.drop_index(INDEX_NAME, table_name="deletion_requests")
