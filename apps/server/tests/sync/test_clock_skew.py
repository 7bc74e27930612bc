from datetime import UTC, datetime, timedelta

import pytest

from akilda.schemas import format_instant
from dev.sample_records import build_card_state, build_review_log, build_study_session
from tests.support.sync_records import BUILDER_BY_LIST

YEAR = timedelta(days=365)


def get_future_instant(offset):
    return format_instant(datetime.now(UTC) + offset)


def test_timestamp_ten_minutes_ahead_is_kept(device):
    log = build_review_log(reviewedAt=get_future_instant(timedelta(minutes=10)))
    assert device.sync_page(reviewLogs=[log])["reviewLogs"] == [log]


@pytest.mark.parametrize(
    ("list_name", "field"),
    [("reviewLogs", "reviewedAt"), ("studySessions", "startedAt"), ("userBadges", "earnedAt")],
)
def test_timestamp_a_year_ahead_becomes_the_time_of_receipt(device, list_name, field):
    record = BUILDER_BY_LIST[list_name](**{field: get_future_instant(YEAR)})
    sent_at = format_instant(datetime.now(UTC))
    [actual] = device.sync_page(**{list_name: [record]})[list_name]
    assert sent_at <= actual[field] <= format_instant(datetime.now(UTC))


def test_corrected_session_moves_to_the_day_of_receipt(device):
    started_at = get_future_instant(YEAR)
    session = build_study_session(startedAt=started_at, localDate=started_at[:10])
    [actual] = device.sync_page(studySessions=[session])["studySessions"]
    assert actual["localDate"] == actual["startedAt"][:10]


def test_corrected_logs_of_one_card_keep_their_order(device):
    logs = [
        build_review_log(reviewedAt=get_future_instant(YEAR + timedelta(minutes=minute)))
        for minute in (20, 10, 0)
    ]
    last, middle, first = device.sync_page(reviewLogs=logs)["reviewLogs"]
    assert first["reviewedAt"] < middle["reviewedAt"] < last["reviewedAt"]


def test_state_a_year_ahead_does_not_replace_the_stored_state(device):
    state = build_card_state()
    future_state = build_card_state(updatedAt=get_future_instant(YEAR), reps=2)
    device.sync_page(cardStates=[state])
    device.sync_page(cardStates=[future_state])
    assert device.download_records()["cardStates"] == [state]


def test_repeating_a_corrected_upload_changes_nothing(device):
    instant = get_future_instant(YEAR)
    uploads = {
        "reviewLogs": [build_review_log(reviewedAt=instant)],
        "studySessions": [build_study_session(startedAt=instant)],
        "userBadges": [BUILDER_BY_LIST["userBadges"](earnedAt=instant)],
    }
    assert device.post_sync(**uploads).json() == device.post_sync(**uploads).json()
