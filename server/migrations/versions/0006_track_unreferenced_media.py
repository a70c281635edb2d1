"""Track unreferenced media"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.add_column("media", sa.Column("unreferenced_since", sa.DateTime(timezone=True)))
    op.create_index(
        "ix_records_photo_path",
        "records",
        ["photo_path"],
        postgresql_where=sa.text("photo_path IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_index("ix_records_photo_path", table_name="records")
    op.drop_column("media", "unreferenced_since")
