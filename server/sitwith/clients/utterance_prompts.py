"""What a counsellor might say to get each utterance of a case."""

from pydantic import BaseModel

from sitwith.clients.case_schema import Case

FILE_NAME = "prompts.jsonl"


class UtterancePrompts(BaseModel):
    utterance_id: str
    # The utterance that introduces whatever this one takes for granted. None if it stands alone.
    prerequisite_id: str | None = None
    # Other utterances about which a counsellor is likely to ask one of the prompts.
    predecessor_ids: tuple[str, ...] = ()
    # Once one of these has been spoken, this utterance would contradict it.
    conflict_ids: tuple[str, ...] = ()
    prompts: tuple[str, ...]


def load_utterance_prompts(case: Case) -> dict[str, UtterancePrompts]:
    """Return the prompts by utterance id. A case needs none, but is understood better with them."""
    path = case.directory / FILE_NAME
    lines = path.read_bytes().splitlines() if path.exists() else []
    return {item.utterance_id: item for item in map(UtterancePrompts.model_validate_json, lines)}
