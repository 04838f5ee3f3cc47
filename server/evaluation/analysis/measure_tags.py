"""Scores skill tags on labelled turns: `python -m evaluation.analysis.measure_tags FILE`.

FILE is JSON Lines of `{"text", "skillTag", "previousClientText"}`. The last field is optional, and
an empty text is a silence.
"""

import argparse
from collections.abc import Sequence
from pathlib import Path
from typing import NamedTuple

from evaluation.analysis.datasets import INPUT_FORMS
from sitwith.core.enums import SkillTag
from sitwith.core.schemas import ApiModel
from sitwith.turn_analysis.analyzer import analyze_silence, analyze_turn


class LabelledTurn(ApiModel):
    text: str
    skill_tag: SkillTag
    previous_client_text: str | None = None


class Mismatch(NamedTuple):
    text: str
    expected_tag: SkillTag
    predicted_tag: SkillTag


def load_labelled_turns(path: Path) -> list[LabelledTurn]:
    lines = path.read_text(encoding="utf-8").splitlines()
    return [LabelledTurn.model_validate_json(line) for line in lines if line.strip()]


def find_mismatches(turns: Sequence[LabelledTurn]) -> dict[str, list[Mismatch]]:
    """Return the wrongly tagged turns by input form."""
    mismatches: dict[str, list[Mismatch]] = {name: [] for name in INPUT_FORMS}
    for turn in turns:
        for name, convert_text in INPUT_FORMS.items():
            text = convert_text(turn.text)
            analysis = (
                analyze_turn(text, turn.previous_client_text) if turn.text else analyze_silence()
            )
            if analysis.skill_tag is not turn.skill_tag:
                mismatches[name].append(Mismatch(text, turn.skill_tag, analysis.skill_tag))
    return mismatches


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("file", type=Path)
    parser.add_argument("--list-mismatches", action="store_true")
    arguments = parser.parse_args()

    turns = load_labelled_turns(arguments.file)
    if not turns:
        parser.error(f"file={arguments.file} holds no turns")
    for name, mismatches in find_mismatches(turns).items():
        correct_count = len(turns) - len(mismatches)
        print(f"{name}: {correct_count} of {len(turns)} ({correct_count / len(turns):.1%})")
        if arguments.list_mismatches:
            for text, expected_tag, predicted_tag in mismatches:
                print(f"  expected {expected_tag}, predicted {predicted_tag}: {text}")


if __name__ == "__main__":
    main()
