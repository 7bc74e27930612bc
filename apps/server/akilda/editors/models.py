from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from akilda.database import Base


class EditorRow(Base):
    """A row is never deleted, so that content keeps the name of its last editor."""

    __tablename__ = "editors"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    is_active: Mapped[bool] = mapped_column(default=True)
    # NULL until the invitation is accepted.
    password_hash: Mapped[str | None]
    # Of the latest invitation or password reset link. A new link replaces the previous one.
    password_token_hash: Mapped[str | None] = mapped_column(unique=True)
    password_token_expires_at: Mapped[datetime | None]
    # When to mail a requested link. It is NULL once the link is sent.
    password_link_due_at: Mapped[datetime | None]
    password_link_attempt_count: Mapped[int] = mapped_column(server_default="0")

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None


class EditorSessionRow(Base):
    __tablename__ = "editor_sessions"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    editor_id: Mapped[UUID] = mapped_column(
        ForeignKey(EditorRow.id, ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime]
