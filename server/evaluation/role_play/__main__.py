"""Plays sessions turn by turn without sight of the case files, labels the replies and reports."""

import argparse
import sys
from pathlib import Path

from evaluation.role_play.commands import (
    format_transcript,
    label_replies,
    play_turn,
    start_role_play,
)
from evaluation.role_play.records import PlayStyle, load_role_plays
from evaluation.role_play.report import format_report
from sitwith.core.enums import FocusSkill


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m evaluation.role_play", description=__doc__)
    parser.add_argument("directory", type=Path, help="where the sessions are stored")
    commands = parser.add_subparsers(dest="command", required=True)
    start = commands.add_parser("start", help="start a session and print the brief")
    start.add_argument("name")
    start.add_argument("client_id")
    start.add_argument("style", type=PlayStyle, choices=list(PlayStyle))
    start.add_argument("--focus", type=FocusSkill, choices=list(FocusSkill))
    commands.add_parser("say", help="read lines of '<session>: <text>', with '...' for a silence")
    commands.add_parser("label", help="read lines of '<session> <turn or range> <label> [note]'")
    commands.add_parser("show", help="print the transcripts, without their labels")
    commands.add_parser("report", help="print fit, repeats and ruptures per style")
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    directory = arguments.directory
    match arguments.command:
        case "start":
            print(
                start_role_play(
                    directory, arguments.name, arguments.client_id, arguments.style, arguments.focus
                )
            )
        case "say" | "label":
            process_line = play_turn if arguments.command == "say" else label_replies
            for line in filter(str.strip, sys.stdin):
                print(process_line(directory, line))
        case "show":
            print("\n\n".join(map(format_transcript, load_role_plays(directory))))
        case "report":
            print(format_report(load_role_plays(directory)))


if __name__ == "__main__":
    main()
