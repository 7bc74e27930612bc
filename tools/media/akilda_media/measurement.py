"""Reports the loudness, peak and loop seam of the rendered files."""

import numpy as np

from akilda_media.ffmpeg import SAMPLE_RATE, decode_audio, measure_loudness
from akilda_media.music.tracks import get_focus_track_file, get_loop_duration, load_focus_track
from akilda_media.sources import MEDIA_DIRECTORY, list_source_ids


def print_loudness() -> None:
    for path in sorted(MEDIA_DIRECTORY.glob("*/*.mp[34]")):
        loudness = measure_loudness(path)
        print(
            f"{path.relative_to(MEDIA_DIRECTORY)}: {loudness.integrated_lufs} LUFS, "
            f"true peak {loudness.true_peak_db} dBFS"
        )


def print_loop_seams() -> None:
    """Compare the sample step across each decoded seam with the steps in the first second."""
    for track_id in list_source_ids("focus-tracks"):
        samples = decode_audio(MEDIA_DIRECTORY / get_focus_track_file(track_id))
        expected_frame_count = round(get_loop_duration(load_focus_track(track_id)) * SAMPLE_RATE)
        seam_step = np.abs(samples[0] - samples[-1]).max()
        largest_step = np.abs(np.diff(samples[:SAMPLE_RATE], axis=0)).max()
        print(
            f"{track_id}: length error {len(samples) - expected_frame_count} samples, "
            f"seam step {seam_step:.4f}, largest step in the first second {largest_step:.4f}"
        )
