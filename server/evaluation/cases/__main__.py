"""Validates a case, and reports what it lacks or shares with another client."""

import argparse
import statistics
import sys
from pathlib import Path

import yaml
from pydantic import ValidationError

from evaluation.cases.completeness import find_missing_material
from evaluation.cases.references import find_stale_references
from evaluation.cases.wording import find_shared_utterances, find_wording_faults, list_utterances
from sitwith.clients.case_loader import load_case, load_cases


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m evaluation.cases", description=__doc__)
    parser.add_argument("case_directory", type=Path)
    try:
        case = load_case(parser.parse_args().case_directory.resolve())
    except (yaml.YAMLError, ValidationError) as error:
        sys.exit(str(error))

    problems = [
        *find_missing_material(case),
        *find_wording_faults(case),
        *find_stale_references(case),
        *find_shared_utterances(case, load_cases().values()),
    ]
    word_counts = [len(utterance.text.split()) for utterance in list_utterances(case)]
    summary = (
        f"{case.id}: {len(word_counts)} utterances, median {statistics.median(word_counts):.0f} "
        f"words, {len(problems)} problems"
    )
    print(*problems, summary, sep="\n")
    sys.exit(bool(problems))


if __name__ == "__main__":
    main()
