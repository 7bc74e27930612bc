from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Text, func
from sqlalchemy.orm import Mapped, mapped_column

from akilda.database import Base
from akilda.editors.models import EditorRow
from akilda.reports.schemas import ReportReason


class CardReportRow(Base):
    """Holds no account, device or address of the candidate."""

    __tablename__ = "card_reports"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    card_id: Mapped[str] = mapped_column(index=True)
    card_version: Mapped[int]
    reason: Mapped[ReportReason] = mapped_column(Text)
    comment: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    resolved_by: Mapped[UUID | None] = mapped_column(ForeignKey(EditorRow.id))
