"""Command line: `render KIND [ID...]` and `measure`."""

import argparse
from concurrent.futures import ProcessPoolExecutor

from akilda_media.clips.video import describe_clip, render_clip
from akilda_media.measurement import print_loop_seams, print_loudness
from akilda_media.music.tracks import (
    describe_focus_track,
    describe_song,
    render_focus_track,
    render_song,
)
from akilda_media.sources import MEDIA_DIRECTORY, list_source_ids, write_manifest

PROCESS_COUNT = 2
PIPELINES = {
    "focus-tracks": (render_focus_track, describe_focus_track),
    "songs": (render_song, describe_song),
    "clips": (render_clip, describe_clip),
}


def render_media(kind: str, selected_ids: list[str]) -> None:
    """Render `selected_ids`, or every source if it is empty, and rewrite the kind's manifest."""
    render, describe = PIPELINES[kind]
    source_ids = list_source_ids(kind)
    entries = [describe(source_id) for source_id in source_ids]
    (MEDIA_DIRECTORY / kind).mkdir(parents=True, exist_ok=True)
    with ProcessPoolExecutor(PROCESS_COUNT) as executor:
        list(executor.map(render, selected_ids or source_ids))
    write_manifest(kind, entries)


def main() -> None:
    parser = argparse.ArgumentParser(prog="akilda_media")
    commands = parser.add_subparsers(dest="command", required=True)
    render_parser = commands.add_parser("render", help="render media and write its manifest")
    render_parser.add_argument("kind", choices=PIPELINES)
    render_parser.add_argument("ids", nargs="*")
    commands.add_parser("measure", help="print loudness, peaks and loop seams")
    arguments = parser.parse_args()
    if arguments.command == "render":
        render_media(arguments.kind, arguments.ids)
    else:
        print_loudness()
        print_loop_seams()


if __name__ == "__main__":
    main()
