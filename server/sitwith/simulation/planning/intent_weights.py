"""How strongly a question asks for the answers of each intent."""

from sitwith.simulation.planning.context import PlanningContext
from sitwith.simulation.planning.sentence_intents import Question
from sitwith.turn_analysis.intents.classifier import IntentMatch, find_cued_intents
from sitwith.turn_analysis.intents.question_form import is_guess
from sitwith.turn_analysis.intents.taxonomy import TASK_INTENTS, IntentGroup, load_intents

# The wrong probe is still about the subject. The wrong fact or technique is a non sequitur.
MINIMUM_PROBE_CONFIDENCE = 0.3
MINIMUM_INTENT_CONFIDENCE = 0.45
# The best intent is likelier to be right than its margin suggests, since some intent applies.
BEST_INTENT_BONUS = 0.1
RUNNER_UP_WEIGHT = 0.85
FALLBACK_INTENT_WEIGHT = 0.6
UNCLEAR_PERSON_WEIGHT = 0.35
MINIMUM_TASK_CONFIDENCE = 0.8
# Their answers suit "What are you afraid of?", but not "Are you afraid that he will leave?".
OPEN_ONLY_INTENTS = frozenset({"fear", "meaning", "self_view", "cause", "thought", "clarification"})


def weigh_intents(context: PlanningContext, question: Question) -> dict[str, float]:
    # A proposed task mentions sleep, mood or friends without asking about them.
    for intent, confidence in question.matches:
        if intent.id in TASK_INTENTS and confidence >= MINIMUM_TASK_CONFIDENCE:
            return {intent.id: confidence + BEST_INTENT_BONUS}

    # A fact stands in for another intent only if its subject has just been mentioned.
    cued_ids = find_cued_intents(f"{context.state.previous_client_text or ''} {question.text}")
    # An unclear question about someone is best met by saying who they are.
    is_unclear = question.intent_id in (None, "detail")
    names_person = bool(context.index.find_people(question.text))
    weights = {"description": UNCLEAR_PERSON_WEIGHT} if is_unclear and names_person else {}
    for intent, confidence in (
        match for match in question.matches if _is_credible(question, match)
    ):
        is_best = intent is question.matches[0].intent
        weight = confidence + BEST_INTENT_BONUS if is_best else confidence * RUNNER_UP_WEIGHT
        weights[intent.id] = max(weights.get(intent.id, 0), weight)
        for key in intent.fallbacks:
            if key in cued_ids or load_intents()[key].group is not IntentGroup.FACT:
                weights[key] = max(weights.get(key, 0), confidence * FALLBACK_INTENT_WEIGHT)
    return weights


def _is_credible(question: Question, match: IntentMatch) -> bool:
    intent, confidence = match
    if intent.group is IntentGroup.RISK or (
        intent.id in OPEN_ONLY_INTENTS and is_guess(question.text)
    ):
        return False
    is_topical = intent.group in (IntentGroup.FORM, IntentGroup.PROBE)
    return confidence >= (MINIMUM_PROBE_CONFIDENCE if is_topical else MINIMUM_INTENT_CONFIDENCE)
