"""A turn as plain data, for the packages that have no database access."""

from dataclasses import dataclass

from sitwith.core.enums import Speaker


@dataclass(frozen=True, slots=True)
class TranscriptTurn:
    speaker: Speaker
    text: str
    """Empty for a silence."""
