"""Index the question and member searches"""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_index(
        "ix_posts_questions",
        "posts",
        ["created_at", "id"],
        postgresql_where=sa.text("group_id IS NOT NULL"),
    )
    for table_name in ("posts", "users"):
        op.create_index(
            f"ix_{table_name}_search_text",
            table_name,
            ["search_text"],
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        )


def downgrade() -> None:
    op.drop_index("ix_users_search_text", table_name="users")
    op.drop_index("ix_posts_search_text", table_name="posts")
    op.drop_index("ix_posts_questions", table_name="posts")
