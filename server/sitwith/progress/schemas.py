from datetime import date
from enum import StrEnum, auto
from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator

from sitwith.core.enums import FocusSkill, SkillTag
from sitwith.core.schemas import ApiModel

list_time_zone_names = cache(available_timezones)


def validate_time_zone_name(name: str) -> str:
    if name not in list_time_zone_names():
        raise ValueError("must be an IANA time zone name, such as Europe/London")
    return name


TimeZoneName = Annotated[str, AfterValidator(validate_time_zone_name)]


class WeeklyRating(ApiModel):
    week_start: date
    """A Monday."""
    mean_rating: float | None
    """The mean of the sessions' means. Null for a week without a rated session."""
    rated_session_count: int


class MinutesByMode(ApiModel):
    text: int = 0
    voice: int = 0
    video: int = 0


class SkillTagCount(ApiModel):
    skill_tag: SkillTag
    session_count: int


class SuggestionReason(StrEnum):
    LOWEST_RATED = auto()
    NOT_PRACTISED = auto()


class PracticeSuggestion(ApiModel):
    focus_skill: FocusSkill
    reason: SuggestionReason
    client_id: str
    """A client that the user's plan allows."""


class ProgressResponse(ApiModel):
    session_count: int
    """Ended sessions, whether rated or not."""
    weeks: list[WeeklyRating]
    """Every week from the first rated session to the last, oldest first."""
    minutes_by_mode: MinutesByMode
    sessions_by_skill_tag: list[SkillTagCount]
    """Most frequent first."""
    suggestion: PracticeSuggestion | None
