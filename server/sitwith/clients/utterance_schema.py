"""The units of authored speech in a case, and their compact YAML notation."""

import hashlib
import re
from collections.abc import Iterator
from enum import StrEnum, auto
from functools import cached_property
from typing import Annotated

from pydantic import BaseModel, BeforeValidator, ConfigDict, Field, model_validator

ELABORATION_SEPARATOR = ">>"
NONVERBAL_CUE_PATTERN = re.compile(r"\((?P<nonverbal_cue>[^)]+)\)\s*(?P<text>.*)", re.DOTALL)


class CaseModel(BaseModel):
    model_config = ConfigDict(frozen=True, extra="forbid", str_strip_whitespace=True)


class DisclosureLevel(StrEnum):
    FACTUAL = auto()
    EMOTIONAL = auto()
    CORE_BELIEF = auto()

    @property
    def depth(self) -> int:
        """0 for factual, 1 for emotional and 2 for a core belief."""
        return list(DisclosureLevel).index(self)


def _split_on_commas(value: object) -> object:
    return value.split(",") if isinstance(value, str) else value


def _wrap_in_list(value: object) -> object:
    return [value] if isinstance(value, str) else value


WordList = Annotated[tuple[str, ...], BeforeValidator(_split_on_commas)]


class Utterance(CaseModel):
    """Written as `(Non-verbal cue) Spoken text >> What the client says if invited to go on`."""

    text: str = Field(min_length=1)
    nonverbal_cue: str | None = None
    elaboration: "Utterance | None" = None

    @model_validator(mode="before")
    @classmethod
    def parse_notation(cls, value: object) -> object:
        fields = {"text": value} if isinstance(value, str) else value
        if not isinstance(fields, dict) or not isinstance(fields.get("text"), str):
            return value
        text, _, elaboration = fields["text"].partition(ELABORATION_SEPARATOR)
        cue_match = NONVERBAL_CUE_PATTERN.fullmatch(text.strip())
        parsed_fields = cue_match.groupdict() if cue_match else {"text": text}
        return {"elaboration": elaboration or None, **fields, **parsed_fields}

    @cached_property
    def id(self) -> str:
        """A digest of `text`, so a stored state stays valid when a case is reordered."""
        return hashlib.blake2s(self.text.encode(), digest_size=4).hexdigest()

    def iterate_chain(self) -> Iterator["Utterance"]:
        """Yield this utterance and then each successive elaboration."""
        yield self
        if self.elaboration:
            yield from self.elaboration.iterate_chain()


Alternatives = Annotated[tuple[Utterance, ...], BeforeValidator(_wrap_in_list), Field(min_length=1)]
# Keyed like `Disclosure.follow_ups`. A later alternative is spoken when the question recurs.
Answers = dict[str, Alternatives]


class ExampleResponses(CaseModel):
    reflection: str
    open_question: str


class Disclosure(Utterance):
    """Something that the client volunteers, with the answers to questions about it."""

    level: DisclosureLevel = DisclosureLevel.FACTUAL
    # Adjectives, strongest first. The first corrects a wrongly named feeling.
    emotions: WordList = Field(min_length=1)
    key_phrase: str
    reflection: str
    open_question: str
    # How the client agrees with a reflection of this disclosure, and then turns to the next one.
    confirmation: Utterance | None = None
    transition: Utterance | None = None
    # Keyed by an intent id, or by example questions that each end in a question mark.
    follow_ups: dict[str, Utterance] = {}
    is_risk_cue: bool = False

    @property
    def example_responses(self) -> ExampleResponses:
        return ExampleResponses(reflection=self.reflection, open_question=self.open_question)


class SpecificReply(Utterance):
    """A reply written for a likely turn that nothing else in the case fits."""

    # Short wordings of what a counsellor might say to get this reply.
    prompts: tuple[str, ...] = ()
    # The id of the utterance that has to have been spoken for this one to make sense.
    after: str | None = None
    # A client at risk says it only once they have answered a direct question.
    follows_risk_disclosure: bool = False


def parse_answer_key(key: str) -> tuple[tuple[str, ...], str | None]:
    """Split `Question? Question? intent_id` into its example questions and its intent id."""
    *questions, intent_id = (part.strip() for part in key.split("?"))
    return tuple(questions), intent_id or None


def find_root_utterances(value: object) -> Iterator[Utterance]:
    """Yield the utterances in any part of a case, without their elaborations and follow-ups."""
    if isinstance(value, Utterance):
        yield value
    elif isinstance(value, BaseModel | dict):
        yield from find_root_utterances(tuple(dict(value).values()))
    elif isinstance(value, tuple):
        for item in value:
            yield from find_root_utterances(item)
