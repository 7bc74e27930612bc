"""Synthesises stems with FluidSynth and mixes them."""

import subprocess
from pathlib import Path
from tempfile import TemporaryDirectory

import mido
import numpy as np
import pyloudnorm

from akilda_media.ffmpeg import SAMPLE_RATE, Samples
from akilda_media.music.arrangement import Stem, convert_to_seconds
from akilda_media.music.score import Score

SOUNDFONT_PATH = Path("/usr/share/sounds/sf2/FluidR3_GM.sf2")
FLUIDSYNTH_OPTIONS = [
    *("-niq", "-r", str(SAMPLE_RATE), "-T", "raw", "-O", "float", "--chorus=0"),
    *("-o", "synth.dynamic-sample-loading=1", "-o", "synth.reverb.room-size=0.6"),
]
PERCUSSION_CHANNEL = 9
PAN_CONTROLLER = 10
REVERB_CONTROLLER = 91
NOTE_GATE = 0.93
"""Sounding fraction of a note; the gap keeps repeated syllables distinct."""
STEM_REFERENCE_LUFS = -24
PEAK_THRESHOLD = 0.5
PEAK_CEILING = 0.8


def build_midi(score: Score, stem: Stem, duration_sec: float) -> mido.MidiFile:
    channel = PERCUSSION_CHANNEL if stem.program is None else 0
    events = [
        (0.0, mido.Message("program_change", program=stem.program or 0)),
        (0.0, mido.Message("control_change", control=PAN_CONTROLLER, value=stem.pan)),
        (0.0, mido.Message("control_change", control=REVERB_CONTROLLER, value=55)),
    ]
    for note in stem.notes:
        velocity = round(score.velocity * note.accent)
        start_sec = convert_to_seconds(score, note.start)
        end_sec = convert_to_seconds(score, note.start + note.duration * NOTE_GATE)
        events.append((start_sec, mido.Message("note_on", note=note.pitch, velocity=velocity)))
        events.append((end_sec, mido.Message("note_off", note=note.pitch)))
    # FluidSynth stops at the last event, so this one preserves the reverb tail.
    events.append((duration_sec, mido.Message("note_off")))

    # At the default 120 beats per minute, 500 ticks per beat make one tick one millisecond.
    midi = mido.MidiFile(ticks_per_beat=500)
    track = midi.add_track()
    previous_tick = 0
    for time_sec, message in sorted(events, key=lambda event: event[0]):
        tick = round(time_sec * 1000)
        track.append(message.copy(channel=channel, time=tick - previous_tick))
        previous_tick = tick
    return midi


def synthesize_stem(score: Score, stem: Stem, duration_sec: float) -> Samples:
    with TemporaryDirectory() as directory:
        midi_path, pcm_path = Path(directory, "stem.mid"), Path(directory, "stem.raw")
        build_midi(score, stem, duration_sec).save(midi_path)
        subprocess.run(
            ["fluidsynth", *FLUIDSYNTH_OPTIONS, "-F", pcm_path, SOUNDFONT_PATH, midi_path],
            check=True,
        )
        return np.fromfile(pcm_path, dtype=np.float32).reshape(-1, 2)


def normalize_loudness(samples: Samples, target_lufs: float) -> Samples:
    actual_lufs = float(pyloudnorm.Meter(SAMPLE_RATE).integrated_loudness(samples))
    return samples * np.float32(10 ** ((target_lufs - actual_lufs) / 20))


def mix_stems(score: Score, stems: list[Stem], duration_sec: float) -> Samples:
    """Balance stems by measured loudness, since SoundFont presets differ widely in level."""
    mix = np.zeros((round(duration_sec * SAMPLE_RATE), 2), dtype=np.float32)
    for stem in stems:
        samples = synthesize_stem(score, stem, duration_sec)[: len(mix)]
        mix[: len(samples)] += normalize_loudness(samples, STEM_REFERENCE_LUFS + stem.gain)
    return mix


def limit_peaks(samples: Samples) -> Samples:
    """Compress amplitudes above PEAK_THRESHOLD smoothly towards PEAK_CEILING."""
    headroom = PEAK_CEILING - PEAK_THRESHOLD
    linear = np.clip(samples, -PEAK_THRESHOLD, PEAK_THRESHOLD)
    return np.asarray(linear + headroom * np.tanh((samples - linear) / headroom), dtype=np.float32)


def fade_edges(samples: Samples, fade_in_sec: float, fade_out_sec: float) -> Samples:
    times = np.arange(len(samples)) / SAMPLE_RATE
    envelope = np.minimum(1, np.minimum(times / fade_in_sec, times[::-1] / fade_out_sec))
    return np.asarray(samples * envelope[:, np.newaxis], dtype=np.float32)


def wrap_tail(samples: Samples, loop_frame_count: int) -> Samples:
    """Add the decay after the loop's end to its start, which makes the seam continuous."""
    loop = samples[:loop_frame_count].copy()
    tail = samples[loop_frame_count:]
    loop[: len(tail)] += tail
    return loop
