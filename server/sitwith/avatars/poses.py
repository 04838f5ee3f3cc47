"""The parameters that pose a drawing, and the rest pose of each expression."""

from collections.abc import Mapping
from typing import NamedTuple, TypeVar

from sitwith.core.enums import Expression


class EyePose(NamedTuple):
    """Parameters of the eye and brow layers. Each is between -1 and 1."""

    lid_closure: float = 0  # Negative values widen the eyes.
    lid_slant: float = 0  # Positive values lower the outer end, negative values the inner end.
    lower_lid_raise: float = 0
    gaze_x: float = 0
    gaze_y: float = 0
    inner_brow_raise: float = 0
    outer_brow_raise: float = 0
    brow_furrow: float = 0
    cheek_raise: float = 0
    tear_opacity: float = 0


class MouthPose(NamedTuple):
    """Parameters of the mouth layer. Each is between -1 and 1."""

    opening: float = 0
    stretch: float = 0  # Negative values round the lips.
    teeth_exposure: float = 0
    smile: float = 0
    lip_pressure: float = 0
    skew: float = 0
    chin_tension: float = 0


class BodyPose(NamedTuple):
    """Weights of the warp fields: `roll` in degrees, the others in pixels."""

    yaw: float = 0
    pitch: float = 0  # Positive values lower the face.
    roll: float = 0
    lean: float = 0
    head_drop: float = 0
    shoulder_raise: float = 0
    jaw_drop: float = 0
    brow_lift: float = 0


class Pose(NamedTuple):
    eyes: EyePose
    mouth: MouthPose
    body: BodyPose


REST_POSES: Mapping[Expression, Pose] = {
    Expression.NEUTRAL: Pose(
        EyePose(lid_closure=0.03, lower_lid_raise=0.12), MouthPose(smile=0.2), BodyPose()
    ),
    Expression.ANXIOUS: Pose(
        EyePose(
            lid_closure=-0.15,
            gaze_x=0.3,
            inner_brow_raise=0.95,
            outer_brow_raise=0.3,
            brow_furrow=0.7,
        ),
        MouthPose(stretch=0.4, smile=-0.24, lip_pressure=0.8, skew=-0.6),
        BodyPose(yaw=-4, head_drop=2, shoulder_raise=9),
    ),
    Expression.SAD: Pose(
        EyePose(
            lid_closure=0.22,
            lid_slant=0.9,
            gaze_y=0.3,
            inner_brow_raise=0.7,
            outer_brow_raise=-0.6,
            brow_furrow=0.3,
        ),
        MouthPose(smile=-0.5, chin_tension=0.3),
        BodyPose(pitch=4, roll=-3, head_drop=3, shoulder_raise=-4),
    ),
    Expression.TEARFUL: Pose(
        EyePose(
            lid_closure=0.14,
            lid_slant=1,
            lower_lid_raise=0.4,
            gaze_y=0.1,
            inner_brow_raise=0.9,
            outer_brow_raise=-0.6,
            brow_furrow=0.9,
            tear_opacity=1,
        ),
        MouthPose(stretch=0.2, smile=-0.6, lip_pressure=0.4, chin_tension=1),
        BodyPose(pitch=3, roll=2, head_drop=4, shoulder_raise=3),
    ),
    Expression.IRRITATED: Pose(
        EyePose(
            lid_closure=0.2,
            lid_slant=-0.8,
            lower_lid_raise=0.45,
            gaze_x=-0.2,
            inner_brow_raise=-0.8,
            outer_brow_raise=0.2,
            brow_furrow=1,
        ),
        MouthPose(stretch=-0.14, smile=-0.3, lip_pressure=1, skew=0.4, chin_tension=0.4),
        BodyPose(yaw=5, pitch=-1, head_drop=-1, shoulder_raise=3),
    ),
    Expression.WITHDRAWN: Pose(
        EyePose(
            lid_closure=0.5,
            lid_slant=0.3,
            lower_lid_raise=-0.2,
            gaze_x=-0.6,
            gaze_y=1,
            inner_brow_raise=0.05,
            outer_brow_raise=-0.6,
        ),
        MouthPose(stretch=-0.2, smile=-0.14, lip_pressure=0.4),
        BodyPose(yaw=-14, pitch=9, roll=-2, lean=-2, head_drop=7, shoulder_raise=-5),
    ),
    Expression.WARM: Pose(
        EyePose(
            lid_closure=0.04,
            lower_lid_raise=0.75,
            inner_brow_raise=0.22,
            outer_brow_raise=0.05,
            cheek_raise=1,
        ),
        MouthPose(stretch=0.7, smile=0.95, lip_pressure=0.2),
        BodyPose(roll=3, pitch=-1),
    ),
}

PosePart = TypeVar("PosePart", EyePose, MouthPose, BodyPose)


def interpolate_pose(start: PosePart, end: PosePart, progress: float) -> PosePart:
    """Interpolate linearly. Values are rounded so that near-equal poses share a cached layer."""
    values = (
        round(float(start_value + (end_value - start_value) * progress), 2)
        for start_value, end_value in zip(start, end, strict=True)
    )
    return type(start)(*values)
