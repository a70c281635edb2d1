"""Store group member counts"""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"

CREATE_FUNCTION = """
    CREATE FUNCTION update_group_member_counts() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        UPDATE groups
        SET member_count = member_count + CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END * row_count
        FROM (SELECT group_id, count(*) AS row_count FROM changed_rows GROUP BY group_id) AS changes
        WHERE groups.id = changes.group_id;
        RETURN NULL;
    END $$
"""


def upgrade() -> None:
    # Blocks joining and leaving until the triggers exist and the counts are filled.
    op.execute("LOCK TABLE groups, group_memberships")
    op.add_column(
        "groups", sa.Column("member_count", sa.BigInteger(), server_default="0", nullable=False)
    )
    op.execute(CREATE_FUNCTION)
    for event, transition in (("INSERT", "NEW"), ("DELETE", "OLD")):
        op.execute(
            f"CREATE TRIGGER count_on_{event.lower()} AFTER {event} ON group_memberships"
            f" REFERENCING {transition} TABLE AS changed_rows"
            " FOR EACH STATEMENT EXECUTE FUNCTION update_group_member_counts()"
        )
    op.execute(
        "UPDATE groups SET member_count ="
        " (SELECT count(*) FROM group_memberships WHERE group_id = groups.id)"
    )


def downgrade() -> None:
    op.execute("DROP FUNCTION update_group_member_counts CASCADE")
    op.drop_column("groups", "member_count")
