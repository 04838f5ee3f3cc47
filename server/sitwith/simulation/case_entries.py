"""Flattens a case into entries: utterances with what is needed to retrieve and gate them."""

from collections.abc import Iterator
from dataclasses import dataclass, replace
from enum import StrEnum, auto

from sitwith.clients.case_schema import Case, Theme
from sitwith.clients.utterance_schema import (
    Answers,
    Disclosure,
    DisclosureLevel,
    SpecificReply,
    Utterance,
    find_root_utterances,
    parse_answer_key,
)
from sitwith.turn_analysis.intents.taxonomy import load_intents


class EntryKind(StrEnum):
    DISCLOSURE = auto()
    FOLLOW_UP = auto()
    THEME_ANSWER = auto()
    PERSON_ANSWER = auto()
    # An answer from facts.yaml or techniques.yaml.
    GENERAL_ANSWER = auto()
    RISK_ANSWER = auto()
    SCENE = auto()
    ELABORATION = auto()
    SPECIFIC_REPLY = auto()


@dataclass(frozen=True, eq=False)
class Entry:
    utterance: Utterance
    kind: EntryKind
    level: DisclosureLevel = DisclosureLevel.FACTUAL
    theme_id: str | None = None
    person_name: str | None = None
    intent_id: str | None = None
    example_questions: tuple[str, ...] = ()
    # The disclosure that this entry is, elaborates or follows up.
    disclosure: Disclosure | None = None
    # The entry that has to be spoken before this one.
    previous: "Entry | None" = None

    @property
    def id(self) -> str:
        return self.utterance.id

    @property
    def root(self) -> "Entry":
        """The entry that starts this chain of elaborations."""
        return self.previous.root if self.previous and self.kind is EntryKind.ELABORATION else self


def build_entries(case: Case) -> list[Entry]:
    entries = {
        entry.id: entry for root in _build_root_entries(case) for entry in _expand_entry(root)
    }
    for reply in case.specific_replies:
        if reply.after and reply.after not in entries:
            raise ValueError(f"no earlier utterance has the id after={reply.after!r}: {reply.text}")
        root = _build_specific_entry(reply, entries[reply.after] if reply.after else None)
        entries.update({entry.id: entry for entry in _expand_entry(root)})
    return list(entries.values())


def _build_specific_entry(reply: SpecificReply, previous: Entry | None) -> Entry:
    """A specific reply has the subject and the level of the entry that it follows."""
    kind = EntryKind.SPECIFIC_REPLY
    if previous is None:
        return Entry(reply, kind, example_questions=reply.prompts)
    return replace(
        previous,
        utterance=reply,
        kind=kind,
        intent_id=None,
        example_questions=reply.prompts,
        previous=previous,
    )


def _build_root_entries(case: Case) -> Iterator[Entry]:
    for theme_id, theme in case.themes.items():
        yield from _build_theme_entries(theme_id, theme)
    for name, person in case.people.items():
        yield from _build_answer_entries(person.answers, EntryKind.PERSON_ANSWER, person_name=name)
    yield from _build_answer_entries(case.facts | case.techniques, EntryKind.GENERAL_ANSWER)
    yield from _build_answer_entries(case.risk.answers, EntryKind.RISK_ANSWER)
    yield from (Entry(denial, EntryKind.RISK_ANSWER) for denial in case.risk.denials)
    for utterance in find_root_utterances(case.scenes):
        disclosure = utterance if isinstance(utterance, Disclosure) else None
        yield Entry(utterance, EntryKind.SCENE, disclosure=disclosure)


def _build_theme_entries(theme_id: str, theme: Theme) -> Iterator[Entry]:
    entry = None
    for item in theme.disclosures:
        entry = Entry(
            item, EntryKind.DISCLOSURE, item.level, theme_id, disclosure=item, previous=entry
        )
        yield entry
    # A theme's answers are locked for as long as its first disclosure is.
    theme_level = theme.disclosures[0].level
    yield from _build_answer_entries(theme.answers, EntryKind.THEME_ANSWER, theme_level, theme_id)


def _build_answer_entries(
    answers: Answers,
    kind: EntryKind,
    minimum_level: DisclosureLevel = DisclosureLevel.FACTUAL,
    theme_id: str | None = None,
    person_name: str | None = None,
) -> Iterator[Entry]:
    for key, alternatives in answers.items():
        questions, intent_id = parse_answer_key(key)
        requires_trust = intent_id is not None and load_intents()[intent_id].requires_trust
        level = DisclosureLevel.EMOTIONAL if requires_trust else minimum_level
        entry = None
        for utterance in alternatives:
            entry = Entry(
                utterance, kind, level, theme_id, person_name, intent_id, questions, previous=entry
            )
            yield entry


def _expand_entry(entry: Entry) -> Iterator[Entry]:
    """Yield `entry`, its elaborations and its follow-ups."""
    yield entry
    child = replace(entry, previous=entry, intent_id=None, example_questions=())
    if elaboration := entry.utterance.elaboration:
        yield from _expand_entry(replace(child, utterance=elaboration, kind=EntryKind.ELABORATION))
    if isinstance(entry.utterance, Disclosure):
        for key, utterance in entry.utterance.follow_ups.items():
            questions, intent_id = parse_answer_key(key)
            yield from _expand_entry(
                replace(
                    child,
                    utterance=utterance,
                    kind=EntryKind.FOLLOW_UP,
                    intent_id=intent_id,
                    example_questions=questions,
                )
            )
