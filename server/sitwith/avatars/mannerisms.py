"""How a client moves in each expression."""

from collections.abc import Mapping
from dataclasses import dataclass

from sitwith.core.enums import Expression


@dataclass(frozen=True)
class Mannerisms:
    blink_interval_seconds: float = 3.4
    breath_seconds: float = 4.5
    nod_pixels: float = 3.5
    speech_motion_scale: float = 1
    # Expressions with the same `speech_smile` share their cached mouth layers.
    speech_smile: float = -0.15
    # A glance moves the gaze from the rest pose to this target and back.
    glance_x: float = -0.5
    glance_y: float = 0.2
    glance_seconds: float = 0.9


MANNERISMS: Mapping[Expression, Mannerisms] = {
    Expression.NEUTRAL: Mannerisms(speech_smile=0.15),
    Expression.ANXIOUS: Mannerisms(
        blink_interval_seconds=1.6,
        breath_seconds=2.6,
        nod_pixels=2.5,
        glance_x=-0.7,
        glance_seconds=0.6,
    ),
    Expression.SAD: Mannerisms(
        nod_pixels=2.5, speech_motion_scale=0.6, glance_x=-0.3, glance_y=0.8, glance_seconds=1.6
    ),
    Expression.TEARFUL: Mannerisms(
        blink_interval_seconds=1.9,
        breath_seconds=3.2,
        nod_pixels=2,
        speech_motion_scale=0.7,
        glance_x=0.4,
        glance_y=0.7,
        glance_seconds=1.3,
    ),
    Expression.IRRITATED: Mannerisms(
        blink_interval_seconds=4.2,
        breath_seconds=3.4,
        nod_pixels=0,
        speech_motion_scale=1.15,
        glance_x=0.8,
        glance_y=-0.1,
    ),
    # The rest pose looks away, so the glance is a moment of eye contact.
    Expression.WITHDRAWN: Mannerisms(
        nod_pixels=0, speech_motion_scale=0.4, glance_x=0.2, glance_y=0.2, glance_seconds=0.6
    ),
    Expression.WARM: Mannerisms(nod_pixels=4, speech_smile=0.55, glance_x=0.4, glance_seconds=0.6),
}
