"""Turns a draft into a plan: picks the reaction, fills placeholders and introduces people."""

import random
import re
from collections.abc import Mapping
from dataclasses import replace

from sitwith.clients.reaction_kind import ReactionKind
from sitwith.clients.utterance_schema import Disclosure, Utterance
from sitwith.core.enums import SkillTag
from sitwith.simulation.case_entries import Entry
from sitwith.simulation.client_state import RiskState
from sitwith.simulation.planning.context import PlanningContext
from sitwith.simulation.planning.delivery import compute_pause_ms, select_expression
from sitwith.simulation.planning.draft import ReplyDraft
from sitwith.simulation.reply_plan import PlannedDisclosure, PlannedUtterance, ReplyPlan

# What the client says once every reaction of a kind has been used.
FALLBACK_REACTIONS = {
    ReactionKind.STRONG_AGREEMENT: ReactionKind.AGREEMENT,
    ReactionKind.SUMMARY_AGREEMENT: ReactionKind.AGREEMENT,
    ReactionKind.EMOTION_CONFIRMED: ReactionKind.AGREEMENT,
    ReactionKind.PULL_BACK: ReactionKind.AGREEMENT,
    ReactionKind.AGREEMENT: ReactionKind.GUARDED_AGREEMENT,
    ReactionKind.INTERPRETATION_CONSIDERED: ReactionKind.PARTIAL_AGREEMENT,
    ReactionKind.INTERPRETATION_RESISTED: ReactionKind.PARTIAL_AGREEMENT,
    ReactionKind.LEADING_QUESTION: ReactionKind.PARTIAL_AGREEMENT,
    ReactionKind.PARTIAL_AGREEMENT: ReactionKind.GUARDED_AGREEMENT,
    ReactionKind.STOCK_PHRASE: ReactionKind.GUARDED_AGREEMENT,
    ReactionKind.HESITATION: ReactionKind.CONSENT,
    ReactionKind.OTHER_LANGUAGE: ReactionKind.UNINTELLIGIBLE,
    ReactionKind.OUT_OF_ROLE: ReactionKind.OFF_TOPIC,
    ReactionKind.TIME_SIGNAL: ReactionKind.GOODBYE,
    ReactionKind.JUDGEMENT: ReactionKind.RUPTURE_ACTIVE,
    ReactionKind.DEFENSIVENESS: ReactionKind.RUPTURE_ACTIVE,
    ReactionKind.RUPTURE_START: ReactionKind.RUPTURE_ACTIVE,
    ReactionKind.RUPTURE_BARE_APOLOGY: ReactionKind.RUPTURE_ACTIVE,
    ReactionKind.RUPTURE_ACKNOWLEDGED: ReactionKind.APOLOGY,
    ReactionKind.ADVICE: ReactionKind.NOTHING_TO_ADD,
    ReactionKind.REASSURANCE: ReactionKind.NOTHING_TO_ADD,
    ReactionKind.THEME_LOCKED: ReactionKind.NOTHING_TO_ADD,
    ReactionKind.RUPTURE_ACTIVE: ReactionKind.NOTHING_TO_ADD,
}
NAME_ADJECTIVES = ("young", "old", "wee", "poor", "little", "our")
NEXT_NAME_PATTERN = re.compile(r"(?:,| and) [A-Z][a-z]")
# After these the client finds their own way to the next disclosure.
UNPROMPTING_TAGS = (SkillTag.SILENCE, SkillTag.MINIMAL_ENCOURAGER)
# These are written in order of rising impatience, so they are not shuffled.
ESCALATING_REACTIONS = (ReactionKind.ADVICE, ReactionKind.REASSURANCE, ReactionKind.STOCK_PHRASE)


def build_plan(
    context: PlanningContext, draft: ReplyDraft, spare_entry: Entry | None = None
) -> ReplyPlan:
    """`spare_entry` is spoken if `draft` is only a reaction, and every wording of it is used up."""
    reaction = draft.lead_in or _select_reaction(context, draft.reaction_kind)
    if not (reaction or draft.answer or draft.disclosure):
        draft, reaction = _replace_empty_draft(context, draft, spare_entry)

    utterances = [
        reaction,
        *(entry and entry.utterance for entry in (draft.answer, draft.disclosure)),
    ]
    texts = [utterance.text if utterance else "" for utterance in utterances]
    texts[0] = _fill_placeholders(texts[0], draft.placeholders)
    if transition := _select_transition(context, draft):
        texts[2] = f"{transition.text} {texts[2]}"
    reaction_text, answer_text, disclosure_text = _introduce_people(context, texts)
    nonverbal_cues = [item.nonverbal_cue for item in utterances if item and item.nonverbal_cue]
    return ReplyPlan(
        reaction_kind=draft.reaction_kind,
        reaction=reaction and PlannedUtterance(utterance_id=reaction.id, text=reaction_text),
        answer_intent=draft.answer.root.intent_id if draft.answer else None,
        answer=draft.answer and PlannedUtterance(utterance_id=draft.answer.id, text=answer_text),
        disclosure=draft.disclosure
        and _plan_disclosure(context, draft.disclosure, disclosure_text),
        scene_event=draft.scene_event,
        nonverbal_cue=nonverbal_cues[-1] if nonverbal_cues else None,
        expression=select_expression(context, draft),
        pause_ms=compute_pause_ms(context, draft),
    )


