"""A reply whose parts are chosen but not yet worded."""

from collections.abc import Mapping
from dataclasses import dataclass, field

from sitwith.clients.reaction_kind import ReactionKind
from sitwith.simulation.case_entries import Entry
from sitwith.simulation.reply_plan import SceneEvent


@dataclass(frozen=True)
class ReplyDraft:
    reaction_kind: ReactionKind | None = None
    # The answer to a remark that came before the question. It replaces the reaction.
    lead_in: Entry | None = None
    answer: Entry | None = None
    disclosure: Entry | None = None
    scene_event: SceneEvent | None = None
    # Values for the placeholders in the reaction.
    placeholders: Mapping[str, str] = field(default_factory=dict)
