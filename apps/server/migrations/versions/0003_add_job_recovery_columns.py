"""Add the columns that recover interrupted imports and mail"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    timestamp = sa.DateTime(timezone=True)
    op.add_column("editors", sa.Column("password_link_due_at", timestamp))
    op.add_column(
        "editors",
        sa.Column("password_link_attempt_count", sa.Integer(), server_default="0", nullable=False),
    )
    op.add_column(
        "import_jobs",
        sa.Column("updated_at", timestamp, server_default=sa.func.now(), nullable=False),
    )


def downgrade() -> None:
    op.drop_column("import_jobs", "updated_at")
    op.drop_column("editors", "password_link_attempt_count")
    op.drop_column("editors", "password_link_due_at")
