"""Create accounts, journal records, traces and caches"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "cached_forecasts",
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("forecast", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("lat", "lon", name=op.f("pk_cached_forecasts")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_rate_limit_counters")),
        prefixes=["UNLOGGED"],
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email_hash", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email_hash", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("record_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "bikes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("nickname", sa.Text(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("make", sa.Text(), nullable=False),
        sa.Column("model", sa.Text(), nullable=False),
        sa.Column("color", sa.Text(), nullable=False),
        sa.Column("catalog_id", sa.Text(), nullable=True),
        sa.Column("displacement_cc", sa.Integer(), nullable=True),
        sa.Column("stock_displacement_cc", sa.Integer(), nullable=True),
        sa.Column("cylinders", sa.Integer(), nullable=True),
        sa.Column("strokes", sa.Integer(), nullable=True),
        sa.Column("cooling", sa.Text(), nullable=True),
        sa.Column("mods", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("front_tire_size", sa.Text(), nullable=True),
        sa.Column("rear_tire_size", sa.Text(), nullable=True),
        sa.Column("fitted_tire_front_id", sa.Text(), nullable=True),
        sa.Column("fitted_tire_front_name", sa.Text(), nullable=False),
        sa.Column("fitted_tire_rear_id", sa.Text(), nullable=True),
        sa.Column("fitted_tire_rear_name", sa.Text(), nullable=False),
        sa.Column("vendor_targets", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_bikes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_bikes")),
    )
    op.create_index(
        op.f("ix_bikes_user_id_revision"), "bikes", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "custom_tracks",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("configuration", sa.Text(), nullable=False),
        sa.Column("length_km", sa.Double(), nullable=True),
        sa.Column("turns", sa.Integer(), nullable=True),
        sa.Column("direction", sa.Text(), nullable=False),
        sa.Column("runs_both_directions", sa.Boolean(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lon", sa.Double(), nullable=True),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_custom_tracks_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_custom_tracks")),
    )
    op.create_index(
        op.f("ix_custom_tracks_user_id_revision"),
        "custom_tracks",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_table(
        "lap_lists",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("laps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_lap_lists_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_lap_lists")),
    )
    op.create_index(
        op.f("ix_lap_lists_user_id_revision"), "lap_lists", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "logins",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("refresh_token_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_logins_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_logins")),
    )
    op.create_index(op.f("ix_logins_user_id"), "logins", ["user_id"], unique=False)
    op.create_table(
        "sessions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("track_day_id", sa.Text(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("start_time", sa.DateTime(timezone=True), nullable=False),
        sa.Column("tire_front_id", sa.Text(), nullable=True),
        sa.Column("tire_front_name", sa.Text(), nullable=False),
        sa.Column("tire_rear_id", sa.Text(), nullable=True),
        sa.Column("tire_rear_name", sa.Text(), nullable=False),
        sa.Column("cold_psi_front", sa.Double(), nullable=True),
        sa.Column("cold_psi_rear", sa.Double(), nullable=True),
        sa.Column("hot_psi_front", sa.Double(), nullable=True),
        sa.Column("hot_psi_rear", sa.Double(), nullable=True),
        sa.Column("has_warmers", sa.Boolean(), nullable=False),
        sa.Column("pace", sa.Text(), nullable=False),
        sa.Column("track_c", sa.Double(), nullable=True),
        sa.Column("suspension", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("changes", sa.Text(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("device_serial", sa.Text(), nullable=True),
        sa.Column("recording_start_time", sa.DateTime(timezone=True), nullable=True),
        sa.Column("trace_outline", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_sessions")),
    )
    op.create_index(op.f("ix_sessions_track_day_id"), "sessions", ["track_day_id"], unique=False)
    op.create_index(
        op.f("ix_sessions_user_id_revision"), "sessions", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "track_days",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("track_id", sa.Text(), nullable=False),
        sa.Column("bike_id", sa.Text(), nullable=False),
        sa.Column("direction", sa.Text(), nullable=False),
        sa.Column("ambient_c", sa.Double(), nullable=True),
        sa.Column("track_c", sa.Double(), nullable=True),
        sa.Column("is_track_c_estimated", sa.Boolean(), nullable=False),
        sa.Column("is_wet", sa.Boolean(), nullable=False),
        sa.Column("weather_summary", sa.Text(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_track_days_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_track_days")),
    )
    op.create_index(
        op.f("ix_track_days_user_id_revision"), "track_days", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "traces",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Text(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id", "session_id"],
            ["sessions.user_id", "sessions.id"],
            name=op.f("fk_traces_user_id_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "session_id", name=op.f("pk_traces")),
    )


def downgrade() -> None:
    op.drop_table("traces")
    op.drop_index(op.f("ix_track_days_user_id_revision"), table_name="track_days")
    op.drop_table("track_days")
    op.drop_index(op.f("ix_sessions_user_id_revision"), table_name="sessions")
    op.drop_index(op.f("ix_sessions_track_day_id"), table_name="sessions")
    op.drop_table("sessions")
    op.drop_index(op.f("ix_logins_user_id"), table_name="logins")
    op.drop_table("logins")
    op.drop_index(op.f("ix_lap_lists_user_id_revision"), table_name="lap_lists")
    op.drop_table("lap_lists")
    op.drop_index(op.f("ix_custom_tracks_user_id_revision"), table_name="custom_tracks")
    op.drop_table("custom_tracks")
    op.drop_index(op.f("ix_bikes_user_id_revision"), table_name="bikes")
    op.drop_table("bikes")
    op.drop_table("users")
    op.drop_table("sign_in_codes")
    op.drop_table("rate_limit_counters")
    op.drop_table("cached_forecasts")
