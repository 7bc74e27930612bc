from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, Computed, Index, Text, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from akilda.content.schemas import ContentKind
from akilda.database import Base


class ContentRow(Base):
    """One content record of any kind. A row is never deleted, so its removal reaches phones."""

    __tablename__ = "content_records"
    __table_args__ = (Index("ix_content_records_deck_id", text("(data ->> 'deckId')")),)

    kind: Mapped[ContentKind] = mapped_column(Text, primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    # The JSON of the kind's schema. A removed row keeps it, so that it can be restored.
    data: Mapped[dict[str, Any]] = mapped_column(JSONB)
    is_draft: Mapped[bool]
    is_removed: Mapped[bool]
    # The position of the last change among all content changes.
    revision: Mapped[int] = mapped_column(BigInteger, unique=True)
    # The number of changes to this row, which also detects a stale edit.
    version: Mapped[int]
    updated_at: Mapped[datetime]
    # The editor who made the last change. The file import changes only rows where it is NULL.
    updated_by: Mapped[UUID | None]
    # A card's front and back without case or diacritics; NULL for other kinds. A search matches
    # it with `LIKE` against a query that went through the same SQL function.
    search_text: Mapped[str | None] = mapped_column(
        Computed(
            "fold_search_text((data ->> 'front') || ' ' || (data ->> 'back'))", persisted=True
        ),
        deferred=True,
    )
