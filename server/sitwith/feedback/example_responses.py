"""Looks up the responses that a case's author wrote for a moment of a session."""

from rapidfuzz import fuzz, process

from sitwith.feedback.session_record import Exchange, SessionRecord
from sitwith.simulation.case_index import build_case_index
from sitwith.turn_analysis.normalization import normalize_text

# From 0 to 100.
MIN_DUPLICATE_SIMILARITY = 75


def find_example_responses(record: SessionRecord, exchange: Exchange) -> dict[str, str]:
    """Return examples for material that the client has told, by `alternatives.yaml` placeholder."""
    state = exchange.state_before
    theme = record.case.themes[state.theme_id]
    case_index = build_case_index(record.case)
    client_turn = exchange.previous_client_turn
    parts = client_turn.plan.parts if client_turn else ()
    entry = case_index.entries_by_id.get(parts[-1].utterance_id) if parts else None

    disclosures = {}
    last_disclosure = case_index.get_disclosure(state.last_disclosure_id)
    # A scene's examples belong to its moment, so only a theme's can be returned to.
    if last_disclosure and last_disclosure in theme.disclosures:
        disclosures["recent"] = last_disclosure
    if entry and entry.disclosure and entry.disclosure.id in state.spoken_utterance_ids:
        disclosures["own" if entry.utterance is entry.disclosure else "related"] = entry.disclosure

    examples = {}
    for relation, disclosure in disclosures.items():
        examples[f"{relation}_reflection"] = disclosure.reflection
        examples[f"{relation}_question"] = disclosure.open_question
    if entry and entry.theme_id == state.theme_id and state.theme_id in state.disclosure_levels:
        examples["own_theme_response"] = theme.example_responses[record.approach]
    return examples


def was_said(example: str, record: SessionRecord, exchange: Exchange) -> bool:
    """Return whether the user said much the same in `exchange` or before it."""
    match = process.extractOne(
        example,
        {earlier.text for earlier in record.exchanges[: exchange.turn_number]},
        scorer=fuzz.token_sort_ratio,
        processor=normalize_text,
        score_cutoff=MIN_DUPLICATE_SIMILARITY,
    )
    return match is not None
