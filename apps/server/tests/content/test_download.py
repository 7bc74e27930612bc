from dataclasses import replace
from typing import get_args
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from akilda.content import service
from akilda.content.files.errors import InvalidContentError
from akilda.content.importer import import_content
from akilda.content.models import ContentRow
from akilda.content.schemas import ContentKind
from akilda.content.store import ContentState, save_content
from akilda.paths import CONTENT_DIRECTORY
from dev.api_client import download_content
from tests.support.content_files import PLACEMENT_HEADER, build_card

PLACEMENTS = f"{PLACEMENT_HEADER}\n2024,1,P3,2022,ŞOFÖR,IĞDIR VALİLİĞİ,,78.125,3\n"
MAX_FIRST_DOWNLOAD_SIZE = 1_500_000


def get_changes(client, since=0):
    """Return the non-empty lists of all pages after `since`, in order of first appearance."""
    changes = {}
    for response in download_content(client, since):
        for name, value in response.json().items():
            if isinstance(value, list) and value:
                changes.setdefault(name, []).extend(value)
    return changes


def edit_card(database, card_id, data=None, **changes):
    with database.begin() as session:
        state = ContentState.from_row(session.get_one(ContentRow, ("cards", card_id)))
        edited_state = replace(state, data=state.data | (data or {}), **changes)
        save_content(session, [edited_state], editor_id=uuid4())


@pytest.fixture
def get_updates(client, import_files):
    """Import and download the files, and return a function that downloads later changes."""
    import_files()
    version = client.get("/content").json()["version"]
    return lambda: get_changes(client, version)


def test_empty_server_returns_one_empty_page(client):
    page = client.get("/content").json()
    assert (page["version"], page["hasMore"], page["cards"]) == (0, False, [])


def test_card_is_served_with_every_field(client, import_files):
    import_files()
    assert get_changes(client)["cards"][0] == {
        **build_card(0),
        "deckId": "multiples",
        "source": None,
        "imageUrl": None,
        "visual": {"kind": "formula", "lines": ["2 · 0 = 0"], "caption": None},
        "sortIndex": 1024,
        "version": 1,
    }


def test_placement_row_is_served_with_every_field(client, files, import_files):
    files.contents["placements.csv"] = PLACEMENTS
    import_files()
    [row] = get_changes(client)["placementRows"]
    assert row == {
        "id": row["id"],
        "year": 2024,
        "round": 1,
        "level": "P3",
        "scoreYear": 2022,
        "positionTitle": "ŞOFÖR",
        "institution": "IĞDIR VALİLİĞİ",
        "province": None,
        "minScore": 78.125,
        "quota": 3,
    }


def test_imported_media_file_is_served_at_its_url(client, files, import_files):
    files.contents["media/clips/intro.mp4"] = "video bytes"
    files.contents["clips.yaml"] = [
        {"id": "intro", "title": "Giriş", "videoFile": "clips/intro.mp4", "durationSec": 20}
    ]
    import_files()
    [clip] = get_changes(client)["clips"]
    assert client.get(clip["videoUrl"]).content == b"video bytes"


def test_pages_hold_each_card_once(client, files, import_files, monkeypatch):
    monkeypatch.setattr(service, "PAGE_SIZE", 7)
    import_files()
    actual = [card["id"] for card in get_changes(client)["cards"]]
    assert actual == [card["id"] for card in files.cards]


def test_kinds_arrive_in_dependency_order(client, files, import_files, monkeypatch):
    monkeypatch.setattr(service, "PAGE_SIZE", 1)
    files.contents["placements.csv"] = PLACEMENTS
    import_files()
    assert list(get_changes(client)) == ["subjects", "decks", "cards", "placementRows"]


def test_first_page_announces_the_last_version(client, import_files, monkeypatch):
    monkeypatch.setattr(service, "PAGE_SIZE", 7)
    import_files()
    first_page, *_, last_page = (response.json() for response in download_content(client))
    assert first_page["version"] < first_page["latestVersion"] == last_page["version"]


