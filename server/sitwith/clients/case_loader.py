"""Reads case directories."""

from collections import Counter
from collections.abc import Hashable, Mapping
from functools import cache
from pathlib import Path

import yaml

from sitwith.clients.case_schema import Case
from sitwith.core.memory import pause_garbage_collection

CASES_DIRECTORY = Path(__file__).parent / "cases"


class _CaseFileLoader(yaml.CBaseLoader):
    """Keeps every scalar a string, so that "No" is speech, and rejects duplicate keys."""

    def construct_mapping(
        self, node: yaml.MappingNode, deep: bool = False
    ) -> dict[Hashable, object]:
        key_counts = Counter(str(key_node.value) for key_node, _ in node.value)
        if duplicate_keys := [key for key, count in key_counts.items() if count > 1]:
            raise yaml.MarkedYAMLError(problem=f"{duplicate_keys=}", problem_mark=node.start_mark)
        return super().construct_mapping(node, deep)


@cache
@pause_garbage_collection()
def load_cases() -> Mapping[str, Case]:
    """Return every case by id, in catalogue order."""
    cases = [load_case(path.parent) for path in CASES_DIRECTORY.glob("*/profile.yaml")]
    return {case.id: case for case in sorted(cases, key=lambda case: case.profile.sort_order)}


@cache
def load_case(case_directory: Path) -> Case:
    """Read `<part>.yaml` for each part of a case, and `themes/<order>-<theme id>.yaml`."""
    parts = {path.stem: _read_yaml(path) for path in case_directory.glob("*.yaml")}
    themes = {
        path.stem.partition("-")[2]: _read_yaml(path)
        for path in sorted(case_directory.glob("themes/*.yaml"))
    }
    return Case.model_validate(
        {"id": case_directory.name, "directory": case_directory, "themes": themes, **parts}
    )


def _read_yaml(path: Path) -> object:
    with path.open(encoding="utf-8") as file:
        return yaml.load(file, Loader=_CaseFileLoader)
