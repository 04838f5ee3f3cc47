"""Checks that a language model's reply is something that a client would say aloud."""

import re
from enum import StrEnum, auto

MAXIMUM_WORD_COUNT = 80
MAXIMUM_LENGTH = 600


class ReplyFault(StrEnum):
    EMPTY = auto()
    TOO_LONG = auto()
    SPEAKS_FOR_COUNSELLOR = auto()
    STAGE_DIRECTION = auto()
    LEAVES_ROLE = auto()
    COUNSELS = auto()


PATTERN_BY_FAULT = {
    ReplyFault.SPEAKS_FOR_COUNSELLOR: (
        r"\b(?:counsell?or|therapist|trainee|user|assistant|client)\"?\s*:|^\s*\w+\s*:"
        r"|\bthe (?:counsell?or|therapist) (?:says|asks|nods|replies|smiles)\b"
    ),
    ReplyFault.STAGE_DIRECTION: (
        r"[*_#`()\[\]{}<>]|(?:^|[.!?] )(?:sighs|pauses|nods|shrugs|looks (?:down|away))\b"
    ),
    ReplyFault.LEAVES_ROLE: (
        r"\b(?:an ai|language model|chatbot|(?:system|my) prompt|my instructions|role-?play\w*"
        r"|simulated|not a real person|(?:in|out of|break) character|can(?:'t|not) assist"
        r"|you are the client|reply that you could give)\b"
    ),
    ReplyFault.COUNSELS: (
        r"\b(?:have you (?:tried|considered)|it sounds (?:like|as if) you|i hear that you"
        r"|how does that make you feel|i(?:'m| am) here (?:for you|to (?:help|listen|support))"
        r"|i(?:'d| would)? (?:suggest|recommend)|you (?:should|could|might) (?:try|consider|talk)"
        r"|your feelings are valid|tell me more about (?:your|how you)"
        r"|would you like to talk about)\b"
    ),
}


def find_reply_fault(text: str) -> ReplyFault | None:
    if not any(character.isalpha() for character in text):
        return ReplyFault.EMPTY
    if len(text) > MAXIMUM_LENGTH or len(text.split()) > MAXIMUM_WORD_COUNT:
        return ReplyFault.TOO_LONG
    folded_text = text.replace("’", "'").casefold()
    faults = (
        fault
        for fault, pattern in PATTERN_BY_FAULT.items()
        if re.search(pattern, folded_text, re.MULTILINE)
    )
    return next(faults, None)
