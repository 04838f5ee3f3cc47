"""What every planning rule needs to know about the current turn."""

import re
from dataclasses import dataclass
from functools import cached_property

from sitwith.clients.case_schema import Case
from sitwith.clients.utterance_schema import Disclosure, Utterance
from sitwith.core.enums import FocusSkill, SkillErrorCode
from sitwith.simulation.case_entries import Entry, EntryKind
from sitwith.simulation.case_index import CaseIndex, build_case_index
from sitwith.simulation.client_state import ClientState, RiskState
from sitwith.simulation.planning.sentences import Sentence, parse_sentences
from sitwith.turn_analysis.enums import QuestionForm
from sitwith.turn_analysis.normalization import tokenize_text
from sitwith.turn_analysis.overlap import THIRD_PERSONS
from sitwith.turn_analysis.schemas import TurnAnalysis

OPENING_TURN_COUNT = 5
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
    def sentences(self) -> list[Sentence]:
        """The turn's sentences with their intents, last first."""
        return parse_sentences(self.case, self.analysis)

    @cached_property
    def questions(self) -> list[Sentence]:
        return [sentence for sentence in self.sentences if sentence.is_question]

    @cached_property
    def intent_ids(self) -> set[str | None]:
        """What the turn asks, and what it remarks that calls for a reply of its own."""
        return {item.intent_id for item in self.sentences if item.is_question or item.is_remark}

    @property
    def is_proposal(self) -> bool:
        return self.analysis.question_form is QuestionForm.PROPOSAL or self.analysis.asks_consent

    @property
    def focus_sentence(self) -> Sentence | None:
        """The last question, or else the last sentence."""
        return next(iter(self.questions or self.sentences), None)

    @cached_property
    def person_name(self) -> str | None:
        """The person whom the focus sentence names, or to whom its pronoun refers."""
        text = self.focus_sentence.text if self.focus_sentence else ""
        if named_people := self.index.find_people(text):
            return named_people[0]
        pronouns = {THIRD_PERSONS.get(word) for word in tokenize_text(text)}
        recent_texts = (*self.state.recent_client_texts[-3:], self.text)
        recent_names = [name for item in recent_texts for name in self.index.find_people(item)]
        for name in reversed((*self.state.mentioned_people[-1:], *recent_names)):
            if name in self.case.people and self.case.people[name].pronouns in pronouns:
                return name
        return None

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
            and entry.utterance.elaboration.id not in self.spoken_ids
        ):
            return self.get_entry(entry.utterance.elaboration)
        return None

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

    def find_next_disclosure(self) -> Entry | None:
        """Return the current theme's disclosure after the furthest one told, or a skipped one."""
        disclosures = self.case.themes[self.state.theme_id].disclosures
        return next(filter(self.is_pending, map(self.get_entry, reversed(disclosures))), None)

    def find_core_belief(self) -> Entry | None:
        """Return the current theme's core belief if it is unlocked and untold."""
        entry = self.get_entry(self.case.themes[self.state.theme_id].disclosures[-1])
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
        # A disclosure is told out of its order only on trust that was earned before this turn.
        is_skipped_to = entry.kind is EntryKind.DISCLOSURE and not self.is_pending(entry)
        states = (self.state, self.previous_state) if is_skipped_to else (self.state,)
        return is_open or all(state.is_unlocked(entry.level) for state in states)
