import pytest

from akilda_media.music.arrangement import build_lyrics
from akilda_media.music.score import Score
from akilda_media.music.tracks import describe_song
from akilda_media.sources import CONTENT_DIRECTORY, list_source_ids, read_yaml


def create_score(phrase, text, swing=0):
    """Return one instrumental bar and one sung bar, each two seconds long."""
    return Score.model_validate(
        {
            "title": "Deneme",
            "tempo": 120,
            "swing": swing,
            "soloProgram": 0,
            "parts": [],
            "sections": {"verse": {"chords": "C", "phrases": [phrase]}},
            "form": [
                {"section": "verse", "intensity": 1},
                {"section": "verse", "intensity": 1, "lyrics": [text]},
            ],
        }
    )


def test_line_starts_after_instrumental_passage():
    assert build_lyrics(create_score("C4 D4", "Samsun")) == [{"startMs": 2000, "text": "Samsun"}]


def test_leading_rest_delays_line():
    assert build_lyrics(create_score("z C3 D4", "Samsun"))[0]["startMs"] == 2250


def test_swing_delays_line_that_starts_off_beat():
    assert build_lyrics(create_score("z C3 D4", "Samsun", swing=0.2))[0]["startMs"] == 2300


def test_line_with_more_syllables_than_notes_is_rejected():
    with pytest.raises(ValueError, match="3 syllables for 2 notes"):
        build_lyrics(create_score("C4 D4", "Ankara"))


def test_incomplete_bar_is_rejected():
    with pytest.raises(ValueError, match="expected 8"):
        build_lyrics(create_score("C4 D2", "Samsun"))


def test_song_manifest_matches_scores():
    expected = [describe_song(song_id) for song_id in list_source_ids("songs")]

    assert read_yaml(CONTENT_DIRECTORY / "songs.yaml") == expected
