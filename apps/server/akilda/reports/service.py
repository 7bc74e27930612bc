from uuid import UUID

from sqlalchemy import distinct, func, select, update
from sqlalchemy.dialects.postgresql import insert

from akilda.content.editing.queries import load_record
from akilda.content.models import ContentRow
from akilda.database import Database
from akilda.errors import NotFoundError
from akilda.reports.models import CardReportRow
from akilda.reports.schemas import (
    CardReport,
    ReceivedReport,
    ReportedCard,
    ReportedCardPage,
    ReportQuery,
    ReportResolution,
)

MAX_REPORTS_PER_CARD = 50


def save_report(database: Database, report: CardReport) -> None:
    with database.begin() as session:
        if session.get(ContentRow, ("cards", report.card_id)) is None:
            raise NotFoundError(f"No card has id {report.card_id}")
        values = report.model_dump(by_alias=False)
        session.execute(insert(CardReportRow).values(values).on_conflict_do_nothing())


def list_reported_cards(database: Database, query: ReportQuery) -> ReportedCardPage:
    """List the most reported cards first."""
    has_status = CardReportRow.resolved_by.is_not(None) == query.is_resolved
    counts_query = (
        select(CardReportRow.card_id, func.count())
        .where(has_status)
        .group_by(CardReportRow.card_id)
        .order_by(func.count().desc(), func.max(CardReportRow.sequence_number).desc())
        .offset(query.offset)
        .limit(query.page_size)
    )
    reports_query = (
        select(CardReportRow)
        .where(has_status)
        .order_by(CardReportRow.sequence_number.desc())
        .limit(MAX_REPORTS_PER_CARD)
    )
    total_query = select(func.count(distinct(CardReportRow.card_id))).where(has_status)
    with database.begin() as session:
        cards = [
            ReportedCard(
                card=load_record(session, "cards", card_id),
                report_count=report_count,
                reports=[
                    ReceivedReport.model_validate(row)
                    for row in session.scalars(reports_query.filter_by(card_id=card_id))
                ],
            )
            for card_id, report_count in session.execute(counts_query).all()
        ]
        return ReportedCardPage(cards=cards, total_count=session.scalars(total_query).one())


def resolve_reports(database: Database, editor_id: UUID, resolution: ReportResolution) -> None:
    with database.begin() as session:
        session.execute(
            update(CardReportRow)
            .filter_by(card_id=resolution.card_id, resolved_by=None)
            .where(CardReportRow.sequence_number <= resolution.last_sequence_number)
            .values(resolved_by=editor_id)
        )
