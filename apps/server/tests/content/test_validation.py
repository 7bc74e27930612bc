import pytest

from tests.support.content_files import PLACEMENT_HEADER, build_card, build_deck

FIRST_CARD = "decks/mathematics/multiples.yaml: card 1 (card0)"


def test_valid_directory_has_no_errors(files):
    assert files.collect_errors() == []


def test_error_names_file_card_and_field(files):
    del files.cards[0]["back"]
    assert files.collect_errors() == [f"{FIRST_CARD}: back: Field required"]


def test_all_errors_are_reported_in_one_run(files):
    del files.cards[0]["back"]
    del files.cards[0]["visual"]
    del files.cards[5]["id"]
    files.deck["icon"] = "unicorn"
    assert len(files.collect_errors()) == 4


@pytest.mark.parametrize(
    ("field", "limit"),
    [
        ("front", 160),
        ("back", 60),
        ("explanation", 240),
        ("trueStatement", 180),
        ("falseStatement", 180),
        ("source", 120),
    ],
)
def test_text_over_its_limit_is_rejected(files, field, limit):
    files.cards[0][field] = "ş" * (limit + 1)
    files.cards[1][field] = "ğ" * limit
    [error] = files.collect_errors()
    assert error.startswith(f"{FIRST_CARD}: {field}: String should have at most {limit}")


def test_unknown_field_is_rejected(files):
    files.cards[0]["hint"] = "İpucu"
    [error] = files.collect_errors()
    assert error.startswith(f"{FIRST_CARD}: hint:")


def test_scalars_are_read_as_text(files):
    files.cards[0]["back"] = 1071
    assert files.load_first_card().back == "1071"


@pytest.mark.parametrize("card_count", [39, 121])
def test_deck_outside_the_card_count_range_is_rejected(files, card_count):
    files.deck.update(build_deck(card_count=card_count))
    [error] = files.collect_errors()
    assert error.endswith(f"cards: expected 40 to 120 cards, found {card_count}")


def test_duplicate_id_is_reported_in_both_decks(files):
    other_deck = build_deck(first_number=100)
    other_deck["cards"][0]["id"] = "card0"
    files.contents["decks/mathematics/other.yaml"] = other_deck
    other_card = "decks/mathematics/other.yaml: card 1 (card0)"
    assert files.collect_errors() == [
        f"{other_card}: id: duplicates {FIRST_CARD}",
        f"{FIRST_CARD}: id: duplicates {other_card}",
    ]


@pytest.mark.parametrize(
    ("first", "second"),
    [
        (("İstanbul’u kim fethetti?", "Fatih"), ("İSTANBUL’U KİM FETHETTİ", "II. Mehmet")),
        (
            ("Malazgirt Savaşı hangi Selçuklu sultanı döneminde yapıldı?", "Alp Arslan"),
            ("Hangi Selçuklu sultanı döneminde Malazgirt Savaşı yapılmıştır?", "Sultan Alp Arslan"),
        ),
    ],
)
def test_same_question_twice_is_rejected(files, first, second):
    files.cards[0].update(front=first[0], back=first[1])
    files.cards[1].update(front=second[0], back=second[1])
    [error] = files.collect_errors()
    assert error.endswith(f"front: duplicates {FIRST_CARD}")


@pytest.mark.parametrize(
    ("first", "second"),
    [
        (("12 ve 18’in EBOB’u kaçtır?", "6"), ("12 ve 30’un EBOB’u kaçtır?", "6")),
        (
            ("“Ali geldi.” cümlesi yükleminin türüne göre nasıl bir cümledir?", "Fiil cümlesi"),
            ("“Ali güldü.” cümlesi yükleminin türüne göre nasıl bir cümledir?", "Fiil cümlesi"),
        ),
        (
            ("Türkiye’nin en doğusunda yer alan il hangisidir?", "Iğdır"),
            ("Türkiye’nin en batısında yer alan il hangisidir?", "Çanakkale"),
        ),
    ],
)
def test_similar_fronts_of_different_questions_are_accepted(files, first, second):
    files.cards[0].update(front=first[0], back=first[1])
    files.cards[1].update(front=second[0], back=second[1])
    assert files.collect_errors() == []


@pytest.mark.parametrize(
    ("subject_id", "title"), [("citizenship", "Yasama"), ("mathematics", "Güncel Bilgiler 2026")]
)
def test_source_is_required_for_law_and_current_affairs(files, subject_id, title):
    cards = [build_card(number, source="Anayasa m. 75") for number in range(101, 140)]
    deck = {**build_deck(), "title": title, "cards": [build_card(100), *cards]}
    files.contents[f"decks/{subject_id}/sourced.yaml"] = deck
    [error] = files.collect_errors()
    assert error.endswith("card 1 (card100): source: Field required in this deck")


def test_deck_of_unknown_subject_is_rejected(files):
    files.contents["decks/music/notes.yaml"] = build_deck(first_number=100)
    assert files.collect_errors() == ["decks/music/notes.yaml: subjectId: unknown subject 'music'"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("title: a\ncards: [", "line 3"),
        ("cards:\n  - front: a\n    front: b\n", "a key is repeated"),
        ("", "valid dictionary"),
    ],
)
def test_malformed_deck_file_is_reported(files, text, expected):
    files.contents["decks/mathematics/multiples.yaml"] = text
    [error] = files.collect_errors()
    assert expected in error


def test_impossible_quote_date_is_rejected(files):
    files.contents["quotes.yaml"] = [{"date": day, "text": "Söz"} for day in ("02-29", "02-30")]
    [error] = files.collect_errors()
    assert error.startswith("quotes.yaml: entry 2 (02-30): date:")


def test_invalid_csv_cell_is_reported_with_its_column(files):
    files.contents["placements.csv"] = f"{PLACEMENT_HEADER}\n2024,1,P3,2022,MEMUR,DSİ,,NaN,1\n"
    [error] = files.collect_errors()
    assert "minScore" in error


@pytest.mark.parametrize("audio_file", ["missing.mp3", "../outside.mp3"])
def test_media_file_must_be_in_the_media_directory(files, audio_file):
    track = {"id": "rain", "title": "Yağmur", "icon": "scroll", "durationSec": 60}
    files.contents["outside.mp3"] = "audio"
    files.contents["focus-tracks.yaml"] = [{**track, "audioFile": audio_file}]
    assert f"audioFile: {audio_file!r} is not a file in" in files.collect_errors()[0]
