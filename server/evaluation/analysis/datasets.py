"""Reads the model-labelled examples and the public data sets."""

import csv
import re
from collections import deque
from collections.abc import Callable
from dataclasses import dataclass
from itertools import groupby
from pathlib import Path

import yaml
from pydantic import BaseModel, ConfigDict, TypeAdapter

from sitwith.core.enums import SkillTag
from sitwith.turn_analysis.enums import Fault, SkillGroup
from sitwith.turn_analysis.schemas import TurnContext
from sitwith.turn_analysis.sentences import NO_KIND

EXAMPLES_DIRECTORY = Path(__file__).parent / "examples"
RECENT_TURN_COUNT = 6


class ExampleGroup(BaseModel):
    """One entry of an examples file: labels, and the texts that have them, one per line."""

    model_config = ConfigDict(extra="forbid")

    skill_tag: SkillTag
    kind: str = NO_KIND
    fault: Fault = Fault.NONE
    examples: str


@dataclass(frozen=True)
class Example:
    text: str
    skill_tag: SkillTag
    kind: str = NO_KIND
    fault: Fault = Fault.NONE
    # Set only for a PAIR response, whose `kind` and `fault` are unknown.
    is_pair_response: bool = False


@dataclass(frozen=True)
class AnnomiTurn:
    transcript_id: str
    text: str
    skill_group: SkillGroup
    recent_client_texts: tuple[str, ...]
    recent_user_texts: tuple[str, ...]

    @property
    def previous_client_text(self) -> str:
        return self.recent_client_texts[-1] if self.recent_client_texts else ""

    def build_context(self, convert_text: Callable[[str], str]) -> TurnContext:
        return TurnContext(
            recent_client_texts=self.recent_client_texts,
            recent_user_texts=tuple(map(convert_text, self.recent_user_texts)),
        )


@dataclass(frozen=True)
class PairStatement:
    prompt: str
    complex_reflections: tuple[str, ...]
    simple_reflections: tuple[str, ...]
    non_reflections: tuple[str, ...] = ()

    @property
    def reflections(self) -> tuple[str, ...]:
        return self.complex_reflections + self.simple_reflections


def load_examples() -> list[Example]:
    adapter = TypeAdapter(list[ExampleGroup])
    examples = [
        Example(text, group.skill_tag, group.kind, group.fault)
        for path in sorted(EXAMPLES_DIRECTORY.glob("*.yaml"))
        for group in adapter.validate_python(yaml.safe_load(path.read_text(encoding="utf-8")))
        for text in group.examples.splitlines()
    ]
    for statement in load_example_statements():
        examples.append(Example(statement.simple_reflections[0], SkillTag.PARAPHRASE))
        examples.append(Example(statement.complex_reflections[0], SkillTag.EMPATHIC_REFLECTION))
    return examples


def load_example_statements() -> list[PairStatement]:
    """Read the project's own client statements, each with reflections written for it."""
    source = (Path(__file__).parent / "statements.yaml").read_text(encoding="utf-8")
    return [
        PairStatement(prompt, tuple(complex_reflections), (simple_reflection,))
        for prompt, simple_reflection, *complex_reflections in map(
            str.splitlines, yaml.safe_load(source)
        )
    ]


def load_annomi_turns(data_directory: Path) -> list[AnnomiTurn]:
    turns = []
    rows = _read_rows(data_directory / "annomi-train.csv")
    for transcript_id, transcript_rows in groupby(rows, key=lambda row: row["transcript_id"]):
        client_texts: deque[str] = deque(maxlen=RECENT_TURN_COUNT)
        user_texts: deque[str] = deque(maxlen=RECENT_TURN_COUNT)
        for row in transcript_rows:
            text = row["utterance_text"]
            if row["interlocutor"] == "client":
                client_texts.append(text)
                continue
            group = SkillGroup(row["main_therapist_behaviour"])
            turns.append(AnnomiTurn(transcript_id, text, group, (*client_texts,), (*user_texts,)))
            user_texts.append(text)
    return turns


def load_pair_statements(data_directory: Path) -> list[PairStatement]:
    return [
        PairStatement(
            row["prompt"], _get_cells(row, "hq"), _get_cells(row, "mq"), _get_cells(row, "lq")
        )
        for row in _read_rows(data_directory / "pair-train.csv")
    ]


def remove_punctuation_and_case(text: str) -> str:
    """Return `text` as a speech recogniser without punctuation would write it."""
    return " ".join(re.sub(r"[^\w'’]", " ", text).lower().split())


# The classifiers are trained and measured on both forms of every turn.
INPUT_FORMS: dict[str, Callable[[str], str]] = {
    "As typed": str,
    "Without punctuation or case": remove_punctuation_and_case,
}


def _read_rows(path: Path) -> list[dict[str, str]]:
    with path.open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


def _get_cells(row: dict[str, str], column_prefix: str) -> tuple[str, ...]:
    cells = (cell.strip() for column, cell in row.items() if column.startswith(column_prefix))
    return tuple(filter(None, cells))
