import json

import pytest

from akilda.app import MAX_BODY_SIZE
from dev.sample_records import build_card_state, build_review_logs
from tests.support.sync_records import BUILDER_BY_LIST, NO_RECORDS, build_one_record_per_list


def post_raw_body(device, content):
    headers = device.headers | {"Content-Type": "application/json"}
    return device.client.post("/sync", content=content, headers=headers)


def get_error_locations(response):
    assert response.status_code == 422
    return [error["loc"] for error in response.json()["detail"]]


@pytest.mark.parametrize(
    ("list_name", "field", "value"),
    [
        ("reviewLogs", "id", "not-a-uuid"),
        ("reviewLogs", "cardId", "a\0b"),
        ("reviewLogs", "cardId", "\ud800"),
        ("reviewLogs", "cardId", "x" * 65),
        ("reviewLogs", "rating", "good"),
        ("reviewLogs", "elapsedMs", -1),
        ("reviewLogs", "elapsedMs", 2**31),
        ("reviewLogs", "reviewedAt", "2025-03-03T17:00:00"),
        ("reviewLogs", "reviewedAt", "0001-01-01T00:00:00+03:00"),
        ("reviewLogs", "reviewedAt", "9999-12-31T23:59:59-03:00"),
        ("reviewLogs", "reviewedAt", float("nan")),
        ("reviewLogs", "accountId", "0b9c1c52-6f0e-4c53-9d0a-3f6a1f0f8a11"),
        ("cardStates", "stability", float("nan")),
        ("cardStates", "stability", float("inf")),
        ("cardStates", "stability", 10**400),
        ("cardStates", "difficulty", 10.5),
        ("studySessions", "durationSec", 100_000),
        ("studySessions", "localDate", "2025-02-30"),
        ("userBadges", "badgeId", ""),
        ("mockExams", "aptitudeNet", 60.25),
        ("mockExams", "cultureNet", 45.3),
    ],
    ids=lambda value: ascii(value)[:32],
)
def test_invalid_record_is_named_and_nothing_is_stored(device, list_name, field, value):
    records = build_one_record_per_list()
    records[list_name].append(BUILDER_BY_LIST[list_name](**{field: value}))

    response = post_raw_body(device, json.dumps({"cursor": 0, **records}))

    assert get_error_locations(response) == [["body", list_name, 1, field]]
    assert device.download_records() == NO_RECORDS


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("level", None),
        ("newPerDay", 201),
        ("reminderTime", "24:00"),
        ("widgetTheme", 0),
        ("pausedDeckIds", ["deck"] * 1001),
        ("authSubject", "mehmet"),
    ],
)
def test_invalid_profile_change_is_named(device, field, value):
    response = device.post_sync(profileChanges={field: value})
    assert get_error_locations(response) == [["body", "profileChanges", field]]


@pytest.mark.parametrize("cursor", [-1, 2**63, None])
def test_invalid_cursor_is_named(device, cursor):
    assert get_error_locations(device.post_sync(cursor=cursor)) == [["body", "cursor"]]


def test_list_over_the_limit_is_named(device):
    response = device.post_sync(reviewLogs=build_review_logs(1001))
    assert get_error_locations(response) == [["body", "reviewLogs"]]


def test_values_at_the_limits_are_stored(device):
    state = build_card_state(
        due="2999-12-31T23:59:59.999Z",
        updatedAt="1970-01-01T00:00:00.000Z",
        lastReview=None,
        stability=5e-324,
        reps=2**31 - 1,
    )
    assert device.sync_page(cardStates=[state])["cardStates"] == [state]


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"[]", b"\xff", b"[" * 100_000, rb'{"cursor": 0, "\ud800": 1}'],
    ids=["empty", "truncated", "list", "not UTF-8", "deeply nested", "surrogate key"],
)
def test_malformed_body_is_a_client_error(device, content):
    assert post_raw_body(device, content).status_code in (400, 422)


@pytest.mark.parametrize("wrap", [bytes, lambda body: iter([body])], ids=["sized", "chunked"])
def test_oversized_body_is_refused_before_parsing(device, wrap):
    assert post_raw_body(device, wrap(b"x" * (MAX_BODY_SIZE + 1))).status_code == 413
