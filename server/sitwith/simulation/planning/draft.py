"""A reply whose parts are chosen but not yet worded."""

from collections.abc import Mapping
from dataclasses import dataclass, field

from sitwith.clients.reaction_kind import ReactionKind
from sitwith.clients.utterance_schema import Utterance
from sitwith.simulation.case_entries import Entry
from sitwith.simulation.reply_plan import SceneEvent


@dataclass(frozen=True)
class ReplyDraft:
    reaction_kind: ReactionKind | None = None
    # Words written for this moment, such as a confirmation. They replace those of `reaction_kind`.
    lead_in: Utterance | None = None
    answer: Entry | None = None
    # The kind of sentence that leads into a disclosure which the turn did not ask for.
    transition_kind: ReactionKind | None = None
    disclosure: Entry | None = None
    scene_event: SceneEvent | None = None
    # Values for the placeholders in the reaction.
    placeholders: Mapping[str, str] = field(default_factory=dict)
