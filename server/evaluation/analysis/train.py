"""Retrains turn analysis: `python -m evaluation.analysis.train [--data-directory DIRECTORY]`."""

import argparse
from pathlib import Path

from evaluation.analysis.datasets import (
    load_annomi_turns,
    load_examples,
    load_pair_statements,
)
from evaluation.analysis.trainer import Trainer
from sitwith.turn_analysis.trained_models import COEFFICIENTS_DIRECTORY, save_analysis_models


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument(
        "--data-directory",
        type=Path,
        help="holds annomi-train.csv and pair-train.csv; omit it to use no public data",
    )
    parser.add_argument("--output-directory", type=Path, default=COEFFICIENTS_DIRECTORY)
    arguments = parser.parse_args()

    data_directory = arguments.data_directory
    annomi_turns = load_annomi_turns(data_directory) if data_directory else []
    pair_statements = load_pair_statements(data_directory) if data_directory else []
    examples = load_examples()
    models = Trainer(examples, pair_statements).train_models(annomi_turns)
    save_analysis_models(models, arguments.output_directory)
    print(
        f"Trained on {len(examples)} examples, {len(annomi_turns)} AnnoMI turns and "
        f"{len(pair_statements)} PAIR statements. Wrote {arguments.output_directory}."
    )


if __name__ == "__main__":
    main()
