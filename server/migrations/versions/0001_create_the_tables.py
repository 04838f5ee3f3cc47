"""Create the tables."""

import sqlalchemy as sa
import sqlmodel
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "client",
        sa.Column("id", sqlmodel.AutoString(), nullable=False),
        sa.Column("name", sqlmodel.AutoString(), nullable=False),
        sa.Column("age", sa.Integer(), nullable=False),
        sa.Column("pronouns", sqlmodel.AutoString(), nullable=False),
        sa.Column("topic", sqlmodel.AutoString(), nullable=False),
        sa.Column(
            "difficulty",
            sa.Enum("starter", "advanced", name="difficulty", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("tagline", sqlmodel.AutoString(), nullable=False),
        sa.Column("presenting_issue", sqlmodel.AutoString(), nullable=False),
        sa.Column("background", sqlmodel.AutoString(), nullable=False),
        sa.Column("session_number", sa.Integer(), nullable=False),
        sa.Column("earlier_session_notes", sqlmodel.AutoString(), nullable=True),
        sa.Column("content_note", sqlmodel.AutoString(), nullable=True),
        sa.Column("suited_skills", sqlmodel.AutoString(), nullable=False),
        sa.Column("persona_prompt", sqlmodel.AutoString(), nullable=False),
        sa.Column("video_avatar_id", sqlmodel.AutoString(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_client")),
    )
    op.create_table(
        "sign_in_code",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email_hash", sqlmodel.AutoString(), nullable=False),
        sa.Column("ip_address_hash", sqlmodel.AutoString(), nullable=False),
        sa.Column("code_hash", sqlmodel.AutoString(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_code")),
    )
    op.create_index(
        op.f("ix_sign_in_code_email_hash"), "sign_in_code", ["email_hash"], unique=False
    )
    op.create_index(
        op.f("ix_sign_in_code_ip_address_hash"), "sign_in_code", ["ip_address_hash"], unique=False
    )
    op.create_table(
        "user_account",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sqlmodel.AutoString(), nullable=True),
        sa.Column("display_name", sqlmodel.AutoString(), nullable=True),
        sa.Column(
            "default_approach",
            sa.Enum(
                "person_centred",
                "cbt",
                "psychodynamic",
                "integrative",
                "solution_focused",
                "motivational_interviewing",
                "gestalt",
                "existential",
                name="approach",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("spoken_replies_enabled", sa.Boolean(), nullable=False),
        sa.Column("disclaimer_accepted_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_account")),
        sa.UniqueConstraint("email", name=op.f("uq_user_account_email")),
    )
    op.create_table(
        "auth_token",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["user_account.id"], name=op.f("fk_auth_token_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_token")),
    )
    op.create_index(op.f("ix_auth_token_user_id"), "auth_token", ["user_id"], unique=False)
    op.create_table(
        "entitlement",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "plan",
            sa.Enum("free", "standard", "pro", "max", name="plan", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("period_id", sa.Uuid(), nullable=False),
        sa.Column("period_start", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("period_end", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("monthly_credits", sa.Integer(), nullable=False),
        sa.Column("credits_used", sa.Integer(), nullable=False),
        sa.Column(
            "store_status",
            sa.Enum(
                "active",
                "expired",
                "billing_issue",
                name="storestatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("free_period_anchor", sqlmodel.UTCDateTime(), nullable=False),
        sa.CheckConstraint(
            "credits_used BETWEEN 0 AND monthly_credits",
            name=op.f("ck_entitlement_balance_in_range"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["user_account.id"],
            name=op.f("fk_entitlement_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_entitlement")),
    )
    op.create_table(
        "practice_session",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sqlmodel.AutoString(), nullable=False),
        sa.Column(
            "approach",
            sa.Enum(
                "person_centred",
                "cbt",
                "psychodynamic",
                "integrative",
                "solution_focused",
                "motivational_interviewing",
                "gestalt",
                "existential",
                name="approach",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "mode",
            sa.Enum("text", "voice", "video", name="sessionmode", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "focus_skill",
            sa.Enum(
                "opening",
                "silence",
                "rupture",
                "intervention",
                "ending",
                name="focusskill",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("initial_client_state", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "setup",
                "live",
                "ended",
                "feedback_pending",
                "feedback_ready",
                "feedback_failed",
                name="sessionstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("started_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("ended_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column(
            "end_reason",
            sa.Enum(
                "user", "cap", "credits", "error", name="endreason", native_enum=False, length=40
            ),
            nullable=True,
        ),
        sa.Column(
            "end_detail",
            sa.Enum(
                "idle_timeout",
                "connection_lost",
                "server_error",
                name="enddetail",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("cap_minutes", sa.Integer(), nullable=False),
        sa.Column("minutes_billed", sa.Integer(), nullable=False),
        sa.Column("credits_charged", sa.Integer(), nullable=False),
        sa.Column("elapsed_ms", sa.Integer(), nullable=False),
        sa.Column("last_activity_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("last_input_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("paused_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("transcription_started_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("connection_generation", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["client_id"], ["client.id"], name=op.f("fk_practice_session_client_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["user_account.id"],
            name=op.f("fk_practice_session_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_practice_session")),
    )
    op.create_index(
        op.f("ix_practice_session_user_id_started_at_id"),
        "practice_session",
        ["user_id", "started_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_practice_session_active_user_id",
        "practice_session",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("state IN ('setup', 'live')"),
    )
    op.create_table(
        "subscription",
        sa.Column("id", sqlmodel.AutoString(), nullable=False),
        sa.Column(
            "store",
            sa.Enum("app_store", "play_store", name="store", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("purchase_token", sqlmodel.AutoString(), nullable=True),
        sa.Column(
            "plan",
            sa.Enum("free", "standard", "pro", "max", name="plan", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("transaction_hash", sqlmodel.AutoString(), nullable=True),
        sa.Column("period_end", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("is_current", sa.Boolean(), nullable=False),
        sa.Column("is_replaced", sa.Boolean(), nullable=False),
        sa.Column("credits_used", sa.Integer(), nullable=False),
        sa.Column(
            "renewal_plan",
            sa.Enum("free", "standard", "pro", "max", name="plan", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("checked_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("next_check_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["user_account.id"],
            name=op.f("fk_subscription_user_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_subscription")),
    )
    op.create_index(
        op.f("ix_subscription_next_check_at"), "subscription", ["next_check_at"], unique=False
    )
    op.create_index(op.f("ix_subscription_user_id"), "subscription", ["user_id"], unique=False)
    op.create_table(
        "credit_ledger_entry",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("period_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=True),
        sa.Column("minute_index", sa.Integer(), nullable=True),
        sa.Column("delta", sa.Integer(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "grant",
                "session_minute",
                "refund",
                name="ledgerreason",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("at", sqlmodel.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["practice_session.id"],
            name=op.f("fk_credit_ledger_entry_session_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["user_account.id"],
            name=op.f("fk_credit_ledger_entry_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_credit_ledger_entry")),
        sa.UniqueConstraint(
            "session_id",
            "minute_index",
            "reason",
            name=op.f("uq_credit_ledger_entry_session_id_minute_index_reason"),
        ),
    )
    op.create_index(
        op.f("ix_credit_ledger_entry_user_id_sequence_number"),
        "credit_ledger_entry",
        ["user_id", "sequence_number"],
        unique=False,
    )
    op.create_table(
        "feedback_job",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("retry_count", sa.Integer(), nullable=False),
        sa.Column("run_count", sa.Integer(), nullable=False),
        sa.Column("is_running", sa.Boolean(), nullable=False),
        sa.Column("stale_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["practice_session.id"],
            name=op.f("fk_feedback_job_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("session_id", name=op.f("pk_feedback_job")),
    )
    op.create_index(op.f("ix_feedback_job_stale_at"), "feedback_job", ["stale_at"], unique=False)
    op.create_table(
        "reflection",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("body", sqlmodel.AutoString(), nullable=False),
        sa.Column("version", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("updated_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["practice_session.id"],
            name=op.f("fk_reflection_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["user_account.id"], name=op.f("fk_reflection_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reflection")),
        sa.UniqueConstraint("session_id", name=op.f("uq_reflection_session_id")),
    )
    op.create_index(op.f("ix_reflection_user_id_id"), "reflection", ["user_id", "id"], unique=False)
    op.create_table(
        "session_summary",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("overall_text", sqlmodel.AutoString(), nullable=False),
        sa.Column("mean_rating", sa.Numeric(precision=3, scale=2), nullable=False),
        sa.Column("skill_tags", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["practice_session.id"],
            name=op.f("fk_session_summary_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("session_id", name=op.f("pk_session_summary")),
    )
    op.create_table(
        "turn",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.Column(
            "speaker",
            sa.Enum("user", "client", name="speaker", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("text", sqlmodel.AutoString(), nullable=False),
        sa.Column("started_at_ms", sa.Integer(), nullable=False),
        sa.Column("silence_ms", sa.Integer(), nullable=True),
        sa.Column("analysis", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("nonverbal_cue", sqlmodel.AutoString(), nullable=True),
        sa.Column(
            "emotion",
            sa.Enum(
                "neutral",
                "anxious",
                "sad",
                "tearful",
                "irritated",
                "withdrawn",
                "warm",
                name="expression",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("pause_ms", sa.Integer(), nullable=False),
        sa.Column("reply_plan", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("client_state", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["practice_session.id"],
            name=op.f("fk_turn_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_turn")),
        sa.UniqueConstraint("session_id", "index", name=op.f("uq_turn_session_id_index")),
    )
    op.create_table(
        "feedback_item",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("turn_id", sa.Uuid(), nullable=False),
        sa.Column("turn_number", sa.Integer(), nullable=False),
        sa.Column(
            "skill_tag",
            sa.Enum(
                "opening",
                "minimal_encourager",
                "silence",
                "paraphrase",
                "empathic_reflection",
                "summary",
                "open_question",
                "closed_question",
                "validation",
                "reassurance",
                "immediacy",
                "self_disclosure",
                "challenge",
                "interpretation",
                "technique",
                "information",
                "advice",
                "rupture_repair",
                "risk_assessment",
                "ending",
                "other",
                name="skilltag",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("skill_error_codes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("rating", sa.Integer(), nullable=False),
        sa.Column("strength", sqlmodel.AutoString(), nullable=False),
        sa.Column("rationale", sqlmodel.AutoString(), nullable=False),
        sa.Column("suggestion", sqlmodel.AutoString(), nullable=False),
        sa.Column("has_alternative", sa.Boolean(), nullable=False),
        sa.Column("quotations", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("is_bookmarked", sa.Boolean(), nullable=False),
        sa.CheckConstraint("rating BETWEEN 1 AND 5", name=op.f("ck_feedback_item_rating_range")),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["practice_session.id"],
            name=op.f("fk_feedback_item_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["turn_id"], ["turn.id"], name=op.f("fk_feedback_item_turn_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_feedback_item")),
        sa.UniqueConstraint("turn_id", name=op.f("uq_feedback_item_turn_id")),
    )
    op.create_index(
        op.f("ix_feedback_item_session_id_skill_tag_rating"),
        "feedback_item",
        ["session_id", "skill_tag", "rating"],
        unique=False,
    )
    op.create_table(
        "reply_report",
        sa.Column("turn_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "offensive",
                "unsafe",
                "irrelevant",
                "other",
                name="reportreason",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["turn_id"], ["turn.id"], name=op.f("fk_reply_report_turn_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("turn_id", name=op.f("pk_reply_report")),
    )
    op.create_table(
        "turn_attempt",
        sa.Column("turn_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("attempt_number", sa.Integer(), nullable=False),
        sa.Column("text", sqlmodel.AutoString(), nullable=False),
        sa.Column("card", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("reply_text", sqlmodel.AutoString(), nullable=False),
        sa.Column("reply_nonverbal_cue", sqlmodel.AutoString(), nullable=True),
        sa.Column("is_user_at_risk", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["turn_id"], ["turn.id"], name=op.f("fk_turn_attempt_turn_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("turn_id", "id", name=op.f("pk_turn_attempt")),
        sa.UniqueConstraint(
            "turn_id", "attempt_number", name=op.f("uq_turn_attempt_turn_id_attempt_number")
        ),
    )


def downgrade() -> None:
    op.drop_table("turn_attempt")
    op.drop_table("reply_report")
    op.drop_index(op.f("ix_feedback_item_session_id_skill_tag_rating"), table_name="feedback_item")
    op.drop_table("feedback_item")
    op.drop_table("turn")
    op.drop_table("session_summary")
    op.drop_index(op.f("ix_reflection_user_id_id"), table_name="reflection")
    op.drop_table("reflection")
    op.drop_index(op.f("ix_feedback_job_stale_at"), table_name="feedback_job")
    op.drop_table("feedback_job")
    op.drop_index(
        op.f("ix_credit_ledger_entry_user_id_sequence_number"), table_name="credit_ledger_entry"
    )
    op.drop_table("credit_ledger_entry")
    op.drop_index(op.f("ix_subscription_user_id"), table_name="subscription")
    op.drop_index(op.f("ix_subscription_next_check_at"), table_name="subscription")
    op.drop_table("subscription")
    op.drop_index(
        "uq_practice_session_active_user_id",
        table_name="practice_session",
        postgresql_where=sa.text("state IN ('setup', 'live')"),
    )
    op.drop_index(op.f("ix_practice_session_user_id_started_at_id"), table_name="practice_session")
    op.drop_table("practice_session")
    op.drop_table("entitlement")
    op.drop_index(op.f("ix_auth_token_user_id"), table_name="auth_token")
    op.drop_table("auth_token")
    op.drop_table("user_account")
    op.drop_index(op.f("ix_sign_in_code_ip_address_hash"), table_name="sign_in_code")
    op.drop_index(op.f("ix_sign_in_code_email_hash"), table_name="sign_in_code")
    op.drop_table("sign_in_code")
    op.drop_table("client")
