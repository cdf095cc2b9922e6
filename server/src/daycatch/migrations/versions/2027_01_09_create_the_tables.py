"""Create the tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "ffc6c12256ae"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "email_codes",
        sa.Column("email", sa.String(length=255), nullable=False),
        sa.Column("code_hash", sa.String(length=64), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_email_codes")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_email_codes_expires_at"), "email_codes", ["expires_at"], unique=False)
    op.create_table(
        "rate_limit_windows",
        sa.Column("subject_hash", sa.String(length=64), nullable=False),
        sa.Column("action", sa.String(length=32), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("subject_hash", "action", name=op.f("pk_rate_limit_windows")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_rate_limit_windows_expires_at"), "rate_limit_windows", ["expires_at"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("display_name", sa.String(length=80), nullable=False),
        sa.Column("email", sa.String(length=255), nullable=True),
        sa.Column("time_zone", sa.String(length=255), nullable=False),
        sa.Column("default_calendar_id", sa.String(length=36), nullable=True),
        sa.Column("work_calendar_id", sa.String(length=36), nullable=True),
        sa.Column(
            "work_privacy",
            sa.Enum("full", "private", "generic", name="workprivacy", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("generic_title", sa.String(length=40), nullable=False),
        sa.Column("work_hours_only", sa.Boolean(), nullable=False),
        sa.Column("work_days", sa.JSON(), nullable=False),
        sa.Column("work_start_time", sa.Time(), nullable=False),
        sa.Column("work_end_time", sa.Time(), nullable=False),
        sa.Column("auto_add_shared", sa.Boolean(), nullable=False),
        sa.Column("notifications_enabled", sa.Boolean(), nullable=False),
        sa.Column("partner_link_id", sa.String(length=36), nullable=True),
        sa.Column("partner_id", sa.String(length=36), nullable=True),
        sa.Column("auto_share", sa.Boolean(), nullable=False),
        sa.Column("partner_target_calendar_id", sa.String(length=36), nullable=True),
        sa.Column("onboarding_done", sa.Boolean(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_auth_sessions_expires_at"), "auth_sessions", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "calendar_accounts",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column(
            "provider",
            sa.Enum(
                "google",
                "microsoft",
                "device",
                name="accountprovider",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("subject", sa.String(length=255), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("personal", "work", name="accountkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("account_label", sa.String(length=255), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "active",
                "needs_reauth",
                "removed",
                name="accountstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("encrypted_refresh_token", sa.Text(), nullable=True),
        sa.Column("encrypted_access_token", sa.Text(), nullable=True),
        sa.Column("access_token_expires_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("connected_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_calendar_accounts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_calendar_accounts")),
        sa.UniqueConstraint(
            "provider",
            "subject",
            "user_id",
            name=op.f("uq_calendar_accounts_provider_subject_user_id"),
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_calendar_accounts_user_id"), "calendar_accounts", ["user_id"], unique=False
    )
    op.create_table(
        "captures",
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "photo",
                "voice",
                "text",
                "file",
                "share_text",
                "share_url",
                "share_image",
                "share_file",
                "routine",
                name="capturesource",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "queued",
                "processing",
                "review",
                "adding",
                "added",
                "partial",
                "failed",
                name="capturestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "stage",
            sa.Enum(
                "reading",
                "extracting",
                "checking",
                name="processingstage",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("error_code", sa.String(length=32), nullable=True),
        sa.Column("title", sa.String(length=200), nullable=True),
        sa.Column("text", mysql.MEDIUMTEXT(), nullable=True),
        sa.Column("is_text_given", sa.Boolean(), nullable=False),
        sa.Column(
            "medium",
            sa.Enum("text", "image", "speech", name="medium", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("date_ranges", sa.JSON(), nullable=False),
        sa.Column("link_url", mysql.MEDIUMTEXT(), nullable=True),
        sa.Column("payload_ref", sa.String(length=255), nullable=True),
        sa.Column("payload_media_types", sa.JSON(), nullable=False),
        sa.Column("payload_expires_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("has_thumbnail", sa.Boolean(), nullable=False),
        sa.Column("duration_seconds", sa.Double(), nullable=True),
        sa.Column("dropped_count", sa.Integer(), nullable=False),
        sa.Column("retry_count", sa.Integer(), nullable=False),
        sa.Column("needs_notification", sa.Boolean(), nullable=False),
        sa.Column("locale", sa.String(length=255), nullable=False),
        sa.Column("captured_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("processed_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("due_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("lease_token", sa.String(length=36), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_captures_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_captures")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_captures_due_at"), "captures", ["due_at"], unique=False)
    op.create_index(
        op.f("ix_captures_payload_expires_at"), "captures", ["payload_expires_at"], unique=False
    )
    op.create_index(op.f("ix_captures_status"), "captures", ["status"], unique=False)
    op.create_index(op.f("ix_captures_user_id"), "captures", ["user_id"], unique=False)
    op.create_table(
        "deleted_captures",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_deleted_captures_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deleted_captures")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_deleted_captures_user_id"), "deleted_captures", ["user_id"], unique=False
    )
    op.create_table(
        "managed_events",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column("batch_id", sa.String(length=36), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "confirmed",
                "failed",
                "deleted",
                name="eventstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "error_code",
            sa.Enum(
                "provider_unavailable",
                "needs_reauth",
                "calendar_unavailable",
                "rejected",
                name="writeerrorcode",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("capture_id", sa.String(length=36), nullable=False),
        sa.Column("source_quote", sa.Text(), nullable=True),
        sa.Column("source_uid_hash", sa.String(length=64), nullable=True),
        sa.Column("series_id", sa.String(length=36), nullable=True),
        sa.Column("original_date", sa.Date(), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("title", sa.String(length=200), nullable=False),
        sa.Column("location", sa.String(length=500), nullable=True),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("reminder_minutes", sa.JSON(), nullable=False),
        sa.Column("start", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("end", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("all_day", sa.Boolean(), nullable=False),
        sa.Column("time_zone", sa.String(length=255), nullable=False),
        sa.Column("rrule", sa.String(length=255), nullable=True),
        sa.Column("excluded_dates", sa.JSON(), nullable=False),
        sa.Column("series_end", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_managed_events_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_managed_events")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_managed_events_batch_id"), "managed_events", ["batch_id"], unique=False
    )
    op.create_index(
        op.f("ix_managed_events_series_id"), "managed_events", ["series_id"], unique=False
    )
    op.create_index(op.f("ix_managed_events_user_id"), "managed_events", ["user_id"], unique=False)
    op.create_table(
        "oauth_attempts",
        sa.Column("state", sa.String(length=255), nullable=False),
        sa.Column(
            "provider",
            sa.Enum("google", "microsoft", name="providername", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "purpose",
            sa.Enum("sign_in", "connect", name="purpose", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("nonce", sa.String(length=255), nullable=False),
        sa.Column("code_challenge", sa.String(length=255), nullable=False),
        sa.Column("user_id", sa.String(length=36), nullable=True),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_oauth_attempts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("state", name=op.f("pk_oauth_attempts")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_oauth_attempts_expires_at"), "oauth_attempts", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_oauth_attempts_user_id"), "oauth_attempts", ["user_id"], unique=False)
    op.create_table(
        "partner_links",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("user_a_id", sa.String(length=36), nullable=False),
        sa.Column("user_b_id", sa.String(length=36), nullable=True),
        sa.Column("invite_code", sa.String(length=8), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "active", "revoked", name="linkstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("linked_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_a_id"], ["users.id"], name=op.f("fk_partner_links_user_a_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_b_id"], ["users.id"], name=op.f("fk_partner_links_user_b_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_partner_links")),
        sa.UniqueConstraint("invite_code", name=op.f("uq_partner_links_invite_code")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_partner_links_user_a_id"), "partner_links", ["user_a_id"], unique=False
    )
    op.create_index(
        op.f("ix_partner_links_user_b_id"), "partner_links", ["user_b_id"], unique=False
    )
    op.create_table(
        "pending_notifications",
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("data", sa.JSON(), nullable=False),
        sa.Column("collapse_id", sa.String(length=255), nullable=False),
        sa.Column("remaining_token_hashes", sa.JSON(), nullable=False),
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("due_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("lease_token", sa.String(length=36), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_pending_notifications_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_notifications")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_pending_notifications_due_at"), "pending_notifications", ["due_at"], unique=False
    )
    op.create_index(
        op.f("ix_pending_notifications_user_id"), "pending_notifications", ["user_id"], unique=False
    )
    op.create_table(
        "routines",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("owner_id", sa.String(length=36), nullable=False),
        sa.Column("name", sa.String(length=60), nullable=False),
        sa.Column("fields", sa.JSON(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_routines_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_routines")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_routines_owner_id"), "routines", ["owner_id"], unique=False)
    op.create_table(
        "user_identities",
        sa.Column(
            "provider",
            sa.Enum(
                "google",
                "microsoft",
                "email",
                name="identityprovider",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("subject", sa.String(length=255), nullable=False),
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_identities_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("provider", "subject", name=op.f("pk_user_identities")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_user_identities_user_id"), "user_identities", ["user_id"], unique=False
    )
    op.create_table(
        "calendars",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("account_id", sa.String(length=36), nullable=False),
        sa.Column("provider_calendar_id", sa.Text(), nullable=False),
        sa.Column("name", sa.String(length=255), nullable=False),
        sa.Column("color", sa.String(length=255), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("include_in_conflicts", sa.Boolean(), nullable=False),
        sa.Column("writable", sa.Boolean(), nullable=False),
        sa.Column("is_primary", sa.Boolean(), nullable=False),
        sa.Column("supports_private_events", sa.Boolean(), nullable=False),
        sa.Column("source_name", sa.String(length=255), nullable=True),
        sa.Column("is_mirror", sa.Boolean(), nullable=False),
        sa.Column("is_removed", sa.Boolean(), nullable=False),
        sa.Column("refresh_failed_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["calendar_accounts.id"],
            name=op.f("fk_calendars_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_calendars")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_calendars_account_id"), "calendars", ["account_id"], unique=False)
    op.create_table(
        "change_proposals",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("capture_id", sa.String(length=36), nullable=False),
        sa.Column("managed_event_id", sa.String(length=36), nullable=False),
        sa.Column("occurrence_date", sa.Date(), nullable=True),
        sa.Column("draft_id", sa.String(length=36), nullable=True),
        sa.Column(
            "kind",
            sa.Enum("move", "cancel", name="changekind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "applied",
                "dismissed",
                name="proposalstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("source_quote", sa.Text(), nullable=True),
        sa.Column("previous_start", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("previous_end", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("previous_all_day", sa.Boolean(), nullable=False),
        sa.Column("start", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("end", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("all_day", sa.Boolean(), nullable=False),
        sa.Column("time_zone", sa.String(length=255), nullable=False),
        sa.Column("rrule", sa.String(length=255), nullable=True),
        sa.Column("excluded_dates", sa.JSON(), nullable=False),
        sa.Column("series_end", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["capture_id"],
            ["captures.id"],
            name=op.f("fk_change_proposals_capture_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["managed_event_id"],
            ["managed_events.id"],
            name=op.f("fk_change_proposals_managed_event_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_change_proposals")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_change_proposals_capture_id"), "change_proposals", ["capture_id"], unique=False
    )
    op.create_index(
        op.f("ix_change_proposals_managed_event_id"),
        "change_proposals",
        ["managed_event_id"],
        unique=False,
    )
    op.create_table(
        "drafts",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("capture_id", sa.String(length=36), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "draft",
                "adding",
                "added",
                "skipped",
                "error",
                name="draftstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("selected", sa.Boolean(), nullable=False),
        sa.Column("confidence", sa.Double(), nullable=False),
        sa.Column("source_quote", sa.Text(), nullable=True),
        sa.Column("source_uid_hash", sa.String(length=64), nullable=True),
        sa.Column("target_calendar_id", sa.String(length=36), nullable=True),
        sa.Column("block_at_work", sa.Boolean(), nullable=True),
        sa.Column("share_with_partner", sa.Boolean(), nullable=True),
        sa.Column("is_duplicate", sa.Boolean(), nullable=False),
        sa.Column("conflict_ids", sa.JSON(), nullable=False),
        sa.Column("accepted_conflict_ids", sa.JSON(), nullable=False),
        sa.Column("managed_event_id", sa.String(length=36), nullable=True),
        sa.Column("title", sa.String(length=200), nullable=False),
        sa.Column("location", sa.String(length=500), nullable=True),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("reminder_minutes", sa.JSON(), nullable=False),
        sa.Column("start", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("end", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("all_day", sa.Boolean(), nullable=False),
        sa.Column("time_zone", sa.String(length=255), nullable=False),
        sa.Column("rrule", sa.String(length=255), nullable=True),
        sa.Column("excluded_dates", sa.JSON(), nullable=False),
        sa.Column("series_end", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["capture_id"], ["captures.id"], name=op.f("fk_drafts_capture_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["managed_event_id"],
            ["managed_events.id"],
            name=op.f("fk_drafts_managed_event_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_drafts")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_drafts_capture_id"), "drafts", ["capture_id"], unique=False)
    op.create_index(
        op.f("ix_drafts_managed_event_id"), "drafts", ["managed_event_id"], unique=False
    )
    op.create_table(
        "push_devices",
        sa.Column("token_hash", sa.String(length=64), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column(
            "service",
            sa.Enum(
                "apns", "apns_sandbox", "fcm", name="pushservice", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column("session_id", sa.String(length=36), nullable=False),
        sa.Column("registered_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_push_devices_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_push_devices_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_push_devices")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_push_devices_session_id"), "push_devices", ["session_id"], unique=False
    )
    op.create_index(op.f("ix_push_devices_user_id"), "push_devices", ["user_id"], unique=False)
    op.create_table(
        "removal_offers",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column("managed_event_id", sa.String(length=36), nullable=False),
        sa.Column("occurrence_date", sa.Date(), nullable=True),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["managed_event_id"],
            ["managed_events.id"],
            name=op.f("fk_removal_offers_managed_event_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_removal_offers_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_removal_offers")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_removal_offers_expires_at"), "removal_offers", ["expires_at"], unique=False
    )
    op.create_index(
        op.f("ix_removal_offers_managed_event_id"),
        "removal_offers",
        ["managed_event_id"],
        unique=False,
    )
    op.create_index(op.f("ix_removal_offers_user_id"), "removal_offers", ["user_id"], unique=False)
    op.create_table(
        "cached_events",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("calendar_id", sa.String(length=36), nullable=False),
        sa.Column("idempotency_key", sa.String(length=64), nullable=True),
        sa.Column("title", sa.String(length=200), nullable=True),
        sa.Column("location", sa.String(length=500), nullable=True),
        sa.Column("start", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("end", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("all_day", sa.Boolean(), nullable=False),
        sa.Column("is_busy", sa.Boolean(), nullable=False),
        sa.Column("is_private", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["calendar_id"],
            ["calendars.id"],
            name=op.f("fk_cached_events_calendar_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cached_events")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_cached_events_calendar_id_end"),
        "cached_events",
        ["calendar_id", "end"],
        unique=False,
    )
    op.create_index(op.f("ix_cached_events_end"), "cached_events", ["end"], unique=False)
    op.create_index(
        op.f("ix_cached_events_idempotency_key"), "cached_events", ["idempotency_key"], unique=False
    )
    op.create_table(
        "cached_windows",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("calendar_id", sa.String(length=36), nullable=False),
        sa.Column("start", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("end", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("refreshed_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["calendar_id"],
            ["calendars.id"],
            name=op.f("fk_cached_windows_calendar_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cached_windows")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_cached_windows_calendar_id"), "cached_windows", ["calendar_id"], unique=False
    )
    op.create_index(
        op.f("ix_cached_windows_refreshed_at"), "cached_windows", ["refreshed_at"], unique=False
    )
    op.create_table(
        "cached_writes",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("calendar_id", sa.String(length=36), nullable=False),
        sa.Column("idempotency_key", sa.String(length=64), nullable=False),
        sa.Column("confirmed_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["calendar_id"],
            ["calendars.id"],
            name=op.f("fk_cached_writes_calendar_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cached_writes")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_cached_writes_calendar_id"), "cached_writes", ["calendar_id"], unique=False
    )
    op.create_index(
        op.f("ix_cached_writes_confirmed_at"), "cached_writes", ["confirmed_at"], unique=False
    )
    op.create_table(
        "created_events",
        sa.Column("managed_event_id", sa.String(length=36), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "primary",
                "work_block",
                "partner_copy",
                name="createdeventkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column("calendar_id", sa.String(length=36), nullable=True),
        sa.Column("partner_link_id", sa.String(length=36), nullable=True),
        sa.Column("idempotency_key", sa.String(length=64), nullable=False),
        sa.Column("provider_event_ids", sa.JSON(), nullable=False),
        sa.Column("real_title", sa.String(length=200), nullable=False),
        sa.Column(
            "privacy",
            sa.Enum("full", "private", "generic", name="workprivacy", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("retained_dates", sa.JSON(), nullable=False),
        sa.Column(
            "desired_state",
            sa.Enum("present", "absent", name="desiredstate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("applied_version", sa.Integer(), nullable=False),
        sa.Column("changed_field_names", sa.JSON(), nullable=False),
        sa.Column("was_attempted", sa.Boolean(), nullable=False),
        sa.Column("needs_check", sa.Boolean(), nullable=False),
        sa.Column(
            "error_code",
            sa.Enum(
                "provider_unavailable",
                "needs_reauth",
                "calendar_unavailable",
                "rejected",
                name="writeerrorcode",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("title", sa.String(length=200), nullable=False),
        sa.Column("location", sa.String(length=500), nullable=True),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("reminder_minutes", sa.JSON(), nullable=False),
        sa.Column("start", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("end", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("all_day", sa.Boolean(), nullable=False),
        sa.Column("time_zone", sa.String(length=255), nullable=False),
        sa.Column("rrule", sa.String(length=255), nullable=True),
        sa.Column("excluded_dates", sa.JSON(), nullable=False),
        sa.Column("series_end", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("due_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("lease_token", sa.String(length=36), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["calendar_id"],
            ["calendars.id"],
            name=op.f("fk_created_events_calendar_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["managed_event_id"],
            ["managed_events.id"],
            name=op.f("fk_created_events_managed_event_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_created_events_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_created_events")),
        sa.UniqueConstraint("idempotency_key", name=op.f("uq_created_events_idempotency_key")),
        sa.UniqueConstraint(
            "managed_event_id", "kind", name=op.f("uq_created_events_managed_event_id_kind")
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_created_events_calendar_id"), "created_events", ["calendar_id"], unique=False
    )
    op.create_index(op.f("ix_created_events_due_at"), "created_events", ["due_at"], unique=False)
    op.create_index(
        op.f("ix_created_events_partner_link_id"),
        "created_events",
        ["partner_link_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_created_events_user_id_series_end"),
        "created_events",
        ["user_id", "series_end"],
        unique=False,
    )
    op.create_table(
        "draft_questions",
        sa.Column("draft_id", sa.String(length=36), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "meridiem",
                "date_order",
                "week",
                "weekday_mismatch",
                "year",
                name="questionkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("start", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("end", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("all_day", sa.Boolean(), nullable=False),
        sa.Column("time_zone", sa.String(length=255), nullable=False),
        sa.Column("rrule", sa.String(length=255), nullable=True),
        sa.Column("excluded_dates", sa.JSON(), nullable=False),
        sa.Column("series_end", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["draft_id"],
            ["drafts.id"],
            name=op.f("fk_draft_questions_draft_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("draft_id", name=op.f("pk_draft_questions")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
