"""What every planning rule needs to know about the current turn."""

import re
from dataclasses import dataclass
from functools import cached_property

from sitwith.clients.case_schema import Case
from sitwith.clients.utterance_schema import Disclosure, DisclosureLevel, Utterance
from sitwith.core.enums import FocusSkill, SkillErrorCode
from sitwith.simulation.case_entries import Entry, EntryKind
from sitwith.simulation.case_index import CaseIndex, build_case_index
from sitwith.simulation.client_state import ClientState, RiskState
from sitwith.turn_analysis.intents.taxonomy import Intent, IntentGroup, load_intents
from sitwith.turn_analysis.schemas import TurnAnalysis

MINIMUM_RECALL_OVERLAP = 0.55
OPENING_TURN_COUNT = 5
EARLIEST_CLOSING_TURN = 9
INTRODUCTION_PATTERN = "i['’]?m|i am|name is|name['’]?s|call me"


@dataclass(frozen=True)
class PlanningContext:
    case: Case
    # The states before and after the user's turn.
    previous_state: ClientState
    state: ClientState
    analysis: TurnAnalysis

    @cached_property
    def index(self) -> CaseIndex:
        return build_case_index(self.case)

    @cached_property
    def text(self) -> str:
        """The turn, less the user's own name, which may also be that of someone in the case."""
        text = " ".join(sentence.text for sentence in self.analysis.sentences)
        names = "|".join(map(re.escape, self.case.people))
        return re.sub(rf"\b(?:{INTRODUCTION_PATTERN}) (?:{names})\b", "", text, flags=re.IGNORECASE)

    @cached_property
    def spoken_ids(self) -> frozenset[str]:
        """What cannot be said again. The client's first words expire if they were passed over."""
        first_disclosure = next(iter(self.case.themes.values())).disclosures[0]
        starts_midway = self.state.focus_skill not in (None, FocusSkill.OPENING)
        expired_ids = [first_disclosure.id] if starts_midway or not self.is_opening else []
        return frozenset((*self.state.spoken_utterance_ids, *expired_ids))

    @property
    def is_opening(self) -> bool:
        return self.state.client_turn_count < OPENING_TURN_COUNT

    @cached_property
    def recent_entries(self) -> list[Entry]:
        """The answers and disclosures last spoken, newest first."""
        entries = map(self.index.entries_by_id.get, reversed(self.state.recent_content_ids))
        return [entry for entry in entries if entry]

    @property
    def current_entry(self) -> Entry | None:
        return self.recent_entries[0] if self.recent_entries else None

    @cached_property
    def current_elaboration(self) -> Entry | None:
        """The elaboration of the client's very last words. Any later, it makes no sense."""
        entry = self.current_entry
        if (
            entry
            and entry.utterance.elaboration
            and entry.id == self.state.spoken_utterance_ids[-1]
        ):
            return self.get_entry(entry.utterance.elaboration)
        return None

    @cached_property
    def turn_overlaps(self) -> dict[Entry, float]:
        return self.index.search(self.text)

    @cached_property
    def recalled_disclosure(self) -> Disclosure | None:
        """An earlier disclosure whose words the turn takes up more than the client's last words."""
        overlaps = {
            entry: overlap
            for entry, overlap in self.turn_overlaps.items()
            if entry.id in self.spoken_ids
        }
        entry = max(overlaps, key=overlaps.__getitem__, default=None)
        if entry is None or self.current_entry is None or overlaps[entry] < MINIMUM_RECALL_OVERLAP:
            return None
        return entry.disclosure if overlaps[entry] > overlaps.get(self.current_entry, 0) else None

    @cached_property
    def is_digressing(self) -> bool:
        """Whether the client last spoke of a fact or a person outside the current theme."""
        root = self.current_entry.root if self.current_entry else None
        if root is None or root.theme_id or root.intent_id is None:
            return root is not None and root.person_name is not None
        is_about_life = load_intents()[root.intent_id].group in (
            IntentGroup.FACT,
            IntentGroup.PERSON,
        )
        return is_about_life and self.state.theme_id not in self.index.count_theme_cues(
            root.utterance.text
        )

    @property
    def has_story_begun(self) -> bool:
        return self.state.last_disclosure_id is not None or not self.is_opening

    def has_error(self, code: SkillErrorCode) -> bool:
        return code in self.analysis.skill_error_codes

    def get_entry(self, utterance: Utterance) -> Entry:
        return self.index.entries_by_id[utterance.id]

    def is_pending(self, entry: Entry) -> bool:
        """Return whether `entry` is unspoken and whatever must precede it has been spoken."""
        is_reached = entry.previous is None or entry.previous.id in self.spoken_ids
        return is_reached and entry.id not in self.spoken_ids

    def is_unlocked(self, entry: Entry) -> bool:
        if entry.theme_id and self.case.themes[entry.theme_id].follows_risk_disclosure:
            is_disclosed = self.state.risk_state is RiskState.DISCLOSED
            return is_disclosed and self._is_trusted_with(entry)
        return self._is_trusted_with(entry)

    def can_speak(self, entry: Entry) -> bool:
        return self.is_pending(entry) and self.is_unlocked(entry)

    def can_skip_to(self, entry: Entry) -> bool:
        """Return whether `entry` is a disclosure that may be told ahead of those before it."""
        is_story = (
            entry.kind is EntryKind.DISCLOSURE and entry.level is not DisclosureLevel.CORE_BELIEF
        )
        return is_story and entry.id not in self.spoken_ids

    def is_expected(self, intent: Intent) -> bool:
        """Return whether `intent` suits this stage of the session and of any exercise."""
        if intent.is_opening:
            return self.is_opening
        if intent.is_closing:
            is_late = self.state.client_turn_count >= EARLIEST_CLOSING_TURN
            return is_late or self.state.is_ending or self.state.focus_skill is FocusSkill.ENDING
        entries = (entry for key in intent.follows for entry in self.index.get_answers(key))
        return not intent.follows or any(entry.id in self.spoken_ids for entry in entries)

    def find_next_disclosure(self, theme_id: str) -> Entry | None:
        """Return the disclosure after the furthest one told, or else one that was skipped."""
        entries = [self.get_entry(item) for item in self.case.themes[theme_id].disclosures]
        return next(filter(self.is_pending, reversed(entries)), None)

    def find_core_belief(self, theme_id: str) -> Entry | None:
        """Return the theme's core belief if it is unlocked and untold, whatever precedes it."""
        entry = self.get_entry(self.case.themes[theme_id].disclosures[-1])
        return entry if self.is_unlocked(entry) and entry.id not in self.spoken_ids else None

    def find_preceding_disclosure(self, entry: Entry | None) -> Disclosure | None:
        """Return the disclosure under discussion, if `entry` is the next one in its theme."""
        if not (entry and entry.kind is EntryKind.DISCLOSURE and entry.previous):
            return None
        disclosure = self.current_entry.disclosure if self.current_entry else None
        return disclosure if disclosure is entry.previous.disclosure else None

    def find_answer(self, intent_id: str) -> Entry | None:
        """Return the next unspoken answer to an intent: the current theme's, or else the case's."""
        for entry in self.index.get_answers(intent_id):
            is_general = entry.kind in (EntryKind.GENERAL_ANSWER, EntryKind.RISK_ANSWER)
            is_topical = (
                entry.kind is EntryKind.THEME_ANSWER and entry.theme_id == self.state.theme_id
            )
            if (is_general or is_topical) and self.is_pending(entry):
                return entry
        return None

    def _is_trusted_with(self, entry: Entry) -> bool:
        # A small fall in trust does not lock a disclosure that is already under discussion.
        is_under_discussion = (
            entry.disclosure is not None and entry.disclosure.id in self.spoken_ids
        )
        is_open = is_under_discussion and not self.state.is_guarded
        return is_open or self.state.is_unlocked(entry.level)