def test_card_edited_between_pages_is_downloaded_again(client, database, import_files, monkeypatch):
    monkeypatch.setattr(service, "PAGE_SIZE", 7)
    import_files()
    version = client.get("/content").json()["version"]
    edit_card(database, "card0", {"back": "Sıfır"})
    assert get_changes(client, version)["cards"][-1]["back"] == "Sıfır"


@pytest.mark.parametrize("since", ["-1", "abc", str(2**63)])
def test_invalid_since_is_rejected(client, since):
    assert client.get("/content", params={"since": since}).status_code == 422


def test_repeated_import_changes_nothing(import_files, get_updates):
    import_files()
    assert get_updates() == {}


def test_editing_one_card_downloads_one_card(files, import_files, get_updates):
    files.cards[3]["back"] = "Altı"
    import_files()
    [(kind, [card])] = get_updates().items()
    assert (kind, card["id"], card["back"], card["version"]) == ("cards", "card3", "Altı", 2)


def test_inserting_a_card_mid_deck_downloads_one_card(files, import_files, get_updates):
    files.cards.insert(1, build_card(100))
    import_files()
    [card] = get_updates()["cards"]
    assert (card["id"], card["sortIndex"]) == ("card100", 1536)


def test_card_deleted_from_its_file_is_reported_as_removed(files, import_files, get_updates):
    del files.cards[3]
    files.cards.append(build_card(100))
    import_files()
    updates = get_updates()
    assert updates["removedRecords"] == [{"kind": "cards", "id": "card3"}]
    assert len(updates["cards"]) == 1


def test_card_returned_to_its_file_is_served_again(files, import_files, get_updates):
    files.cards[3] = build_card(100)
    import_files()
    files.cards[3] = build_card(3)
    import_files()
    assert [card["id"] for card in get_updates()["cards"]] == ["card3"]


def test_invalid_content_stores_nothing(files, import_files, get_updates):
    files.cards[0]["back"] = "Sıfır"
    del files.cards[1]["back"]
    with pytest.raises(InvalidContentError):
        import_files()
    assert get_updates() == {}


def test_import_keeps_an_editors_text(database, files, import_files, get_updates):
    edit_card(database, "card0", {"back": "Editörün yanıtı"})
    files.cards[0]["back"] = "Dosyanın yanıtı"
    import_files()
    assert [card["back"] for card in get_updates()["cards"]] == ["Editörün yanıtı"]


def test_import_keeps_an_editors_removal(database, import_files, get_updates):
    edit_card(database, "card0", is_removed=True)
    import_files()
    assert get_updates() == {"removedRecords": [{"kind": "cards", "id": "card0"}]}


def test_import_keeps_a_card_that_an_editor_created(database, import_files, get_updates):
    edit_card(database, "card0", {"id": "copy"}, id="copy")
    import_files()
    assert [card["id"] for card in get_updates()["cards"]] == ["copy"]


def test_draft_is_not_served(database, get_updates):
    edit_card(database, "card0", is_draft=True)
    assert "cards" not in get_updates()


@pytest.mark.parametrize("query", ["ığdır", "igdir", "IĞDIR"])
def test_search_text_ignores_case_and_diacritics(database, files, import_files, query):
    files.cards[7]["back"] = "Iğdır"
    import_files()
    condition = ContentRow.search_text.contains(func.fold_search_text(query))
    with database.begin() as session:
        assert session.scalars(select(ContentRow.id).where(condition)).all() == ["card7"]


def test_repository_content_downloads_within_the_size_limit(client, database, settings):
    import_content(database, CONTENT_DIRECTORY, settings.media_directory)
    responses = download_content(client)
    served_kinds = {
        kind for response in responses for kind in get_args(ContentKind) if response.json()[kind]
    }
    assert served_kinds == set(get_args(ContentKind))
    assert sum(int(item.headers["Content-Length"]) for item in responses) <= MAX_FIRST_DOWNLOAD_SIZE
