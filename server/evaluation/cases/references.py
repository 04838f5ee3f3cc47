"""Finds the ids in a case's prompts and labelled sessions that match no utterance."""

from collections.abc import Iterator

from sitwith.clients import labelled_sessions, utterance_prompts
from sitwith.clients.case_schema import Case
from sitwith.simulation.case_entries import build_entries


def find_stale_references(case: Case) -> Iterator[str]:
    """An id is a digest of the utterance's text, so rewording an utterance changes it."""
    prompts = utterance_prompts.load_utterance_prompts(case).values()
    sessions = labelled_sessions.load_labelled_sessions(case)
    ids_by_file = {
        utterance_prompts.FILE_NAME: {
            key
            for item in prompts
            for key in (
                item.utterance_id,
                item.prerequisite_id,
                *item.predecessor_ids,
                *item.conflict_ids,
            )
            if key
        },
        labelled_sessions.FILE_NAME: {
            key
            for session in sessions
            for turn in session.turns
            for key in (*turn.fit_ids, *turn.miss_ids, *turn.spoken_ids)
        },
    }
    known_ids = {entry.id for entry in build_entries(case)}
    for file_name, ids in ids_by_file.items():
        yield from (
            f"{file_name}: no utterance has the id {key}" for key in sorted(ids - known_ids)
        )
