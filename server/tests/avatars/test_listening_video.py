from io import BytesIO
from itertools import pairwise

import av
import pytest

from sitwith.avatars.animation import FRAME_RATE, LISTENING_LOOP_SECONDS, plan_listening_poses
from sitwith.avatars.poses import REST_POSES
from sitwith.avatars.rasterizer import ViewBox
from sitwith.avatars.video import render_listening_video, render_reply_clip
from sitwith.core.enums import Expression
from tests.avatars.footage import (
    AVATAR_ID,
    SAME_POSE_DIFFERENCE,
    SAMPLE_RATE,
    are_eyes_open,
    decode_frames,
    is_mouth_open,
    measure_difference,
    synthesize_speech,
)

LOOP_FRAME_COUNT = LISTENING_LOOP_SECONDS * FRAME_RATE


@pytest.fixture(scope="module")
def video():
    return render_listening_video(AVATAR_ID, Expression.NEUTRAL)


@pytest.fixture(scope="module")
def frames():
    two_loops = render_listening_video(AVATAR_ID, Expression.NEUTRAL, 2 * LISTENING_LOOP_SECONDS)
    return decode_frames(two_loops)


def render_reply_frames(expression, previous_expression):
    samples = synthesize_speech("I suppose so")
    clip = render_reply_clip(AVATAR_ID, expression, samples, SAMPLE_RATE, previous_expression)
    return decode_frames(clip)


def test_video_outlasts_a_ten_minute_session(video):
    with av.open(BytesIO(video)) as container:
        assert container.duration / av.time_base > 600


def test_video_is_smaller_than_six_megabytes(video):
    assert len(video) < 6_000_000


def test_video_has_no_audio_track(video):
    with av.open(BytesIO(video)) as container:
        assert [stream.type for stream in container.streams] == ["video"]


def test_timestamps_are_evenly_spaced_across_loops(video):
    with av.open(BytesIO(video)) as container:
        times = [packet.pts * packet.time_base for packet in container.demux() if packet.size]

    assert {(later - earlier) * FRAME_RATE for earlier, later in pairwise(times)} == {1}


def test_loop_ends_in_the_pose_in_which_it_restarts(frames):
    difference = measure_difference(frames[LOOP_FRAME_COUNT - 1], frames[LOOP_FRAME_COUNT])

    assert difference < SAME_POSE_DIFFERENCE


def test_picture_changes_in_every_half_second(frames):
    differences = [measure_difference(*pair) for pair in pairwise(frames[:: FRAME_RATE // 2])]

    assert min(differences) > 0.05


def test_mouth_stays_closed(frames):
    assert not any(map(is_mouth_open, frames))


def test_client_blinks_at_a_natural_rate(frames):
    states = map(are_eyes_open, frames[:LOOP_FRAME_COUNT])

    blink_count = sum(was_open and not is_open for was_open, is_open in pairwise(states))

    assert 2 <= blink_count <= 4


def test_client_nods(frames):
    nose = ViewBox(x=-20, y=36, width=40, height=26)

    excursion = max(measure_difference(frames[0], frame, nose) for frame in frames)

    assert excursion > 3 * SAME_POSE_DIFFERENCE


def test_reply_starts_in_the_listening_pose_of_the_previous_expression(frames):
    reply_frames = render_reply_frames(Expression.WITHDRAWN, Expression.NEUTRAL)

    assert measure_difference(frames[0], reply_frames[0]) < SAME_POSE_DIFFERENCE


def test_reply_ends_in_the_listening_pose_of_its_expression(frames):
    reply_frames = render_reply_frames(Expression.NEUTRAL, Expression.WITHDRAWN)

    assert measure_difference(reply_frames[-1], frames[0]) < SAME_POSE_DIFFERENCE


@pytest.mark.parametrize("expression", Expression)
def test_body_stays_within_four_pixels_of_the_rest_pose(expression):
    for pose in plan_listening_poses(expression):
        assert tuple(pose.body) == pytest.approx(tuple(REST_POSES[expression].body), abs=4)
