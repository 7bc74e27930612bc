"""Corrects the records of a phone whose clock is more than a day ahead."""

from collections import Counter
from datetime import datetime, timedelta

from akilda.sync.schemas import SyncRequest

MAX_CLOCK_SKEW = timedelta(days=1)
MILLISECOND = timedelta(milliseconds=1)


def correct_clock_skew(request: SyncRequest, received_at: datetime) -> None:
    """Replace the timestamps in `request` that are too far ahead with `received_at`."""
    limit = received_at + MAX_CLOCK_SKEW

    # Logs of one card stay a millisecond apart, because their order determines its schedule.
    corrected_counts: Counter[str] = Counter()
    future_logs = [log for log in request.review_logs if log.reviewed_at > limit]
    for log in sorted(future_logs, key=lambda log: (log.reviewed_at, log.id)):
        log.reviewed_at = received_at + corrected_counts[log.card_id] * MILLISECOND
        corrected_counts[log.card_id] += 1

    # Such a state was computed from uncorrected logs, and would outrank every correct one.
    # The phone replays the corrected logs and uploads the result instead.
    request.card_states = [state for state in request.card_states if state.updated_at <= limit]

    for study_session in request.study_sessions:
        if study_session.started_at > limit:
            study_session.started_at = received_at
            study_session.local_date = received_at.date()

    for badge in request.user_badges:
        if badge.earned_at > limit:
            badge.earned_at = received_at
