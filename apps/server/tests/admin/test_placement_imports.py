import io
from zipfile import ZIP_DEFLATED, ZipFile

import openpyxl
import pytest
from reportlab.lib.pagesizes import A3, landscape
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.platypus import Paragraph, SimpleDocTemplate, Table

from akilda.imports import tasks
from akilda.imports.source_rows import MAX_FILE_SIZE, MAX_ROW_COUNT
from tests.support.admin_client import API, build_xlsx, save_workbook

HEADER = "Yıl;Puan türü;Kadro;Kurum;Taban puan;Kontenjan"
DRIVER = "2024;P3;Şoför;Iğdır Valiliği;78,125;3"
CLERK = "2024;P3;Memur;Kars Valiliği;80;1"
OPTIONS = {"round": 1, "scoreYear": 2022}
EXPECTED_DRIVER = ("Şoför", "Iğdır Valiliği", None, 78.125, 3)
PDF_HEADER = [
    "Kurum Kodu",
    "Kurum Adı",
    "Kadro Unvanı",
    "Kontenjan\nSayısı",
    "En Küçük\nPuan",
    "En Büyük\nPuan",
]


def build_csv(*rows):
    return "\r\n".join([HEADER, *rows])


def build_pdf(rows, *, has_grid=True):
    # Vera ships with ReportLab and has the Turkish letters.
    registerFont(TTFont("Vera", "Vera.ttf"))
    title = "KPSS-2025/2 En Küçük ve En Büyük Puanlar (Önlisans)"
    grid = [("GRID", (0, 0), (-1, -1), 0.5, "black")] if has_grid else []
    table = Table(
        [PDF_HEADER, *rows], repeatRows=1, style=[("FONT", (0, 0), (-1, -1), "Vera"), *grid]
    )
    output = io.BytesIO()
    document = SimpleDocTemplate(output, pagesize=landscape(A3))
    document.build([Paragraph(title, ParagraphStyle("title", fontName="Vera")), table])
    return output.getvalue()


def download_rows(admin):
    fields = ("positionTitle", "institution", "province", "minScore", "quota")
    rows = admin.download_records("placementRows").values()
    return {tuple(row[field] for field in fields) for row in rows}


def get_errors(job):
    assert job["status"] == "failed"
    return [(error["row"], error["column"]) for error in job["preview"]["errors"]]


@pytest.mark.parametrize("encoding", ["cp1254", "utf-8", "utf-8-sig", "utf-16"])
@pytest.mark.parametrize("text", [DRIVER, build_csv(DRIVER)], ids=["bare", "with-header"])
def test_turkish_excel_row_is_read_in_any_encoding(admin, text, encoding):
    admin.import_file(text.encode(encoding), **OPTIONS)
    assert download_rows(admin) == {EXPECTED_DRIVER}


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(f"Taban puanlar, 2024;;;\n;;;\n{HEADER}\n\n{DRIVER}\n;;;;;\n", id="title"),
        pytest.param(
            f"YIL;PUAN TÜRÜ;KADRO UNVANI;KURUM ADI;EN KÜÇÜK PUAN;KONTENJAN\n{DRIVER}",
            id="uppercase",
        ),
        pytest.param(
            "quota,min_score,institution,position_title,level,year\n"
            "3,78.125,Iğdır Valiliği,Şoför,Lisans,2024",
            id="commas",
        ),
        pytest.param(
            build_xlsx(
                ["Taban puanlar"],
                [],
                HEADER.split(";"),
                [2024, "P3", "Şoför", "Iğdır Valiliği", 78.125, 3],
            ),
            id="xlsx",
        ),
    ],
)
def test_layout_does_not_change_the_rows(admin, content):
    admin.import_file(content, **OPTIONS)
    assert download_rows(admin) == {EXPECTED_DRIVER}


def test_equal_positions_keep_the_lowest_score_and_the_total_quota(admin):
    admin.import_file(build_csv(DRIVER, "2024;P3;Şoför;Iğdır Valiliği;70,5;2"), **OPTIONS)
    assert download_rows(admin) == {("Şoför", "Iğdır Valiliği", None, 70.5, 5)}


def test_preview_changes_nothing(admin):
    assert admin.preview_file(build_csv(DRIVER), **OPTIONS)["preview"]["addedCount"] == 1
    assert download_rows(admin) == set()


def test_import_replaces_only_its_own_table(admin):
    admin.import_file(build_csv(CLERK, "2024;P94;Bekçi;Kars Valiliği;75;1"), **OPTIONS)
    admin.import_file(build_csv(DRIVER), **OPTIONS)
    assert download_rows(admin) == {EXPECTED_DRIVER, ("Bekçi", "Kars Valiliği", None, 75, 1)}


def test_repeated_import_keeps_the_content_version(admin, client):
    admin.import_file(build_csv(DRIVER, CLERK), **OPTIONS)
    expected = client.get("/content").json()["version"]
    admin.import_file(build_csv(DRIVER, CLERK), **OPTIONS)
    assert client.get("/content").json()["version"] == expected


@pytest.mark.parametrize(
    ("row", "expected_column"),
    [
        ("2024;P3;Memur;Valilik;yüksek;1", "E (Taban puan)"),
        ("2024;P3;Memur;Valilik;78125;1", "E (Taban puan)"),
        ("2024;P3;Memur;Valilik;80;1.000", "F (Kontenjan)"),
        ("2024;P10;Memur;Valilik;80;1", "B (Puan türü)"),
        ("2024;P3;;Valilik;80;1", "C (Kadro)"),
        ("2024;P3;Memur;Valilik;78;125;3", "G"),
    ],
)
def test_bad_cell_is_reported_with_row_and_column(admin, row, expected_column):
    job = admin.preview_file(build_csv(DRIVER, "", row), **OPTIONS)
    assert get_errors(job) == [("4. satır", expected_column)]


