"""Plans the pose of every frame. All footage starts and ends in an expression's rest pose."""

import zlib
from collections.abc import Sequence
from typing import NamedTuple

import numpy as np

from sitwith.avatars.easing import FloatArray, ease_between, ease_in_and_out
from sitwith.avatars.lip_sync import VISEME_POSES, Viseme
from sitwith.avatars.mannerisms import MANNERISMS, Mannerisms
from sitwith.avatars.poses import REST_POSES, BodyPose, EyePose, MouthPose, Pose, interpolate_pose
from sitwith.core.enums import Expression

FRAME_RATE = 20
LISTENING_LOOP_SECONDS = 10
FACE_TRANSITION_SECONDS = 0.3
BODY_TRANSITION_SECONDS = 0.7
BLINK_LID_CLOSURES = (0.55, 1, 0.55)
BREATH_HEIGHT_PIXELS = 1.5
# The compositor redraws only what moved, so breathing and head movement advance in sub-pixel steps.
BREATH_STEP_PIXELS = 0.3
HEAD_STEP_PIXELS = 0.4
ROLL_PIXELS_PER_DEGREE = 3
JAW_DROP_PIXELS = 4


class Motion(NamedTuple):
    """Departures from the rest pose, with one value per frame."""

    blink: FloatArray
    glance: FloatArray
    breath: FloatArray
    yaw: FloatArray
    pitch: FloatArray
    roll: FloatArray
    brow_lift: FloatArray


def plan_listening_poses(expression: Expression) -> list[Pose]:
    """Return one seamless loop. It stays near the rest pose, as a reply can start at any frame."""
    mannerisms = MANNERISMS[expression]
    times = np.arange(LISTENING_LOOP_SECONDS * FRAME_RATE, dtype=np.float64) / FRAME_RATE
    glance = ease_in_and_out(times, 5, 5 + mannerisms.glance_seconds, 0.1)
    head_turn = ease_in_and_out(times, 5, 5.4 + mannerisms.glance_seconds, 0.5)
    sway = ease_in_and_out(times, 6.2, 9, 1.4) * 1.6
    nods = (
        ease_in_and_out(times, 1.6, 2.3, 0.35)
        + ease_in_and_out(times, 2.3, 2.9, 0.3) * 0.6
        + ease_in_and_out(times, 8.1, 9.1, 0.5) * 0.8
    )
    motion = Motion(
        blink=_plan_blinks(len(times), 0.9, mannerisms, np.random.default_rng(0)),
        glance=glance,
        breath=_plan_breathing(times, LISTENING_LOOP_SECONDS, mannerisms),
        yaw=sway + head_turn * (mannerisms.glance_x - REST_POSES[expression].eyes.gaze_x) * 2,
        pitch=nods * mannerisms.nod_pixels,
        roll=ease_in_and_out(times, 0, 5, 1.3) * 0.7,
        brow_lift=ease_in_and_out(times, 1.3, 2.9, 0.5) * mannerisms.nod_pixels * 0.4,
    )
    return _apply_motion([REST_POSES[expression]] * len(times), motion, mannerisms)


def plan_reply_poses(
    visemes: Sequence[Viseme], expression: Expression, previous_expression: Expression
) -> list[Pose]:
    """Return one pose per viseme, from the rest pose of `previous_expression` to `expression`'s."""
    mannerisms = MANNERISMS[expression]
    times = np.arange(len(visemes), dtype=np.float64) / FRAME_RATE
    start, end = REST_POSES[previous_expression], REST_POSES[expression]
    face_progress = ease_between(times, 0, min(FACE_TRANSITION_SECONDS, times[-1]))
    body_progress = ease_between(times, 0, min(BODY_TRANSITION_SECONDS, times[-1]))
    # Each mouth is halfway between its own viseme and the next, as lips move ahead of the sound.
    # Two silences at each end close the mouth in the first and last frames.
    padded_visemes = [Viseme.SILENCE] * 2 + list(visemes[2:-1]) + [Viseme.SILENCE] * 2
    poses = []
    for index in range(len(times)):
        rest_mouth = interpolate_pose(start.mouth, end.mouth, face_progress[index])
        mouth, next_mouth = (
            _shape_mouth(rest_mouth, viseme, mannerisms)
            for viseme in padded_visemes[index : index + 2]
        )
        poses.append(
            Pose(
                eyes=interpolate_pose(start.eyes, end.eyes, face_progress[index]),
                mouth=interpolate_pose(mouth, next_mouth, 0.5),
                body=interpolate_pose(start.body, end.body, body_progress[index]),
            )
        )
    # Seeding from the speech varies the movement between clips and keeps each clip reproducible.
    generator = np.random.default_rng(zlib.crc32("".join(visemes).encode()))
    openings = np.array([pose.mouth.opening for pose in poses])
    motion = _plan_speech_motion(times, openings, mannerisms, generator)
    return _apply_motion(poses, motion, mannerisms)


