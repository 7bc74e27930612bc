"""Audio encoding, decoding and measurement through ffmpeg."""

import re
import subprocess
from dataclasses import dataclass
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

SAMPLE_RATE = 44100
COMMAND = ["ffmpeg", "-y", "-v", "error"]
PCM_FORMAT = ["-f", "f32le", "-ar", str(SAMPLE_RATE), "-ac", "2"]

Samples = NDArray[np.float32]
"""Stereo PCM with shape (frame_count, 2)."""


@dataclass(frozen=True)
class Loudness:
    integrated_lufs: float
    true_peak_db: float


def encode_mp3(samples: Samples, output_path: Path) -> None:
    """Encode at a constant bitrate, which keeps seeking to a lyric line exact."""
    codec = ["-c:a", "libmp3lame", "-b:a", "80k"]
    subprocess.run(
        [*COMMAND, *PCM_FORMAT, "-i", "-", *codec, output_path], input=samples.tobytes(), check=True
    )


def decode_audio(path: Path) -> Samples:
    pcm = subprocess.check_output([*COMMAND, "-i", path, *PCM_FORMAT, "-"])
    return np.frombuffer(pcm, dtype=np.float32).reshape(-1, 2)


def measure_loudness(path: Path) -> Loudness:
    meter = ["-vn", "-af", "ebur128=peak=true:framelog=verbose", "-f", "null", "-"]
    log = subprocess.run(
        ["ffmpeg", "-i", path, *meter], capture_output=True, text=True, check=True
    ).stderr
    return Loudness(
        integrated_lufs=float(re.findall(r"I:\s+(\S+) LUFS", log)[-1]),
        true_peak_db=float(re.findall(r"Peak:\s+(\S+) dBFS", log)[-1]),
    )
