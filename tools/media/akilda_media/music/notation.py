"""Parsers for the melody, chord and pattern notation of scores. Times are in eighth notes."""

import re
from dataclasses import dataclass

MIDDLE_C = 60
PITCH_CLASSES = {"C": 0, "D": 2, "E": 4, "F": 5, "G": 7, "A": 9, "B": 11}
ACCIDENTALS = {"": 0, "#": 1, "b": -1}
OCTAVE_MARKS = {"": 0, ",": -12, "'": 12}
CHORD_INTERVALS = {
    "": (0, 4, 7),
    "m": (0, 3, 7),
    "7": (0, 4, 7, 10),
    "m7": (0, 3, 7, 10),
    "maj7": (0, 4, 7, 11),
    "add9": (0, 4, 7, 14),
    "sus4": (0, 5, 7),
}


@dataclass(frozen=True)
class Note:
    start: float
    duration: float
    pitch: int
    accent: float = 1.0


@dataclass(frozen=True)
class Chord:
    root: int
    intervals: tuple[int, ...]


@dataclass(frozen=True)
class Onset:
    start: float
    duration: float
    symbol: str


def parse_phrase(phrase: str, bar_length: int, start: float) -> list[Note]:
    """Parse bars such as `C D E2 z4 | c8`: lowercase is an octave higher and `z` is a rest."""
    notes = []
    for bar_index, bar in enumerate(phrase.split("|")):
        offset = 0.0
        for token in bar.split():
            match = re.fullmatch(r"([A-Ga-gz])([#b]?)([,']?)([\d.]*)", token)
            if match is None:
                raise ValueError(f"invalid note {token!r} in phrase {phrase!r}")
            letter, accidental, octave_mark, length = match.groups()
            duration = float(length or 1)
            if letter != "z":
                pitch = MIDDLE_C + PITCH_CLASSES[letter.upper()] + ACCIDENTALS[accidental]
                pitch += OCTAVE_MARKS[octave_mark] + (12 if letter.islower() else 0)
                note_start = start + bar_index * bar_length + offset
                notes.append(Note(note_start, duration, pitch, get_accent(offset)))
            offset += duration
        if offset != bar_length:
            raise ValueError(f"bar {bar!r} lasts {offset} eighth notes, expected {bar_length}")
    return notes


def get_accent(bar_offset: float) -> float:
    if bar_offset == 0:
        return 1.0
    return 0.94 if bar_offset % 2 == 0 else 0.87


def parse_chord(symbol: str) -> Chord:
    match = re.fullmatch(r"([A-G])([#b]?)(.*)", symbol)
    if match is None or match[3] not in CHORD_INTERVALS:
        raise ValueError(f"invalid chord symbol {symbol!r}")
    return Chord(PITCH_CLASSES[match[1]] + ACCIDENTALS[match[2]], CHORD_INTERVALS[match[3]])


def parse_pattern(pattern: str, bar_length: int) -> list[Onset]:
    """Spread the symbols evenly over one bar: `.` is a rest and `-` holds the previous symbol."""
    step = bar_length / len(pattern)
    return [
        Onset(match.start() * step, len(match[0]) * step, match[0][0])
        for match in re.finditer(r"[^.-]-*", pattern)
    ]


def resolve_pitches(symbol: str, chord: Chord, lowest_pitch: int) -> list[int]:
    """Map a pattern symbol to pitches at or above `lowest_pitch`.

    `c` is the chord in close position and a digit is one of its tones, counted upwards.
    `R`, `T`, `F` and `O` are the root and the third, fifth and octave above it.
    """
    tones = sorted(lowest_pitch + (chord.root + i - lowest_pitch) % 12 for i in chord.intervals)
    if symbol == "c":
        return tones
    if symbol.isdigit():
        octave, index = divmod(int(symbol) - 1, len(tones))
        return [tones[index] + 12 * octave]
    root = lowest_pitch + (chord.root - lowest_pitch) % 12
    return [root + {"R": 0, "T": chord.intervals[1], "F": 7, "O": 12}[symbol]]