def _plan_speech_motion(
    times: FloatArray, openings: FloatArray, mannerisms: Mannerisms, generator: np.random.Generator
) -> Motion:
    duration = float(times[-1])
    amplitude = ease_in_and_out(times, 0, duration, 0.6) * mannerisms.speech_motion_scale
    yaw_phase, roll_phase = generator.uniform(0, 2 * np.pi, 2)
    # The head and brows follow the smoothed mouth opening, which peaks on stressed syllables.
    kernel = np.hanning(11)
    emphasis = np.convolve(np.pad(openings, len(kernel) // 2), kernel / kernel.sum(), "valid")
    glance_start = round(generator.uniform(0.4, 1.6), 1)
    glance_end = glance_start + mannerisms.glance_seconds
    has_glance = glance_end < duration - 0.3
    return Motion(
        blink=_plan_blinks(len(times), generator.uniform(0.4, 1.4), mannerisms, generator),
        glance=ease_in_and_out(times, glance_start, glance_end, 0.1) * has_glance,
        breath=_plan_breathing(times, duration, mannerisms),
        yaw=amplitude * np.sin(times * 1.7 + yaw_phase) * 3.5,
        pitch=amplitude * (0.35 - emphasis) * 9,
        roll=amplitude * np.sin(times * 1.1 + roll_phase),
        brow_lift=amplitude * ease_between(emphasis, 0.4, 0.7) * 2.5,
    )


def _plan_blinks(
    frame_count: int, first_time: float, mannerisms: Mannerisms, generator: np.random.Generator
) -> FloatArray:
    closures = np.zeros(frame_count)
    index = round(first_time * FRAME_RATE)
    while index + len(BLINK_LID_CLOSURES) < frame_count:
        closures[index : index + len(BLINK_LID_CLOSURES)] = BLINK_LID_CLOSURES
        index += round(mannerisms.blink_interval_seconds * generator.uniform(0.7, 1.3) * FRAME_RATE)
    return closures


def _plan_breathing(times: FloatArray, duration: float, mannerisms: Mannerisms) -> FloatArray:
    """Fit a whole number of breaths into `duration`. A short clip gets one shallow breath."""
    breath_count = duration / mannerisms.breath_seconds
    phase = times / duration * max(1, round(breath_count))
    height: FloatArray = np.sin(np.pi * phase) ** 2 * BREATH_HEIGHT_PIXELS * min(1, breath_count)
    return np.round(height / BREATH_STEP_PIXELS) * BREATH_STEP_PIXELS


def _shape_mouth(rest_mouth: MouthPose, viseme: Viseme, mannerisms: Mannerisms) -> MouthPose:
    if viseme is Viseme.SILENCE:
        return rest_mouth
    return VISEME_POSES[viseme]._replace(smile=mannerisms.speech_smile)


def _apply_motion(poses: Sequence[Pose], motion: Motion, mannerisms: Mannerisms) -> list[Pose]:
    motion = _quantize_head_motion(motion)
    return [
        pose._replace(
            eyes=_move_eyes(pose.eyes, motion.glance[index], motion.blink[index], mannerisms),
            body=_move_body(pose, motion, index),
        )
        for index, pose in enumerate(poses)
    ]


def _quantize_head_motion(motion: Motion) -> Motion:
    """Hold the head until it has moved `HEAD_STEP_PIXELS`. The first and last frames stay exact."""
    values = np.column_stack([motion.yaw, motion.pitch, motion.roll, motion.brow_lift])
    for index in range(1, len(values) - 1):
        displacements = abs(values[index] - values[index - 1]) * [1, 1, ROLL_PIXELS_PER_DEGREE, 1]
        if displacements.max() < HEAD_STEP_PIXELS:
            values[index] = values[index - 1]
    yaw, pitch, roll, brow_lift = values.T
    return motion._replace(yaw=yaw, pitch=pitch, roll=roll, brow_lift=brow_lift)


def _move_eyes(eyes: EyePose, glance: float, blink: float, mannerisms: Mannerisms) -> EyePose:
    glancing_eyes = eyes._replace(
        gaze_x=mannerisms.glance_x,
        gaze_y=mannerisms.glance_y,
        # The upper lid follows the iris downwards.
        lid_closure=eyes.lid_closure + (mannerisms.glance_y - eyes.gaze_y) * 0.35,
    )
    open_eyes = interpolate_pose(eyes, glancing_eyes, glance)
    return interpolate_pose(open_eyes, open_eyes._replace(lid_closure=1), blink)


def _move_body(pose: Pose, motion: Motion, index: int) -> BodyPose:
    return pose.body._replace(
        yaw=pose.body.yaw + motion.yaw[index],
        pitch=pose.body.pitch + motion.pitch[index],
        roll=pose.body.roll + motion.roll[index],
        shoulder_raise=pose.body.shoulder_raise + motion.breath[index],
        jaw_drop=pose.mouth.opening * JAW_DROP_PIXELS,
        brow_lift=motion.brow_lift[index],
    )
