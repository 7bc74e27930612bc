import json

import pytest

from dev.editors import EDITOR_NAME
from tests.support.admin_client import API, get_field_errors
from tests.support.content_files import build_card

DECK = {"title": "Yeni", "subjectId": "mathematics", "icon": "scroll", "levels": ["P3"]}
QUOTE = {"date": "02-29", "text": "Bugün de bir kart."}


def search_card_ids(admin, **query):
    return [record["id"] for record in admin.get_json("/content/cards", **query)["records"]]


@pytest.fixture
def draft_card(admin):
    deck = admin.create_record("decks", DECK)
    return admin.post_card(deckId=deck["id"]).raise_for_status().json()["data"]


def test_edit_reaches_phones_with_the_next_version(admin):
    admin.update_record("cards", "card1", back="iki")
    card = admin.download_records("cards")["card1"]
    assert (card["back"], card["version"]) == ("iki", 2)


def test_edit_records_the_editor(admin):
    assert admin.update_record("cards", "card1", back="iki")["updatedBy"] == EDITOR_NAME


def test_edit_sends_a_live_event(admin, client):
    with client.websocket_connect("/events") as socket:
        socket.send_json({"token": None})
        assert socket.receive_json() == {"type": "ready"}
        admin.update_record("cards", "card1", back="iki")
        assert socket.receive_json() == {"type": "content"}


def test_saving_unchanged_data_keeps_the_version(admin):
    assert admin.update_record("cards", "card1")["version"] == 1


def test_stale_edit_is_refused_and_names_the_other_editor(admin):
    stale_record = admin.get_json("/content/cards/card1")
    admin.update_record("cards", "card1", back="iki")
    response = admin.put_record("cards", stale_record, back="üç")
    assert response.status_code == 409
    assert EDITOR_NAME in response.json()["detail"]
    assert admin.download_records("cards")["card1"]["back"] == "iki"


def test_new_card_comes_last_in_its_deck(admin):
    card_id = admin.post_card().json()["id"]
    assert search_card_ids(admin, deckId="multiples", pageSize=100)[-1] == card_id


def test_removed_card_is_hidden(admin):
    admin.change_status("cards", "card1", "remove")
    assert "card1" not in admin.download_records("cards")
    assert search_card_ids(admin, status="removed") == ["card1"]


def test_restored_card_returns(admin):
    admin.change_status("cards", "card1", "remove")
    admin.change_status("cards", "card1", "restore")
    assert "card1" in admin.download_records("cards")


def test_new_deck_and_its_cards_are_hidden(admin, draft_card):
    assert draft_card["deckId"] not in admin.download_records("decks")
    assert draft_card["id"] not in admin.download_records("cards")


def test_publishing_a_deck_sends_its_cards_to_a_current_phone(admin, client, draft_card):
    since = client.get("/content").json()["version"]
    admin.change_status("decks", draft_card["deckId"], "publish")
    page = client.get("/content", params={"since": since}).json()
    assert [card["id"] for card in page["cards"]] == [draft_card["id"]]


def test_removing_a_deck_hides_its_cards(admin):
    admin.change_status("decks", "multiples", "remove")
    assert admin.download_records("cards") == {}


def test_restoring_a_deck_leaves_a_removed_card_removed(admin, files):
    admin.change_status("cards", "card1", "remove")
    admin.change_status("decks", "multiples", "remove")
    admin.change_status("decks", "multiples", "restore")
    assert set(admin.download_records("cards")) == {card["id"] for card in files.cards} - {"card1"}


def test_subject_with_a_deck_cannot_be_removed(admin):
    assert admin.change_status("subjects", "mathematics", "remove").status_code == 422


def test_file_import_keeps_what_an_editor_changed(admin, import_files):
    admin.update_record("cards", "card1", back="iki")
    admin.change_status("cards", "card2", "remove")
    admin.post_card()
    expected = admin.download_records("cards")
    import_files()
    assert admin.download_records("cards") == expected


def test_second_quote_for_a_day_is_refused(admin):
    admin.create_record("quotes", QUOTE)
    assert "zaten var" in admin.post_record("quotes", QUOTE).json()["detail"]


def test_changing_the_day_moves_a_quote(admin):
    admin.create_record("quotes", QUOTE)
    admin.update_record("quotes", "02-29", date="03-01")
    assert list(admin.download_records("quotes")) == ["03-01"]


def test_removing_a_placement_table_keeps_the_other_tables(admin, client):
    row = {
        "year": 2025,
        "level": "P3",
        "scoreYear": 2024,
        "positionTitle": "Memur",
        "institution": "Valilik",
        "minScore": 80,
        "quota": 1,
    }
    for round_number in (1, 2):
        admin.create_record("placementRows", row | {"round": round_number})
    client.delete(f"{API}/placement-tables", params={"year": 2025, "round": 1, "level": "P3"})
    assert [table["round"] for table in admin.get_json("/placement-tables")] == [2]


@pytest.mark.parametrize("search", ["igdir", "IĞDIR", "ığdır'ın", "ovası igdir"])
def test_search_ignores_case_diacritics_and_word_order(admin, search):
    admin.update_record("cards", "card1", front="Iğdır’ın ovası nasıldır?")
    assert search_card_ids(admin, search=search) == ["card1"]


@pytest.mark.parametrize("search", ["%", "_", "\\"])
def test_search_treats_wildcards_as_text(admin, search):
    admin.update_record("cards", "card1", back="% _ \\")
    assert search_card_ids(admin, search=search) == ["card1"]


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({"front": "  "}, {"front": "Bu alan boş bırakılamaz."}),
        ({"back": "x" * 61}, {"back": "En çok 60 karakter olabilir."}),
        ({"back": "\x00"}, {"back": "Bu değer geçerli değil."}),
        ({"deckId": None}, {"deckId": "Bu alan boş bırakılamaz."}),
        (
            {"trueStatement": "Aynı", "falseStatement": "Aynı"},
            {"falseStatement": "Yanlış ifade, doğru ifadeden farklı olmalı."},
        ),
        (
            {"visual": {"kind": "formula", "lines": ["\\pi"]}},
            {"visual.lines.0": "\\pi diye bir komut yok."},
        ),
        (
            {"visual": {"kind": "map", "markers": [{"label": "A", "lat": 30, "lon": 30}]}},
            {"visual.markers.0.lat": "En az 35,5 olmalı."},
        ),
        (
            {"visual": {"kind": "illustration", "icon": "unknown", "caption": "A"}},
            {"visual.icon": "Listeden bir simge seçin."},
        ),
        (
            {"imageUrl": f"/media/{'0' * 32}.png"},
            {"imageUrl": "Dosya bulunamadı. Yeniden yükleyin."},
        ),
    ],
)
def test_invalid_field_gets_a_turkish_message(admin, overrides, expected):
    assert get_field_errors(admin.post_card(**overrides)) == expected


@pytest.mark.parametrize("deck_id", ["a\0", "\ud800", ["multiples"]])
def test_malformed_deck_id_is_a_field_error(admin, client, deck_id):
    body = json.dumps({"data": build_card(900, deckId=deck_id)})
    headers = {"Content-Type": "application/json"}
    response = client.post(f"{API}/content/cards", content=body, headers=headers)
    assert list(get_field_errors(response)) == ["deckId"]
