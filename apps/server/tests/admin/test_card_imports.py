import io
from datetime import date

import openpyxl
import pytest

from tests.support.admin_client import API, build_xlsx, save_workbook

HEADER = ["Soru", "Cevap", "Açıklama", "Doğru ifade", "Yanlış ifade"]
ROW = ["Başkent neresidir?", "Ankara", "1923’ten beri.", "Ankara’dır.", "İzmir’dir."]
OPTIONS = {"kind": "cards", "deckId": "multiples"}


def build_csv(*rows):
    return "\r\n".join(";".join(row) for row in rows).encode("cp1254")


def find_cards(admin, front):
    return [card for card in admin.download_records("cards").values() if card["front"] == front]


def export_deck(client):
    return openpyxl.load_workbook(io.BytesIO(client.get(f"{API}/exports/cards/multiples").content))


def test_new_card_is_added_with_its_text_intact(admin):
    admin.import_file(build_csv(HEADER, ROW), **OPTIONS)
    assert [card["explanation"] for card in find_cards(admin, ROW[0])] == ["1923’ten beri."]


def test_repeated_import_adds_no_duplicate(admin):
    for _ in range(2):
        admin.import_file(build_csv(HEADER, ROW), **OPTIONS)
    assert len(find_cards(admin, ROW[0])) == 1


def test_card_imported_into_a_draft_deck_is_hidden(admin):
    admin.change_status("decks", "multiples", "unpublish")
    admin.import_file(build_csv(HEADER, ROW), **OPTIONS)
    assert find_cards(admin, ROW[0]) == []


def test_edited_export_changes_only_the_edited_text(admin, client):
    expected = admin.download_records("cards")
    expected["card0"] |= {"front": "Sıfırın iki katı kaçtır?", "version": 2}
    workbook = export_deck(client)
    workbook.active["A2"] = "Sıfırın iki katı kaçtır?"
    admin.import_file(save_workbook(workbook), **OPTIONS)
    assert admin.download_records("cards") == expected


@pytest.mark.parametrize("text", ["=1+1", "+90", "-5", "@A1", "3/4", "#N/A"])
def test_exported_cell_is_text(admin, client, text):
    admin.update_record("cards", "card0", back=text)
    cell = export_deck(client).active["B2"]
    assert (cell.value, cell.data_type, cell.number_format) == (text, "s", "@")


def test_filled_template_is_imported(admin, client):
    workbook = openpyxl.load_workbook(io.BytesIO(client.get(f"{API}/templates/cards").content))
    workbook.active.append(ROW)
    assert admin.import_file(save_workbook(workbook), **OPTIONS)["addedCount"] == 1


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        pytest.param(build_csv(HEADER, ROW, ROW), ("3. satır", "A (Soru)"), id="duplicate"),
        pytest.param(
            build_csv([*HEADER, "Kart kodu"], [*ROW, "unknown"]),
            ("2. satır", "F (Kart kodu)"),
            id="unknown-id",
        ),
        pytest.param(
            build_xlsx(HEADER, [ROW[0], date(2026, 4, 3), *ROW[2:]]),
            ("2. satır", "B (Cevap)"),
            id="date",
        ),
    ],
)
def test_ambiguous_row_is_reported_with_row_and_column(admin, content, expected):
    errors = admin.preview_file(content, **OPTIONS)["preview"]["errors"]
    assert [(error["row"], error["column"]) for error in errors] == [expected]


def test_missing_column_is_named(admin):
    job = admin.preview_file(build_csv(HEADER[:4], ROW[:4]), **OPTIONS)
    assert job["failureMessage"] == "Başlık satırında şu sütunlar eksik: Yanlış ifade."


def test_edit_after_the_preview_is_not_overwritten(admin, client):
    workbook = export_deck(client)
    workbook.active["B2"] = "sıfır"
    job = admin.preview_file(save_workbook(workbook), **OPTIONS)
    admin.update_record("cards", "card0", back="hiç")
    admin.apply_job(job)
    assert admin.download_records("cards")["card0"]["back"] == "hiç"


def test_file_name_is_stored_without_nul(admin, client):
    disposition = b'Content-Disposition: form-data; name="file"; filename="a\0.csv"'
    response = client.post(
        f"{API}/imports",
        params=OPTIONS,
        content=b"--b\r\n" + disposition + b"\r\n\r\ntext\r\n--b--\r\n",
        headers={"Content-Type": "multipart/form-data; boundary=b"},
    )
    assert response.json()["fileName"] == "a.csv"
