"""Enumerations that more than one package uses."""

from enum import StrEnum, auto


class Approach(StrEnum):
    PERSON_CENTRED = auto()
    CBT = auto()
    PSYCHODYNAMIC = auto()
    INTEGRATIVE = auto()
    SOLUTION_FOCUSED = auto()
    MOTIVATIONAL_INTERVIEWING = auto()
    GESTALT = auto()
    EXISTENTIAL = auto()


class SessionMode(StrEnum):
    TEXT = auto()
    VOICE = auto()
    VIDEO = auto()


class FocusSkill(StrEnum):
    OPENING = auto()
    SILENCE = auto()
    RUPTURE = auto()
    INTERVENTION = auto()
    ENDING = auto()


class SessionState(StrEnum):
    SETUP = auto()
    LIVE = auto()
    ENDED = auto()
    FEEDBACK_PENDING = auto()
    FEEDBACK_READY = auto()
    FEEDBACK_FAILED = auto()


class EndReason(StrEnum):
    USER = auto()
    CAP = auto()
    CREDITS = auto()
    ERROR = auto()


class EndDetail(StrEnum):
    IDLE_TIMEOUT = auto()
    CONNECTION_LOST = auto()
    SERVER_ERROR = auto()


class Speaker(StrEnum):
    USER = auto()
    CLIENT = auto()


class ReportReason(StrEnum):
    OFFENSIVE = auto()
    UNSAFE = auto()
    IRRELEVANT = auto()
    OTHER = auto()


class Difficulty(StrEnum):
    STARTER = auto()
    ADVANCED = auto()


class Plan(StrEnum):
    FREE = auto()
    STANDARD = auto()
    PRO = auto()
    MAX = auto()


class Expression(StrEnum):
    """The client's outward emotion. It selects the face in video and the pace of speech."""

    NEUTRAL = auto()
    ANXIOUS = auto()
    SAD = auto()
    TEARFUL = auto()
    IRRITATED = auto()
    WITHDRAWN = auto()
    WARM = auto()


class SkillTag(StrEnum):
    OPENING = auto()
    MINIMAL_ENCOURAGER = auto()
    SILENCE = auto()
    PARAPHRASE = auto()
    EMPATHIC_REFLECTION = auto()
    SUMMARY = auto()
    OPEN_QUESTION = auto()
    CLOSED_QUESTION = auto()
    VALIDATION = auto()
    REASSURANCE = auto()
    IMMEDIACY = auto()
    SELF_DISCLOSURE = auto()
    CHALLENGE = auto()
    INTERPRETATION = auto()
    TECHNIQUE = auto()
    INFORMATION = auto()
    ADVICE = auto()
    RUPTURE_REPAIR = auto()
    RISK_ASSESSMENT = auto()
    ENDING = auto()
    OTHER = auto()


class SkillErrorCode(StrEnum):
    PREMATURE_ADVICE = auto()
    FALSE_REASSURANCE = auto()
    MULTIPLE_QUESTIONS = auto()
    LEADING_QUESTION = auto()
    VERBATIM_REPETITION = auto()
    INACCURATE_REFLECTION = auto()
    MISSED_EMOTION = auto()
    JUDGEMENTAL_LANGUAGE = auto()
    DEFENSIVE_RESPONSE = auto()
    BOUNDARY_VIOLATION = auto()
    MISSED_RISK_CUE = auto()
