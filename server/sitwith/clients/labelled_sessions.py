"""Practice sessions in which a labeller marked the replies that fit each turn."""

from collections.abc import Iterable

from pydantic import BaseModel

from sitwith.clients.case_schema import Case
from sitwith.clients.reaction_kind import ReactionKind
from sitwith.core.enums import Approach, FocusSkill

FILE_NAME = "labelled_sessions.jsonl"


class LabelledTurn(BaseModel):
    # Empty for a silence.
    text: str
    # The utterances that fit, best first, and those that were offered and do not.
    fit_ids: tuple[str, ...] = ()
    miss_ids: tuple[str, ...] = ()
    # The reaction that should open the reply, and whether it also fits on its own.
    reaction_kind: ReactionKind | None = None
    fits_alone: bool = False
    # The answers and disclosures with which the session went on.
    spoken_ids: tuple[str, ...] = ()
    # How many specific replies the case had. The labeller could not judge any later one.
    specific_reply_count: int = 0


class LabelledSession(BaseModel):
    approach: Approach
    focus_skill: FocusSkill | None = None
    # False if the labeller judged only the utterances, and not how each reply should open.
    has_reaction_labels: bool = True
    turns: list[LabelledTurn] = []


def load_labelled_sessions(case: Case) -> list[LabelledSession]:
    """A case needs none. Without them its replies are ranked by their wording and position."""
    path = case.directory / FILE_NAME
    lines = path.read_bytes().splitlines() if path.exists() else []
    return [LabelledSession.model_validate_json(line) for line in lines]


def append_labelled_sessions(case: Case, sessions: Iterable[LabelledSession]) -> None:
    with (case.directory / FILE_NAME).open("a", encoding="utf-8") as file:
        file.writelines(f"{item.model_dump_json(exclude_defaults=True)}\n" for item in sessions)
