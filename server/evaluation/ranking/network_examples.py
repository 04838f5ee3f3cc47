"""Turns labelled turns into shortlists with labels, on which the network trains."""

import random
from collections.abc import Iterator, Sequence
from typing import NamedTuple

import numpy as np

from evaluation.ranking.encoder_examples import list_intent_sentences
from evaluation.ranking.replay import ReplayedTurn
from sitwith.clients.case_schema import Case
from sitwith.clients.labelled_sessions import LabelledTurn, load_labelled_sessions
from sitwith.clients.utterance_schema import DisclosureLevel
from sitwith.simulation.case_entries import EntryKind
from sitwith.simulation.pipeline import receive_turn
from sitwith.simulation.ranking.candidates import find_candidates
from sitwith.simulation.ranking.entry_table import IndexArray, Mask
from sitwith.simulation.ranking.network import REACTION_KINDS
from sitwith.simulation.ranking.position_features import SessionPosition
from sitwith.simulation.ranking.ranking_index import RankingIndex
from sitwith.simulation.ranking.text_encoder import TermWeights, TextEncoder, weigh_turn_terms
from sitwith.simulation.ranking.turn_features import describe_turn
from sitwith.turn_analysis.intents.taxonomy import IntentGroup, list_intents
from sitwith.turn_analysis.linear_model import FloatArray

# Labellers seldom change the subject abruptly, and trainees do. So this share of turns is also
# replaced with a stock question, whose answer is known from its intent.
STOCK_QUESTION_SHARE = 0.12
STOCK_QUESTION_GROUPS = (IntentGroup.FACT, IntentGroup.TECHNIQUE, IntentGroup.ADVICE)


class Shortlist(NamedTuple):
    """In the three masks over candidates, the last item is the lone reaction."""

    session_index: int
    is_stock_question: bool
    candidate_features: FloatArray
    turn_features: FloatArray
    terms: TermWeights
    fits: Mask
    misses: Mask
    choices: Mask
    reactions: Mask


def build_shortlists(
    case: Case, turns: Sequence[ReplayedTurn], encoder: TextEncoder
) -> Iterator[Shortlist]:
    """`encoder` must not have trained on `turns`, or the network would trust it too far."""
    sessions = load_labelled_sessions(case)
    index = RankingIndex(case, sessions, encoder)
    reply_numbers = {reply.id: number for number, reply in enumerate(case.specific_replies, 1)}
    # How many specific replies the case had once each entry was written.
    reply_counts = np.array([reply_numbers.get(item.root.id, 0) for item in index.table.entries])
    generator = random.Random(case.id)
    for turn in turns:
        examples = [turn]
        if generator.random() < STOCK_QUESTION_SHARE:
            examples.append(_ask_stock_question(turn, generator))
        for example in examples:
            if shortlist := _build_shortlist(example, index, reply_counts):
                yield shortlist._replace(
                    is_stock_question=example is not turn,
                    reactions=shortlist.reactions
                    & sessions[turn.session_index].has_reaction_labels,
                )


def _ask_stock_question(turn: ReplayedTurn, generator: random.Random) -> ReplayedTurn:
    intent = generator.choice(
        [
            intent
            for intent in list_intents(*STOCK_QUESTION_GROUPS)
            if not (intent.follows or intent.is_opening or intent.is_closing)
        ]
    )
    text = generator.choice(list_intent_sentences(intent.id))
    context = receive_turn(turn.context.case, turn.context.previous_state, text)
    answer = context.find_answer(intent.id)
    answer_ids = (answer.id,) if answer else ()
    label = LabelledTurn(
        text=text,
        fit_ids=answer_ids,
        spoken_ids=answer_ids,
        specific_reply_count=turn.label.specific_reply_count,
    )
    return ReplayedTurn(turn.session_index, label, context)


def _build_shortlist(
    turn: ReplayedTurn, index: RankingIndex, reply_counts: IndexArray
) -> Shortlist | None:
    """Return None for a turn that the risk rules answer."""
    session_index, label, context = turn
    table = index.table
    fit_rows, miss_rows = table.find_rows(label.fit_ids), table.find_rows(label.miss_ids)
    position = SessionPosition(context, table)
    is_available = position.find_available_entries()
    if (table.kind_masks[EntryKind.RISK_ANSWER] & ~is_available)[fit_rows].any():
        return None
    # The labeller was offered nothing that was locked or not yet written.
    is_offered = np.array(list(map(context.state.is_unlocked, DisclosureLevel)))[table.depths]
    is_offered[[*fit_rows, *miss_rows]] = True
    is_offered &= reply_counts <= label.specific_reply_count
    terms = weigh_turn_terms(context.text)
    rows, features = find_candidates(
        context, index, position, terms, is_available & is_offered, session_index
    )
    chosen_rows = table.find_rows(key for key in label.fit_ids[:1] if key in label.spoken_ids)
    return Shortlist(
        session_index=session_index,
        is_stock_question=False,
        candidate_features=features.astype(np.float16),
        turn_features=describe_turn(context),
        terms=terms,
        fits=np.append(np.isin(rows, fit_rows), label.fits_alone),
        misses=np.append(np.isin(rows, miss_rows), False),
        choices=np.append(np.isin(rows, chosen_rows), label.fits_alone and not chosen_rows),
        reactions=np.array([kind is label.reaction_kind for kind in REACTION_KINDS]),
    )
