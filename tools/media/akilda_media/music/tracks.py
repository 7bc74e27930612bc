"""Renders songs and focus tracks and describes them for their manifests."""

from akilda_media.ffmpeg import SAMPLE_RATE, encode_mp3
from akilda_media.music.arrangement import (
    arrange_instrumental,
    arrange_song,
    build_lyrics,
    convert_to_seconds,
    get_end_position,
)
from akilda_media.music.score import FocusTrack, Song
from akilda_media.music.synthesis import (
    fade_edges,
    limit_peaks,
    mix_stems,
    normalize_loudness,
    wrap_tail,
)
from akilda_media.sources import MEDIA_DIRECTORY, read_source

SONG_LUFS = -16
FOCUS_TRACK_LUFS = -20
SONG_TAIL_SEC = 1.5
LOOP_TAIL_SEC = 8
DECLICK_SEC = 0.008
"""MP3 distorts the first and last samples of a file, so both edges start from zero."""


def load_song(song_id: str) -> Song:
    return Song.model_validate(read_source("songs", song_id))


def load_focus_track(track_id: str) -> FocusTrack:
    return FocusTrack.model_validate(read_source("focus-tracks", track_id))


def get_song_file(song_id: str) -> str:
    return f"songs/{song_id}.mp3"


def get_focus_track_file(track_id: str) -> str:
    return f"focus-tracks/{track_id}.mp3"


def get_song_duration(song: Song) -> int:
    return round(convert_to_seconds(song, get_end_position(song) + song.bar_length) + SONG_TAIL_SEC)


def get_loop_duration(track: FocusTrack) -> float:
    return convert_to_seconds(track, get_end_position(track))


def render_song(song_id: str) -> None:
    song = load_song(song_id)
    mix = mix_stems(song, arrange_song(song), get_song_duration(song))
    mix = fade_edges(mix, DECLICK_SEC, SONG_TAIL_SEC)
    master = limit_peaks(normalize_loudness(mix, SONG_LUFS))
    encode_mp3(master, MEDIA_DIRECTORY / get_song_file(song_id))


def render_focus_track(track_id: str) -> None:
    track = load_focus_track(track_id)
    duration_sec = get_loop_duration(track)
    mix = mix_stems(track, arrange_instrumental(track), duration_sec + LOOP_TAIL_SEC)
    loop = wrap_tail(mix, round(duration_sec * SAMPLE_RATE))
    loop = fade_edges(loop, DECLICK_SEC, DECLICK_SEC)
    master = limit_peaks(normalize_loudness(loop, FOCUS_TRACK_LUFS))
    encode_mp3(master, MEDIA_DIRECTORY / get_focus_track_file(track_id))


def describe_song(song_id: str) -> dict[str, object]:
    song = load_song(song_id)
    return {
        "id": song_id,
        "subjectId": song.subject_id,
        "title": song.title,
        "audioFile": get_song_file(song_id),
        "durationSec": get_song_duration(song),
        "lyrics": build_lyrics(song),
    }


def describe_focus_track(track_id: str) -> dict[str, object]:
    track = load_focus_track(track_id)
    return {
        "id": track_id,
        "title": track.title,
        "icon": track.icon,
        "audioFile": get_focus_track_file(track_id),
        "durationSec": round(get_loop_duration(track)),
    }
