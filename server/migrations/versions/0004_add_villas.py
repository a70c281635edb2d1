"""Add villas"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "coordinator_applications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("region_id", sa.Text(), nullable=False),
        sa.Column("proposed_name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("experience", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                name="applicationstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("rejection_reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_coordinator_applications_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_coordinator_applications")),
    )
    op.create_index(
        op.f("ix_coordinator_applications_status_created_at_id"),
        "coordinator_applications",
        ["status", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_coordinator_applications_user_id"),
        "coordinator_applications",
        ["user_id"],
        unique=False,
    )
    op.create_index(
        "uq_coordinator_applications_pending",
        "coordinator_applications",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "villas",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("coordinator_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("region_id", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("area_radius_km", sa.BigInteger(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("active", "closed", name="villastatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["coordinator_id"],
            ["users.id"],
            name=op.f("fk_villas_coordinator_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_villas")),
    )
    op.create_index(op.f("ix_villas_coordinator_id"), "villas", ["coordinator_id"], unique=False)
    op.create_index(op.f("ix_villas_lat_lng"), "villas", ["lat", "lng"], unique=False)
    op.create_table(
        "villa_join_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("villa_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("introduction", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "declined",
                name="joinrequeststatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_villa_join_requests_user_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["villa_id"],
            ["villas.id"],
            name=op.f("fk_villa_join_requests_villa_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_villa_join_requests")),
    )
    op.create_index(
        op.f("ix_villa_join_requests_user_id"), "villa_join_requests", ["user_id"], unique=False
    )
    op.create_index(
        op.f("ix_villa_join_requests_villa_id_user_id"),
        "villa_join_requests",
        ["villa_id", "user_id"],
        unique=True,
    )
    op.create_table(
        "villa_meetings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("villa_id", sa.Uuid(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["villa_id"], ["villas.id"], name=op.f("fk_villa_meetings_villa_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_villa_meetings")),
    )
    op.create_index(
        op.f("ix_villa_meetings_villa_id_starts_at"),
        "villa_meetings",
        ["villa_id", "starts_at"],
        unique=False,
    )
    op.create_table(
        "villa_members",
        sa.Column("villa_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_villa_members_user_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["villa_id"], ["villas.id"], name=op.f("fk_villa_members_villa_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("villa_id", "user_id", name=op.f("pk_villa_members")),
    )
    op.create_index(op.f("ix_villa_members_user_id"), "villa_members", ["user_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_villa_members_user_id"), table_name="villa_members")
    op.drop_table("villa_members")
    op.drop_index(op.f("ix_villa_meetings_villa_id_starts_at"), table_name="villa_meetings")
    op.drop_table("villa_meetings")
    op.drop_index(op.f("ix_villa_join_requests_villa_id_user_id"), table_name="villa_join_requests")
    op.drop_index(op.f("ix_villa_join_requests_user_id"), table_name="villa_join_requests")
    op.drop_table("villa_join_requests")
    op.drop_index(op.f("ix_villas_lat_lng"), table_name="villas")
    op.drop_index(op.f("ix_villas_coordinator_id"), table_name="villas")
    op.drop_table("villas")
    op.drop_index(
        "uq_coordinator_applications_pending",
        table_name="coordinator_applications",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.drop_index(
        op.f("ix_coordinator_applications_user_id"), table_name="coordinator_applications"
    )
    op.drop_index(
        op.f("ix_coordinator_applications_status_created_at_id"),
        table_name="coordinator_applications",
    )
    op.drop_table("coordinator_applications")
