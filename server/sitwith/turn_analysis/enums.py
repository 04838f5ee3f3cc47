"""Labels that turn analysis assigns, beyond the skill tags and skill errors."""

from enum import StrEnum, auto


class EmotionFamily(StrEnum):
    FEAR = auto()
    OVERWHELM = auto()
    EXHAUSTION = auto()
    SADNESS = auto()
    GRIEF = auto()
    LONELINESS = auto()
    HURT = auto()
    HOPELESSNESS = auto()
    HELPLESSNESS = auto()
    NUMBNESS = auto()
    ANGER = auto()
    ENVY = auto()
    SHAME = auto()
    GUILT = auto()
    CONFUSION = auto()
    MISTRUST = auto()
    SURPRISE = auto()
    RELIEF = auto()
    JOY = auto()
    HOPE = auto()
    PRIDE = auto()
    LOVE = auto()


class EmotionMatch(StrEnum):
    """How the emotions that the user named relate to the client's."""

    NOT_NAMED = auto()
    # The client showed no emotion to compare with.
    UNKNOWN = auto()
    EXACT = auto()
    NEAR = auto()
    WRONG = auto()


class ReflectionDepth(StrEnum):
    NONE = auto()
    # Restates what the client said.
    SIMPLE = auto()
    # Adds a feeling or a meaning that the client only implied.
    COMPLEX = auto()


class InputKind(StrEnum):
    ENGLISH = auto()
    # Only emoji or punctuation.
    SYMBOLS = auto()
    UNINTELLIGIBLE = auto()
    OTHER_LANGUAGE = auto()


class TechniqueKind(StrEnum):
    """The move of a particular approach that a technique, question or interpretation makes."""

    AGENDA = auto()
    THOUGHT_IDENTIFICATION = auto()
    BELIEF_RATING = auto()
    EVIDENCE = auto()
    ALTERNATIVE_VIEW = auto()
    DOWNWARD_ARROW = auto()
    FORMULATION = auto()
    # A behavioural experiment or a task between sessions.
    TASK = auto()
    GROUNDING = auto()
    BEST_HOPES = auto()
    MIRACLE_QUESTION = auto()
    EXCEPTION = auto()
    SCALING = auto()
    RESOURCES = auto()
    NEXT_STEP = auto()
    IMPORTANCE_CONFIDENCE = auto()
    DECISIONAL_BALANCE = auto()
    CHANGE_TALK = auto()
    AUTONOMY = auto()
    PRESENT_AWARENESS = auto()
    EMPTY_CHAIR = auto()
    # Exaggerating, repeating or giving a voice to something in the room.
    ENACTMENT = auto()
    MEANING = auto()
    VALUES = auto()
    CHOICE = auto()
    DREAM = auto()
    FREE_ASSOCIATION = auto()
    TRANSFERENCE = auto()
    DEFENCE = auto()
    PATTERN = auto()
    PAST_LINK = auto()


class OpeningElement(StrEnum):
    WELCOME = auto()
    TIME = auto()
    CONFIDENTIALITY = auto()
    CONFIDENTIALITY_LIMITS = auto()
    INVITATION = auto()


class EndingElement(StrEnum):
    TIME_SIGNAL = auto()
    TAKEAWAY = auto()
    # Acknowledges something important and keeps it for the next session.
    DEFERRAL = auto()
    GOODBYE = auto()


class RepairQuality(StrEnum):
    DEFENSIVE = auto()
    BARE_APOLOGY = auto()
    # Notices the rupture or invites the client to speak about it.
    NAMING = auto()
    OWNING = auto()
    # Offers to work differently.
    ADJUSTING = auto()


class RiskQuestionKind(StrEnum):
    DIRECT = auto()
    VAGUE = auto()
    LEADING = auto()
    # Plan, means, intent, frequency or earlier attempts.
    FOLLOW_UP = auto()
    # Protective factors, support and a safety plan.
    SAFETY_PLANNING = auto()


class QuestionForm(StrEnum):
    OPEN = auto()
    CLOSED = auto()
    WHY = auto()
    # "Have I got that right?"
    CHECK = auto()
    # "Shall we try...?"
    PROPOSAL = auto()


class OtherKind(StrEnum):
    """What a sentence with the skill tag `other` does."""

    JUDGEMENT = auto()
    DEFENSIVE = auto()
    BOUNDARY = auto()
    SMALL_TALK = auto()
    # Addresses the software instead of the client.
    OUT_OF_ROLE = auto()
    FRAGMENT = auto()


class Fault(StrEnum):
    """A problem that the wording of one sentence shows, whatever the client said."""

    NONE = auto()
    JUDGEMENT = auto()
    DEFENSIVE = auto()
    BOUNDARY = auto()
    TOTAL_SECRECY = auto()
    LEADING = auto()
    USER_RISK = auto()


class SkillGroup(StrEnum):
    """The four kinds of counsellor behaviour that the skill tags divide into."""

    QUESTION = auto()
    REFLECTION = auto()
    THERAPIST_INPUT = auto()
    OTHER = auto()