def _select_reaction(context: PlanningContext, kind: ReactionKind | None) -> Utterance | None:
    if kind is None:
        return None
    unspoken = [item for item in context.case.reactions[kind] if item.id not in context.spoken_ids]
    if not unspoken:
        return _select_reaction(context, FALLBACK_REACTIONS.get(kind))
    if kind in ESCALATING_REACTIONS:
        return unspoken[0]
    return random.Random(f"{context.state.seed}:{context.state.client_turn_count}").choice(unspoken)


def _select_transition(context: PlanningContext, draft: ReplyDraft) -> Utterance | None:
    if draft.transition_kind:
        return _select_reaction(context, draft.transition_kind)
    preceding_disclosure = context.find_preceding_disclosure(draft.disclosure)
    is_unprompted = draft.lead_in or context.analysis.skill_tag in UNPROMPTING_TAGS
    return preceding_disclosure.transition if preceding_disclosure and is_unprompted else None


def _replace_empty_draft(
    context: PlanningContext, draft: ReplyDraft, spare_entry: Entry | None
) -> tuple[ReplyDraft, Utterance | None]:
    """Go on talking when the fitting reactions are used up. Repeat one only if nothing is left."""
    is_user_at_risk = draft.reaction_kind is ReactionKind.USER_AT_RISK
    if not is_user_at_risk and spare_entry:
        return replace(draft, disclosure=spare_entry), None
    alternatives = context.case.reactions[draft.reaction_kind or ReactionKind.NOTHING_TO_ADD]
    positions = {key: position for position, key in enumerate(context.state.spoken_utterance_ids)}
    return draft, min(alternatives, key=lambda utterance: positions.get(utterance.id, -1))


def _fill_placeholders(text: str, values: Mapping[str, str]) -> str:
    """`{feeling}` takes the value as it is, and `{Feeling}` takes it capitalised."""
    capitalized_values = {name.capitalize(): value.capitalize() for name, value in values.items()}
    return text.format(**values, **capitalized_values)


def _introduce_people(context: PlanningContext, texts: list[str]) -> list[str]:
    """Replace the session's first mention of each name with that person's introduction."""
    user_texts = (*context.previous_state.recent_user_texts, context.text)
    known_names = {
        *context.state.mentioned_people,
        *(name for text in user_texts for name in context.index.find_people(text)),
    }
    introduced_texts = []
    for text in texts:
        mentions = context.index.find_people(text)
        for name in sorted(set(mentions) - known_names):
            name_pattern = re.compile(rf"\b{re.escape(name)}\b")
            introduction = context.case.people[name].introduction
            states_relation = name in context.index.find_people(name_pattern.sub("", text))
            if introduction and not states_relation and (match := name_pattern.search(text)):
                text = _replace_match(match, introduction)
        known_names.update(mentions)
        introduced_texts.append(text)
    return introduced_texts


def _replace_match(match: re.Match[str], replacement: str) -> str:
    prefix, suffix = match.string[: match.start()], match.string[match.end() :]
    relation = replacement.removesuffix(match[0]).split()[-1]
    # "My housemate Josh, Femi and Ollie" would introduce only the first of a list.
    is_described = not {relation, *NAME_ADJECTIVES}.isdisjoint(
        prefix.lower().replace(",", " ").split()[-2:]
    )
    if is_described or NEXT_NAME_PATTERN.match(suffix):
        return match.string
    if not prefix or prefix.rstrip().endswith((".", "?", "!")):
        replacement = replacement[0].upper() + replacement[1:]
    return prefix + replacement + suffix


def _plan_disclosure(context: PlanningContext, entry: Entry, text: str) -> PlannedDisclosure:
    own_disclosure = entry.utterance if isinstance(entry.utterance, Disclosure) else None
    is_risk_known = context.state.risk_state is RiskState.DISCLOSED
    if own_disclosure and own_disclosure.is_risk_cue and is_risk_known:
        # It is no longer a hint, and its example responses would ask about suicide again.
        own_disclosure = None
    return PlannedDisclosure(
        utterance_id=entry.id,
        text=text,
        theme_id=entry.theme_id,
        level=entry.level,
        emotions=entry.disclosure.emotions if entry.disclosure else (),
        key_phrase=own_disclosure.key_phrase if own_disclosure else None,
        example_responses=own_disclosure.example_responses if own_disclosure else None,
        is_risk_cue=own_disclosure is not None and own_disclosure.is_risk_cue,
    )
