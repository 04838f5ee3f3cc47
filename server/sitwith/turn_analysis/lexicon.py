"""Loads the word lists in the `data` directory."""

from functools import cache
from pathlib import Path

import yaml

DATA_DIRECTORY = Path(__file__).parent / "data"


@cache
def load_lexicon(name: str) -> dict[str, tuple[str, ...]]:
    """Read `data/<name>.yaml`, which maps each key to a comma-separated list of entries."""
    source = (DATA_DIRECTORY / f"{name}.yaml").read_text(encoding="utf-8")
    # The base loader keeps words such as "no" and "on" as strings.
    entries_by_key: dict[str, str] = yaml.load(source, Loader=yaml.CBaseLoader)
    return {
        key: tuple(entry.strip() for entry in entries.split(","))
        for key, entries in entries_by_key.items()
    }
