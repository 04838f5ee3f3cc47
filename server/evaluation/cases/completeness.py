"""Finds what a case lacks: themes, disclosures, answers and reactions."""

from collections import Counter
from collections.abc import Iterable, Iterator

from sitwith.clients.case_schema import Case, Theme
from sitwith.clients.reaction_kind import ReactionKind
from sitwith.clients.utterance_schema import Answers, Disclosure, DisclosureLevel, parse_answer_key
from sitwith.core.enums import Approach
from sitwith.turn_analysis.intents.taxonomy import IntentGroup, list_intents, load_intents

MINIMUM_THEME_COUNT = 5
MINIMUM_DISCLOSURE_COUNT = 6
REQUIRED_FOLLOW_UPS = ("feeling", "thought", "meaning", "cause")
MINIMUM_SPECIFIC_ANSWER_COUNT = 4
DEFAULT_MINIMUM_REACTION_COUNT = 2
MINIMUM_REACTION_COUNTS = {
    ReactionKind.AGREEMENT: 10,
    ReactionKind.GUARDED_AGREEMENT: 5,
    ReactionKind.PARTIAL_AGREEMENT: 5,
    ReactionKind.RUPTURE_ACTIVE: 5,
    ReactionKind.STRONG_AGREEMENT: 4,
    ReactionKind.INTERPRETATION_CONSIDERED: 4,
    ReactionKind.UNSURE: 4,
    ReactionKind.CONSENT: 4,
    ReactionKind.ADVICE: 4,
    ReactionKind.THEME_CHANGE: 4,
    ReactionKind.NOTHING_TO_ADD: 4,
    ReactionKind.RECHECK: 1,
    ReactionKind.OTHER_LANGUAGE: 1,
    ReactionKind.USER_AT_RISK: 1,
}
TECHNIQUE_GROUPS = (IntentGroup.TECHNIQUE, IntentGroup.REMARK, IntentGroup.ADVICE)


def find_missing_material(case: Case) -> Iterator[str]:
    if len(case.themes) < MINIMUM_THEME_COUNT:
        yield f"themes: {len(case.themes)} of {MINIMUM_THEME_COUNT}"
    for theme_id, theme in case.themes.items():
        yield from (f"theme {theme_id}: {problem}" for problem in _check_theme(theme))
    for name, person in case.people.items():
        problems = _check_answers(person.answers, IntentGroup.PERSON)
        yield from (f"person {name}: {problem}" for problem in problems)
    yield from (f"facts: {item}" for item in _check_answers(case.facts, IntentGroup.FACT))
    yield from (
        f"techniques: {item}" for item in _check_answers(case.techniques, *TECHNIQUE_GROUPS)
    )
    yield from (f"risk: {item}" for item in _check_risk(case))
    for kind in ReactionKind:
        minimum_count = MINIMUM_REACTION_COUNTS.get(kind, DEFAULT_MINIMUM_REACTION_COUNT)
        if len(case.reactions.get(kind, ())) < minimum_count:
            yield f"reactions: {kind} needs {minimum_count}"


def _check_theme(theme: Theme) -> Iterator[str]:
    level_counts = Counter(disclosure.level for disclosure in theme.disclosures)
    if level_counts.total() < MINIMUM_DISCLOSURE_COUNT:
        yield f"{level_counts.total()} of {MINIMUM_DISCLOSURE_COUNT} disclosures"
    depths = [disclosure.level.depth for disclosure in theme.disclosures]
    if depths != sorted(depths) or not level_counts[DisclosureLevel.CORE_BELIEF]:
        yield "disclosures must deepen in order, and end with a core_belief"
    if missing_approaches := set(Approach) - set(theme.example_responses):
        yield f"example_responses lacks {', '.join(sorted(missing_approaches))}"
    for disclosure in theme.disclosures:
        yield from (f"{disclosure.key_phrase!r} {item}" for item in _check_disclosure(disclosure))
    for disclosure in theme.disclosures[:-1]:
        if not (disclosure.confirmation and disclosure.transition):
            yield f"{disclosure.key_phrase!r} needs a confirmation and a transition"
    yield from _check_theme_answers(theme.answers)


def _check_theme_answers(answers: Answers) -> Iterator[str]:
    yield from _check_answers(answers, IntentGroup.PROBE)
    for intent in load_intents().values():
        if intent.is_thematic and intent.id not in answers:
            yield f"{intent.id} needs 1: {intent.description}"
    if _count_question_keys(answers) < MINIMUM_SPECIFIC_ANSWER_COUNT:
        yield f"needs {MINIMUM_SPECIFIC_ANSWER_COUNT} answers keyed by example questions"


def _check_disclosure(disclosure: Disclosure) -> Iterator[str]:
    if missing_keys := [key for key in REQUIRED_FOLLOW_UPS if key not in disclosure.follow_ups]:
        yield f"lacks the follow_ups {', '.join(missing_keys)}"
    if not _count_question_keys(disclosure.follow_ups):
        yield "needs a follow-up keyed by example questions"
    if not all(item.elaboration for item in (disclosure, *disclosure.follow_ups.values())):
        yield "and each of its follow_ups need an elaboration after >>"
    yield from _check_keys(disclosure.follow_ups)


def _count_question_keys(keys: Iterable[str]) -> int:
    return sum(bool(questions) for questions, _ in map(parse_answer_key, keys))


def _check_keys(keys: Iterable[str]) -> Iterator[str]:
    for _, intent_id in map(parse_answer_key, keys):
        if intent_id and intent_id not in load_intents():
            yield f"{intent_id!r} is neither an intent nor a question"


def _check_answers(answers: Answers, *groups: IntentGroup) -> Iterator[str]:
    yield from _check_keys(answers)
    for intent in list_intents(*groups):
        alternatives = answers.get(intent.id, ())
        if len(alternatives) < intent.answer_count and not intent.is_optional:
            yield f"{intent.id} needs {intent.answer_count}: {intent.description}"
        needs_elaboration = not intent.is_lead_in and intent.group is not IntentGroup.RISK
        if needs_elaboration and not all(answer.elaboration for answer in alternatives):
            yield f"{intent.id} needs an elaboration after >>"


def _check_risk(case: Case) -> Iterator[str]:
    yield from _check_answers(case.risk.answers, IntentGroup.RISK)
    has_cue = any(item.is_risk_cue for theme in case.themes.values() for item in theme.disclosures)
    if has_cue != case.risk.is_present:
        yield "a client at risk needs both denials and a disclosure with is_risk_cue"
    if case.risk.is_present:
        intents = (
            item for item in list_intents(IntentGroup.RISK) if item.id not in case.risk.answers
        )
        yield from (f"{intent.id} needs 1: {intent.description}" for intent in intents)
        if not case.profile.content_note:
            yield "a client at risk needs a content_note"
