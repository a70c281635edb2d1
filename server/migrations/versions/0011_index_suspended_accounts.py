"""Index suspended accounts"""

from alembic import op

revision = "0011"
down_revision = "0010"

INDEX_NAME = "ix_users_suspended"


def upgrade() -> None:
    op.create_index(INDEX_NAME, "users", ["id"], postgresql_where="suspended_at IS NOT NULL")


def downgrade() -> None:
    op.drop_index(INDEX_NAME, table_name="users")