def test_file_with_an_error_cannot_be_applied(admin, client):
    job = admin.preview_file(build_csv(DRIVER, "2024;P3;Memur;Valilik;101;1"), **OPTIONS)
    assert client.post(f"{API}/imports/{job['id']}/apply").status_code == 409


def test_failure_while_applying_saves_nothing(admin, monkeypatch):
    admin.import_file(build_csv(CLERK), **OPTIONS)
    expected = download_rows(admin)
    job = admin.preview_file(build_csv(DRIVER), **OPTIONS)
    save_content = tasks.save_content

    def fail_on_removal(session, states, editor_id):
        if states[0].is_removed:
            raise OSError("disk full")
        save_content(session, states, editor_id)

    monkeypatch.setattr(tasks, "save_content", fail_on_removal)
    assert admin.apply_job(job)["status"] == "failed"
    assert download_rows(admin) == expected


def test_outdated_preview_is_not_applied(admin):
    outdated_job = admin.preview_file(build_csv(CLERK), **OPTIONS)
    admin.import_file(build_csv(DRIVER), **OPTIONS)
    assert admin.apply_job(outdated_job)["status"] == "failed"
    assert download_rows(admin) == {EXPECTED_DRIVER}


@pytest.mark.parametrize(
    ("options", "expected"), [({"scoreYear": 2022}, "“Dönem”"), ({"round": 1}, "“Sınav yılı”")]
)
def test_missing_table_value_is_asked_for(admin, options, expected):
    assert expected in admin.preview_file(build_csv(DRIVER), **options)["failureMessage"]


def test_too_many_rows_are_refused(admin):
    job = admin.preview_file(build_csv(*["2024;P3;A;B;--;1"] * (MAX_ROW_COUNT + 1)), **OPTIONS)
    assert "100.000" in job["failureMessage"]


def test_xlsx_that_expands_past_the_limit_is_refused(admin):
    file = io.BytesIO(build_xlsx(HEADER.split(";")))
    with ZipFile(file, "a", ZIP_DEFLATED) as archive:
        archive.writestr("xl/media/padding.bin", bytes(MAX_FILE_SIZE))
    assert "20 MB" in admin.preview_file(file.getvalue())["failureMessage"]


def test_xlsx_with_two_tables_is_refused(admin):
    workbook = openpyxl.Workbook()
    for sheet in (workbook.active, workbook.create_sheet("Ön lisans")):
        sheet.append(HEADER.split(";"))
    assert "“Ön lisans”" in admin.preview_file(save_workbook(workbook))["failureMessage"]


@pytest.mark.parametrize("content", [b"%PDF-1.7 broken", b"PK\x03\x04broken", bytes(range(256))])
def test_damaged_file_gets_advice(admin, content):
    assert admin.preview_file(content)["failureMessage"].endswith(("indirin.", "kaydedin."))


def test_exported_table_imports_without_a_change(admin, client):
    admin.import_file(build_csv(DRIVER, CLERK), **OPTIONS)
    key = {"year": 2024, "round": 1, "level": "P3"}
    file = client.get(f"{API}/exports/placements", params=key).content
    assert admin.preview_file(file)["preview"]["unchangedCount"] == 2


def test_pdf_cells_are_split_unwrapped_and_skipped_when_empty(admin):
    rows = [
        ["300000001", "IĞDIR\nVALİLİĞİ / IĞDIR / TAŞRA", "ŞOFÖR", "3", "78,12500", "80,00000"],
        ["300000002", "AHLAT BELEDİYESİ / MERKEZ", "MEMUR", "1", "86,17115", "86,17115"],
        ["300000003", "KARS VALİLİĞİ / KARS / MERKEZ", "MİMAR", "1", "--", "--"],
        ["300000004", "BOLU İL ÖZEL İDARESİ / BOLU /", "AVUKAT", "1", "91,5", "91,5"],
        ["300000005", "ET KURUMU / YOZGAT (KOMBİNA) / TAŞRA", "VETERİNER", "1", "85", "85"],
    ]
    admin.import_file(build_pdf(rows))
    assert download_rows(admin) == {
        ("ŞOFÖR", "IĞDIR VALİLİĞİ", "IĞDIR", 78.125, 3),
        ("MEMUR", "AHLAT BELEDİYESİ", None, 86.17115, 1),
        ("AVUKAT", "BOLU İL ÖZEL İDARESİ", "BOLU", 91.5, 1),
        ("VETERİNER", "ET KURUMU", "YOZGAT", 85, 1),
    }


def test_pdf_of_several_pages_gives_the_table_of_its_title(admin):
    rows = [
        [str(300000000 + index), f"KURUM {index} / VAN / MERKEZ", "MEMUR", "2", "80,5", "90"]
        for index in range(90)
    ]
    expected = {
        "year": 2025,
        "round": 2,
        "level": "P93",
        "scoreYear": 2024,
        "rowCount": 90,
        "quota": 180,
    }
    assert admin.import_file(build_pdf(rows))["tables"] == [expected]


def test_pdf_row_outside_a_table_is_reported(admin):
    file = build_pdf(
        [["300000001", "KURUM / VAN / MERKEZ", "MEMUR", "2", "80", "90"]], has_grid=False
    )
    assert "300000001" in admin.preview_file(file)["failureMessage"]
