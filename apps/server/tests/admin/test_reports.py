from uuid import uuid4

from tests.support.admin_client import API


def post_report(client, card_id="card1", **overrides):
    report = {"id": str(uuid4()), "cardId": card_id, "cardVersion": 1, "reason": "typo"}
    return client.post("/card-reports", json=report | overrides)


def get_report_counts(admin, **query):
    cards = admin.get_json("/reports", **query)["cards"]
    return [(item["card"]["id"], item["reportCount"]) for item in cards]


def test_guest_can_report_a_card(client, import_files):
    import_files()
    assert post_report(client).status_code == 204


def test_most_reported_card_is_listed_first(admin, client):
    for card_id in ("card2", "card2", "card1"):
        post_report(client, card_id)
    assert get_report_counts(admin) == [("card2", 2), ("card1", 1)]


def test_repeated_request_stores_one_report(admin, client):
    report_id = str(uuid4())
    for _ in range(2):
        post_report(client, id=report_id).raise_for_status()
    assert get_report_counts(admin) == [("card1", 1)]


def test_report_of_an_unknown_card_is_refused(client):
    assert post_report(client, "unknown").status_code == 404


def test_reports_are_rate_limited(admin, client):
    assert [post_report(client).status_code for _ in range(31)] == [204] * 30 + [429]


def test_resolving_leaves_a_later_report_open(admin, client):
    post_report(client)
    seen_report = admin.get_json("/reports")["cards"][0]["reports"][0]
    post_report(client)
    body = {"cardId": "card1", "lastSequenceNumber": seen_report["sequenceNumber"]}
    client.post(f"{API}/reports/resolutions", json=body)
    assert get_report_counts(admin) == get_report_counts(admin, isResolved=True) == [("card1", 1)]
