"""What every planning rule needs to know about the current turn."""

from dataclasses import dataclass
from functools import cached_property

from sitwith.clients.case_schema import Case
from sitwith.clients.utterance_schema import Utterance
from sitwith.core.enums import SkillErrorCode
from sitwith.simulation.case_entries import Entry, EntryKind
from sitwith.simulation.case_index import CaseIndex, build_case_index
from sitwith.simulation.client_state import ClientState, RiskState
from sitwith.turn_analysis.schemas import TurnAnalysis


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
        return " ".join(sentence.text for sentence in self.analysis.sentences)

    @cached_property
    def spoken_ids(self) -> frozenset[str]:
        return frozenset(self.state.spoken_utterance_ids)

    @cached_property
    def recent_entries(self) -> list[Entry]:
        """The answers and disclosures last spoken, newest first."""
        entries = map(self.index.entries_by_id.get, reversed(self.state.recent_content_ids))
        return [entry for entry in entries if entry]

    @property
    def current_entry(self) -> Entry | None:
        return self.recent_entries[0] if self.recent_entries else None

    @property
    def has_story_begun(self) -> bool:
        return self.state.last_disclosure_id is not None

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

    def find_answer(self, intent_id: str) -> Entry | None:
        """Return the next unspoken answer to an intent: the current theme's, or else the case's."""
        for entry in self.index.get_answers(intent_id):
            is_general = entry.kind in (EntryKind.GENERAL_ANSWER, EntryKind.RISK_ANSWER)
            is_topical = entry.kind is EntryKind.THEME_ANSWER and entry.theme_id == self.state.theme_id
            if (is_general or is_topical) and self.is_pending(entry):
                return entry
        return None

    def _is_trusted_with(self, entry: Entry) -> bool:
        # A small fall in trust does not lock a disclosure that is already under discussion.
        is_under_discussion = entry.disclosure is not None and entry.disclosure.id in self.spoken_ids
        is_open = is_under_discussion and not self.state.is_guarded
        return is_open or self.state.is_unlocked(entry.level)
