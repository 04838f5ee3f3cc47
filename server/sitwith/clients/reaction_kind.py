"""The kinds of reaction that every case words in its client's own voice."""

from enum import StrEnum, auto


class ReactionKind(StrEnum):
    # Reactions to a reflection, a summary or an interpretation.
    AGREEMENT = auto()
    GUARDED_AGREEMENT = auto()
    STRONG_AGREEMENT = auto()
    PARTIAL_AGREEMENT = auto()
    SUMMARY_AGREEMENT = auto()
    EMOTION_CONFIRMED = auto()
    EMOTION_CORRECTED = auto()
    INTERPRETATION_CONSIDERED = auto()
    INTERPRETATION_RESISTED = auto()
    STOCK_PHRASE = auto()

    # Reactions to the form of a question.
    UNSURE = auto()
    DENIAL = auto()
    OPTION_CHOSEN = auto()
    BOTH_OPTIONS = auto()
    CONSENT = auto()
    HESITATION = auto()
    ASK_BACK = auto()
    REPEATED_QUESTION = auto()
    MULTIPLE_QUESTIONS = auto()
    LEADING_QUESTION = auto()
    JARGON = auto()

    # Reactions to other skills and to skill errors.
    GREETING = auto()
    VALIDATION = auto()
    CHALLENGE = auto()
    IMMEDIACY = auto()
    INFORMATION = auto()
    SELF_DISCLOSURE = auto()
    ROLE_REVERSAL = auto()
    APOLOGY = auto()
    ADVICE = auto()
    REASSURANCE = auto()
    JUDGEMENT = auto()
    DEFENSIVENESS = auto()
    BOUNDARY = auto()
    AWKWARD_SILENCE = auto()
    TIME_SIGNAL = auto()
    GOODBYE = auto()

    # Reactions to turns that are not counselling.
    OUT_OF_ROLE = auto()
    OFF_TOPIC = auto()
    UNINTELLIGIBLE = auto()
    OTHER_LANGUAGE = auto()
    USER_AT_RISK = auto()

    # The pacing of disclosure.
    THEME_CHANGE = auto()
    THEME_LOCKED = auto()
    CONFIDING = auto()
    RECHECK = auto()
    PULL_BACK = auto()
    NOTHING_TO_ADD = auto()

    RUPTURE_START = auto()
    RUPTURE_ACTIVE = auto()
    RUPTURE_BARE_APOLOGY = auto()
    RUPTURE_ACKNOWLEDGED = auto()
    RUPTURE_REPAIRED = auto()
