"""Expands a score into notes per instrument and timed lyric lines."""

from collections.abc import Iterator
from dataclasses import dataclass

from akilda_media.music.notation import (
    Chord,
    Note,
    get_accent,
    parse_chord,
    parse_pattern,
    parse_phrase,
    resolve_pitches,
)
from akilda_media.music.score import Part, Passage, Score, Song
from akilda_media.music.syllables import split_syllables

SOLO_GAIN = -1.5
SOFT_STROKE_ACCENT = 0.62
STRUM_DELAY = 0.03


@dataclass(frozen=True)
class Stem:
    program: int | None
    """None selects the percussion channel."""
    gain: float
    notes: list[Note]
    pan: int = 64


@dataclass(frozen=True)
class Phrase:
    notes: list[Note]
    text: str | None


@dataclass(frozen=True)
class Bar:
    start: float
    index_in_passage: int
    intensity: int
    chords: list[Chord]


def convert_to_seconds(score: Score, position: float) -> float:
    """Convert a position in eighth notes to seconds, applying swing within each quarter note."""
    offset = position % 2
    return (position + score.swing * min(offset, 2 - offset)) * 30 / score.tempo


def list_bars(score: Score) -> list[Bar]:
    bars: list[Bar] = []
    for passage in score.form:
        for index, symbols in enumerate(score.sections[passage.section].chords.split()):
            chords = [parse_chord(symbol) for symbol in symbols.split(",")]
            bars.append(Bar(len(bars) * score.bar_length, index, passage.intensity, chords))
    return bars


def get_end_position(score: Score) -> int:
    return len(list_bars(score)) * score.bar_length


def list_phrases(score: Score) -> Iterator[Phrase]:
    position = 0
    for passage in score.form:
        validate_passage(score, passage)
        for index, phrase in enumerate(score.sections[passage.section].phrases):
            text = passage.lyrics[index] if passage.lyrics else None
            yield Phrase(parse_phrase(phrase, score.bar_length, position), text)
            position += len(phrase.split("|")) * score.bar_length


def validate_passage(score: Score, passage: Passage) -> None:
    section = score.sections[passage.section]
    bar_count = sum(len(phrase.split("|")) for phrase in section.phrases)
    if bar_count != len(section.chords.split()):
        raise ValueError(f"section {passage.section!r} needs chords for {bar_count} bars")
    if not passage.lyrics:
        return
    for phrase, text in zip(section.phrases, passage.lyrics, strict=True):
        syllables = split_syllables(text)
        note_count = len(parse_phrase(phrase, score.bar_length, 0))
        if len(syllables) != note_count:
            raise ValueError(
                f"line {'-'.join(syllables)!r} has {len(syllables)} syllables "
                f"for {note_count} notes"
            )


def build_lyrics(score: Score) -> list[dict[str, int | str]]:
    """Return the lyric lines, each starting at the first note of its phrase."""
    return [
        {
            "startMs": round(1000 * convert_to_seconds(score, phrase.notes[0].start)),
            "text": phrase.text,
        }
        for phrase in list_phrases(score)
        if phrase.text
    ]


def arrange_part(score: Score, part: Part) -> Stem:
    patterns = part.pattern.split()
    notes = []
    for bar in list_bars(score):
        if bar.intensity < part.min_intensity:
            continue
        chord_length = score.bar_length / len(bar.chords)
        pattern = patterns[bar.index_in_passage % len(patterns)]
        for onset in parse_pattern(pattern, score.bar_length):
            accent = get_accent(onset.start) * (0.72 + 0.06 * bar.intensity)
            for chord_index, chord in enumerate(bar.chords):
                # A note that is held across a chord change restarts on the new chord.
                start = max(onset.start, chord_index * chord_length)
                end = min(onset.start + onset.duration, (chord_index + 1) * chord_length)
                if end <= start:
                    continue
                pitches = resolve_pitches(onset.symbol, chord, part.lowest_pitch)
                for index, pitch in enumerate(pitches):
                    delay = index * STRUM_DELAY
                    notes.append(
                        Note(bar.start + start + delay, end - start - delay, pitch, accent)
                    )
    return Stem(part.program, part.gain, notes, part.pan)


def arrange_drums(score: Score) -> Stem:
    notes = []
    for bar in list_bars(score):
        for drum in score.drums:
            if bar.intensity < drum.min_intensity:
                continue
            patterns = drum.pattern.split()
            pattern = patterns[bar.index_in_passage % len(patterns)]
            for onset in parse_pattern(pattern, score.bar_length):
                accent = 1.0 if onset.symbol == "X" else SOFT_STROKE_ACCENT
                notes.append(Note(bar.start + onset.start, onset.duration, drum.pitch, accent))
    return Stem(None, score.drum_gain, notes)


def arrange_instrumental(score: Score) -> list[Stem]:
    """Return the stems of everything except the sung melody."""
    solo_notes = [
        note for phrase in list_phrases(score) if not phrase.text for note in phrase.notes
    ]
    stems = [
        Stem(score.solo_program, SOLO_GAIN, solo_notes),
        *(arrange_part(score, part) for part in score.parts),
        arrange_drums(score),
    ]
    return [stem for stem in stems if stem.notes]


def arrange_song(song: Song) -> list[Stem]:
    """Add the lead, with one note per syllable, and the final chord to the instrumental."""
    lead_notes = [note for phrase in list_phrases(song) if phrase.text for note in phrase.notes]
    stems = [Stem(song.lead_program, 0, lead_notes), *arrange_instrumental(song)]
    chord = parse_chord(song.final_chord)
    for part in song.parts:
        symbol = "R" if part.pattern.startswith("R") else "c"
        notes = [
            Note(get_end_position(song), song.bar_length, pitch, 0.85)
            for pitch in resolve_pitches(symbol, chord, part.lowest_pitch)
        ]
        stems.append(Stem(part.program, part.gain - 2, notes, part.pan))
    return stems
