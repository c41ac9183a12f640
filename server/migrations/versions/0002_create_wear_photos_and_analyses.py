"""Create wear photos and analyses"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "photo_files",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("photo_id", sa.Text(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_photo_files_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "photo_id", name=op.f("pk_photo_files")),
    )
    op.create_table(
        "wear_analyses",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("session_id", sa.Text(), nullable=False),
        sa.Column("tire", sa.Text(), nullable=False),
        sa.Column("photo_ids", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("context", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("corrections", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("photo_findings", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("findings", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("suggestions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_wear_analyses_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_wear_analyses")),
    )
    op.create_index(
        op.f("ix_wear_analyses_session_id"), "wear_analyses", ["session_id"], unique=False
    )
    op.create_index(op.f("ix_wear_analyses_status"), "wear_analyses", ["status"], unique=False)
    op.create_index(
        op.f("ix_wear_analyses_user_id_revision"),
        "wear_analyses",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_table(
        "wear_photos",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("session_id", sa.Text(), nullable=False),
        sa.Column("tire", sa.Text(), nullable=False),
        sa.Column("zone", sa.Text(), nullable=False),
        sa.Column("taken_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_wear_photos_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_wear_photos")),
    )
    op.create_index(op.f("ix_wear_photos_session_id"), "wear_photos", ["session_id"], unique=False)
    op.create_index(
        op.f("ix_wear_photos_user_id_revision"),
        "wear_photos",
        ["user_id", "revision"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_wear_photos_user_id_revision"), table_name="wear_photos")
    op.drop_index(op.f("ix_wear_photos_session_id"), table_name="wear_photos")
    op.drop_table("wear_photos")
    op.drop_index(op.f("ix_wear_analyses_user_id_revision"), table_name="wear_analyses")
    op.drop_index(op.f("ix_wear_analyses_status"), table_name="wear_analyses")
    op.drop_index(op.f("ix_wear_analyses_session_id"), table_name="wear_analyses")
    op.drop_table("wear_analyses")
    op.drop_table("photo_files")
