from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from itertools import combinations, pairwise

import av
import numpy as np
import pytest
from scipy.signal import correlate, resample_poly

from sitwith.avatars.animation import FRAME_RATE
from sitwith.avatars.drawing import UnknownAvatarError
from sitwith.avatars.rasterizer import ViewBox
from sitwith.avatars.video import MINIMUM_CLIP_SECONDS, render_reply_clip
from sitwith.core.enums import Expression
from tests.avatars.footage import (
    AVATAR_ID,
    DIFFERENT_POSE_DIFFERENCE,
    SAME_POSE_DIFFERENCE,
    SAMPLE_RATE,
    are_eyes_open,
    create_silence,
    decode_frames,
    is_mouth_open,
    measure_difference,
    synthesize_speech,
)

SILENCE_SECONDS = 1
SILENCE_FRAME_COUNT = SILENCE_SECONDS * FRAME_RATE
TOLERANCE_FRAME_COUNT = 2


def render_clip(samples, expression=Expression.NEUTRAL, previous_expression=None):
    return render_reply_clip(AVATAR_ID, expression, samples, SAMPLE_RATE, previous_expression)


@pytest.fixture(scope="module")
def samples():
    silence = create_silence(SILENCE_SECONDS)
    return np.concatenate([silence, synthesize_speech("I feel tired all the day"), silence])


@pytest.fixture(scope="module")
def clip(samples):
    return render_clip(samples)


@pytest.fixture(scope="module")
def frames(clip):
    return decode_frames(clip)


@pytest.fixture(scope="module")
def open_mouth_indices(frames):
    return [index for index, frame in enumerate(frames) if is_mouth_open(frame)]


def test_mouth_first_opens_within_two_frames_of_the_speech_starting(open_mouth_indices):
    assert open_mouth_indices[0] == pytest.approx(SILENCE_FRAME_COUNT, abs=TOLERANCE_FRAME_COUNT)


def test_mouth_closes_within_two_frames_of_the_speech_ending(frames, open_mouth_indices):
    last_speech_index = len(frames) - SILENCE_FRAME_COUNT - 1

    assert open_mouth_indices[-1] == pytest.approx(last_speech_index, abs=TOLERANCE_FRAME_COUNT)


def test_mouth_is_open_for_most_of_the_speech(frames, open_mouth_indices):
    speech_frame_count = len(frames) - 2 * SILENCE_FRAME_COUNT

    assert len(open_mouth_indices) > 0.8 * speech_frame_count


def test_mouth_is_closed_during_a_pause_between_words():
    word = synthesize_speech("Well")
    pause_start_index = len(word) * FRAME_RATE // SAMPLE_RATE

    frames = decode_frames(render_clip(np.concatenate([word, create_silence(1), word])))

    pause_frames = frames[pause_start_index : pause_start_index + FRAME_RATE]
    assert not any(map(is_mouth_open, pause_frames[TOLERANCE_FRAME_COUNT:-TOLERANCE_FRAME_COUNT]))


def test_audio_track_is_not_delayed_by_encoding(clip, samples):
    with av.open(BytesIO(clip)) as container:
        decoded = np.concatenate([frame.to_ndarray()[0] for frame in container.decode(audio=0)])

    delay_sample_count = correlate(decoded, samples.astype(float)).argmax() - (len(samples) - 1)

    assert delay_sample_count == 0


def test_client_blinks_while_speaking(frames):
    blink_frame_count = sum(not are_eyes_open(frame) for frame in frames)

    assert 0 < blink_frame_count < len(frames) / 5


def test_head_moves_gradually_while_speaking(frames):
    hairline = ViewBox(x=-90, y=-110, width=180, height=40)

    excursion = max(measure_difference(frames[0], frame, hairline) for frame in frames)
    largest_step = max(measure_difference(*pair, hairline) for pair in pairwise(frames))

    assert excursion > 2 * SAME_POSE_DIFFERENCE
    assert largest_step < excursion / 3


def test_every_expression_gives_a_different_face():
    last_frames = [
        decode_frames(render_clip(create_silence(0.5), expression))[-1] for expression in Expression
    ]

    differences = [measure_difference(*pair) for pair in combinations(last_frames, 2)]

    assert min(differences) > DIFFERENT_POSE_DIFFERENCE


def test_expression_changes_gradually():
    frames = decode_frames(render_clip(create_silence(1), Expression.WITHDRAWN, Expression.WARM))

    largest_step = max(measure_difference(*pair) for pair in pairwise(frames))

    assert largest_step < measure_difference(frames[0], frames[-1]) / 3


def test_consecutive_clips_join_in_the_same_pose_without_silence_between_them():
    first_frames = decode_frames(render_clip(synthesize_speech("I saw her car"), Expression.SAD))
    second_frames = decode_frames(render_clip(synthesize_speech("After all that"), Expression.SAD))

    assert measure_difference(first_frames[-1], second_frames[0]) < SAME_POSE_DIFFERENCE


def test_no_frame_is_darker_than_the_others(frames):
    brightness = [frame.mean() for frame in frames]

    assert min(brightness) > 0.97 * max(brightness) > 100


def test_clip_is_h264_with_aac(clip):
    with av.open(BytesIO(clip)) as container:
        assert [stream.codec_context.name for stream in container.streams] == ["h264", "aac"]


def test_index_precedes_the_media_data(clip):
    assert clip.index(b"moov") < clip.index(b"mdat")


def test_concurrent_renders_give_identical_bytes(clip, samples):
    with ThreadPoolExecutor() as executor:
        assert set(executor.map(render_clip, [samples] * 3)) == {clip}


@pytest.mark.parametrize("sample_rate", [22_050, 24_000])
def test_frame_count_is_independent_of_the_sample_rate(samples, frames, sample_rate):
    resampled = resample_poly(samples.astype(float), sample_rate, SAMPLE_RATE).astype(np.int16)

    clip = render_reply_clip(AVATAR_ID, Expression.NEUTRAL, resampled, sample_rate)

    assert len(decode_frames(clip)) == len(frames)


def test_empty_audio_gives_a_clip_of_the_minimum_duration():
    assert len(decode_frames(render_clip(create_silence(0)))) == MINIMUM_CLIP_SECONDS * FRAME_RATE


def test_unknown_avatar_id_is_rejected():
    with pytest.raises(UnknownAvatarError, match="nobody"):
        render_reply_clip("nobody", Expression.NEUTRAL, create_silence(1), SAMPLE_RATE)
