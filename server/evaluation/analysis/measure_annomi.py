"""Measures macro-F1 on AnnoMI: `python -m evaluation.analysis.measure_annomi DATA_DIRECTORY`."""

import argparse
from pathlib import Path

from sklearn.metrics import classification_report

from evaluation.analysis.datasets import INPUT_FORMS
from evaluation.analysis.folds import iterate_annomi_folds
from sitwith.turn_analysis.analyzer import analyze_turn
from sitwith.turn_analysis.skill_groups import SKILL_GROUPS


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    data_directory = parser.parse_args().data_directory

    expected_groups: list[str] = []
    predicted_groups: dict[str, list[str]] = {name: [] for name in INPUT_FORMS}
    for models, turns in iterate_annomi_folds(data_directory):
        for turn in turns:
            expected_groups.append(turn.skill_group.value)
            for name, convert_text in INPUT_FORMS.items():
                text, context = convert_text(turn.text), turn.build_context(convert_text)
                analysis = analyze_turn(text, turn.previous_client_text, context, models=models)
                predicted_groups[name].append(SKILL_GROUPS[analysis.skill_tag].value)

    for name, groups in predicted_groups.items():
        print(f"{name}\n{classification_report(expected_groups, groups, digits=3)}")


if __name__ == "__main__":
    main()
