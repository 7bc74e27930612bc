from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import JSON, BigInteger, ForeignKey, Text, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from akilda.database import Base
from akilda.imports.schemas import ImportStatus


class ImportJobRow(Base):
    __tablename__ = "import_jobs"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    file_name: Mapped[str]
    # In the database, so that a worker on any host can read it.
    file: Mapped[bytes] = mapped_column(deferred=True)
    options: Mapped[dict[str, Any]] = mapped_column(JSONB)
    status: Mapped[ImportStatus] = mapped_column(Text, default="reading")
    progress: Mapped[float] = mapped_column(default=0)
    failure_message: Mapped[str | None]
    preview: Mapped[dict[str, Any] | None] = mapped_column(JSONB)
    # The content revision that the preview describes.
    content_revision: Mapped[int] = mapped_column(BigInteger, default=0)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # Every progress report renews it, so an old value means that no worker runs the job.
    updated_at: Mapped[datetime] = mapped_column(server_default=func.now(), onupdate=func.now())


class ImportBatchRow(Base):
    """Changes that the preview found and that applying the job saves."""

    __tablename__ = "import_batches"

    id: Mapped[int] = mapped_column(primary_key=True)
    job_id: Mapped[UUID] = mapped_column(
        ForeignKey(ImportJobRow.id, ondelete="CASCADE"), index=True
    )
    # The fields of each `ContentState`.
    states: Mapped[list[dict[str, Any]]] = mapped_column(JSON)
