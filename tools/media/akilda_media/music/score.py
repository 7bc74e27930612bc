"""Schemas of the song and focus track sources."""

from akilda_media.sources import SourceModel


class Section(SourceModel):
    chords: str
    """One entry per bar; a comma divides a bar between chords."""
    phrases: list[str]
    """The melody, one phrase per lyric line."""


class Passage(SourceModel):
    """One performance of a section. Without lyrics, the solo instrument plays its melody."""

    section: str
    intensity: int
    lyrics: list[str] = []


class Part(SourceModel):
    program: int
    """Zero-based General MIDI program number."""
    pattern: str
    """Space-separated bars, repeated through each passage."""
    lowest_pitch: int
    gain: float
    """Loudness in LU relative to the melody."""
    pan: int = 64
    min_intensity: int = 1


class Drum(SourceModel):
    pitch: int
    pattern: str
    """`X` is an accented stroke and `x` a soft one."""
    min_intensity: int = 1


class Score(SourceModel):
    title: str
    tempo: float
    """Quarter notes per minute."""
    bar_length: int = 8
    """Eighth notes per bar."""
    swing: float = 0
    """Delay of off-beat eighth notes, as a fraction of an eighth note."""
    velocity: int = 92
    solo_program: int
    parts: list[Part]
    drums: list[Drum] = []
    drum_gain: float = -8
    sections: dict[str, Section]
    form: list[Passage]


class Song(Score):
    subject_id: str
    lead_program: int
    final_chord: str


class FocusTrack(Score):
    icon: str
