import pytest

from dev.sample_records import (
    build_card_state,
    build_mock_exam,
    build_review_log,
    build_review_logs,
    build_study_session,
    build_user_badge,
)
from tests.support.sync_records import NO_RECORDS, build_one_record_per_list

MONDAY = "2025-03-03T17:00:00.000Z"
TUESDAY = "2025-03-04T17:00:00.000Z"


def merge_uploads(device, list_name, *records):
    """Upload each record in its own request, and return the stored list."""
    for record in records:
        device.sync_page(**{list_name: [record]})
    return device.download_records()[list_name]


def test_second_device_receives_every_record_unchanged(device, second_device):
    records = build_one_record_per_list()
    device.sync_page(**records)
    assert second_device.download_records() == records


def test_repeated_request_changes_nothing(device):
    records = build_one_record_per_list()
    first_page = device.sync_page(**records)
    assert device.sync_page(**records) == first_page | NO_RECORDS


def test_key_repeated_within_a_request_is_stored_once(device):
    records = build_one_record_per_list()
    device.sync_page(**{name: items * 2 for name, items in records.items()})
    assert device.download_records() == records


def test_sync_ignores_duplicate_review_log_id(device):
    log = build_review_log(rating="easy")
    assert merge_uploads(device, "reviewLogs", log, log | {"rating": "again"}) == [log]


def test_instant_is_stored_in_utc_milliseconds(device):
    log = build_review_log(reviewedAt="2025-03-03T20:00:00.123999+03:00")
    [actual] = merge_uploads(device, "reviewLogs", log)
    assert actual["reviewedAt"] == "2025-03-03T17:00:00.123Z"


@pytest.mark.parametrize("order", [1, -1], ids=["winner last", "winner first"])
@pytest.mark.parametrize(
    ("list_name", "loser", "winner_changes"),
    [
        (
            "cardStates",
            build_card_state(updatedAt=MONDAY, reps=5),
            {"updatedAt": TUESDAY, "reps": 1},
        ),
        ("cardStates", build_card_state(reps=1), {"reps": 2}),
        ("studySessions", build_study_session(durationSec=60), {"durationSec": 61, "correct": 1}),
        ("userBadges", build_user_badge(earnedAt=TUESDAY), {"earnedAt": MONDAY}),
    ],
    ids=["later state", "higher reps", "longer session", "earlier badge"],
)
def test_winner_is_independent_of_upload_order(device, list_name, loser, winner_changes, order):
    winner = loser | winner_changes
    assert merge_uploads(device, list_name, *[loser, winner][::order]) == [winner]


@pytest.mark.parametrize(
    ("list_name", "record", "changes"),
    [
        ("cardStates", build_card_state(), {"stability": 9.5}),
        ("studySessions", build_study_session(), {"cardsSeen": 19}),
        ("mockExams", build_mock_exam(), {"isDeleted": True}),
    ],
)
def test_last_upload_wins_a_tie(device, list_name, record, changes):
    assert merge_uploads(device, list_name, record, record | changes) == [record | changes]


def test_replayed_state_wins_after_reviews_arrive_out_of_order(device, second_device):
    tuesday_state = build_card_state(updatedAt=TUESDAY)
    second_device.sync_page(
        reviewLogs=[build_review_log(reviewedAt=TUESDAY)], cardStates=[tuesday_state]
    )
    page = device.sync_page(
        reviewLogs=[build_review_log(reviewedAt=MONDAY)],
        cardStates=[build_card_state(updatedAt=MONDAY)],
    )
    replayed_state = tuesday_state | {"reps": len(page["reviewLogs"])}

    device.sync_page(cardStates=[replayed_state])

    assert second_device.sync_page()["cardStates"] == [tuesday_state | {"reps": 2}]


def test_stale_device_receives_offline_reviews_after_changing_a_setting(device, second_device):
    logs = build_review_logs(5)
    second_device.sync_page(profileChanges={"theme": "light"})
    device.sync_page(reviewLogs=logs)
    assert second_device.sync_page()["reviewLogs"] == logs


def test_changes_to_different_profile_fields_both_survive(device, second_device):
    device.sync_page(profileChanges={"examDate": "2027-07-18"})
    profile = second_device.sync_page(profileChanges={"theme": "light"})["profile"]
    assert (profile["examDate"], profile["theme"]) == ("2027-07-18", "light")


def test_every_profile_setting_is_stored(device, second_device):
    changes = {
        "level": "P94",
        "examDate": "2027-07-18",
        "reminderTime": "20:00",
        "newPerDay": 0,
        "theme": "auto",
        "widgetTheme": 6,
        "pausedDeckIds": ["multiples"],
    }
    expected = device.profile | changes
    device.sync_page(profileChanges=changes)
    assert second_device.sync_page()["profile"] == expected


def test_null_clears_a_profile_field(device):
    device.sync_page(profileChanges={"reminderTime": "20:00"})
    device.sync_page(profileChanges={"reminderTime": None})
    assert device.sync_page()["profile"]["reminderTime"] is None


def test_guest_logs_join_an_existing_account(device, second_device):
    device.sync_page(reviewLogs=build_review_logs(100), profileChanges={"examDate": "2027-07-18"})
    page = second_device.sync_page(reviewLogs=build_review_logs(3))
    assert (len(page["reviewLogs"]), page["profile"]["examDate"]) == (103, "2027-07-18")


def test_account_cannot_read_another_accounts_records(device, other_user_device):
    device.sync_page(**build_one_record_per_list())
    assert other_user_device.download_records() == NO_RECORDS


def test_equal_ids_in_two_accounts_stay_separate(device, other_user_device):
    records = build_one_record_per_list()
    changes = {
        "reviewLogs": {"rating": "again"},
        "cardStates": {"reps": 9},
        "studySessions": {"durationSec": 999},
        "userBadges": {"earnedAt": "2020-01-01T00:00:00.000Z"},
        "mockExams": {"isDeleted": True},
    }
    other_records = {name: [records[name][0] | changes[name]] for name in records}

    device.sync_page(**records)
    other_user_device.sync_page(**other_records)

    assert device.download_records() == records
    assert other_user_device.download_records() == other_records
