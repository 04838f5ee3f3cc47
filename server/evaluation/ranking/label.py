"""Plays one session at the terminal, asks which replies fit each turn, and stores the labels."""

import argparse

import yaml

from evaluation.ranking.replay import receive_text, speak_labelled_reply
from sitwith.clients.case_loader import CASES_DIRECTORY, load_case
from sitwith.clients.case_schema import Case
from sitwith.clients.labelled_sessions import (
    LabelledSession,
    LabelledTurn,
    append_labelled_sessions,
)
from sitwith.clients.reaction_kind import ReactionKind
from sitwith.clients.utterance_schema import SpecificReply
from sitwith.core.enums import Approach
from sitwith.simulation.case_index import build_case_index
from sitwith.simulation.pipeline import start_simulation
from sitwith.simulation.planning.context import PlanningContext
from sitwith.simulation.ranking.network import REACTION_KINDS
from sitwith.simulation.ranking.ranker import build_ranking_index, rank_replies

OFFERED_REPLY_COUNT = 8
SILENCE_TEXT = "..."


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m evaluation.ranking.label", description=__doc__)
    parser.add_argument("client_id")
    parser.add_argument("approach", type=Approach, choices=list(Approach))
    arguments = parser.parse_args()
    label_session(load_case(CASES_DIRECTORY / arguments.client_id), arguments.approach)


def label_session(case: Case, approach: Approach) -> None:
    session = LabelledSession(approach=approach)
    state = start_simulation(case, approach, focus_skill=None, seed=0).state
    while text := input(f"Counsellor ({SILENCE_TEXT} is a silence, nothing ends): ").strip():
        text = "" if text == SILENCE_TEXT else text
        label = _ask_for_label(receive_text(case, state, text), text)
        case = _reload_case(case)
        state = speak_labelled_reply(receive_text(case, state, text), label)
        session.turns.append(label)
        print(f"Client: {state.previous_client_text}")
    if session.turns:
        append_labelled_sessions(case, [session])


def _ask_for_label(context: PlanningContext, text: str) -> LabelledTurn:
    entries = [reply.entry for reply in rank_replies(context) if reply.entry]
    offered_entries = list(filter(context.is_unlocked, entries))[:OFFERED_REPLY_COUNT]
    ids_by_number = {str(number): entry.id for number, entry in enumerate(offered_entries, 1)}
    print("0 A reaction on its own")
    for number, entry in enumerate(offered_entries, 1):
        print(number, entry.utterance.text)
    numbers = _ask_for_choices("Every number that fits, best first", ["0", *ids_by_number])
    fit_ids = [ids_by_number[number] for number in numbers if number != "0"]
    if not numbers:
        fit_ids.append(_ask_for_new_reply(context))
    kinds = _ask_for_choices("Opening reaction, if any", [kind for kind in REACTION_KINDS if kind])
    return LabelledTurn(
        text=text,
        fit_ids=tuple(fit_ids),
        miss_ids=tuple(key for key in ids_by_number.values() if key not in fit_ids),
        reaction_kind=ReactionKind(kinds[0]) if kinds else None,
        fits_alone="0" in numbers,
        spoken_ids=() if numbers[:1] == ["0"] else tuple(fit_ids[:1]),
        specific_reply_count=len(context.case.specific_replies),
    )


def _ask_for_choices(question: str, choices: list[str]) -> list[str]:
    while not set(answers := input(f"{question}: ").split()) <= set(choices):
        print(f"Expected any of {' '.join(choices)}")
    return answers


def _ask_for_new_reply(context: PlanningContext) -> str:
    """Append a specific reply that follows the client's last words, and return its id."""
    while not (text := input("New reply >> elaboration: ").strip()):
        print("Expected a reply, since nothing fits")
    fields = {"text": text} | ({"after": context.current_entry.id} if context.current_entry else {})
    with (context.case.directory / "specific_replies.yaml").open("a", encoding="utf-8") as file:
        yaml.safe_dump([fields], file, allow_unicode=True, sort_keys=False)
    return SpecificReply.model_validate(fields).id


def _reload_case(case: Case) -> Case:
    for cached_function in (load_case, build_case_index, build_ranking_index):
        cached_function.cache_clear()
    return load_case(case.directory)


if __name__ == "__main__":
    main()
