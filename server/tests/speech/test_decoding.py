from contextlib import suppress
from io import BytesIO

import av
import numpy as np
import pytest
from hypothesis import given, settings, strategies

from dev.audio_files import create_silence, encode_audio_file, synthesize_text
from sitwith.core.errors import AppError
from sitwith.speech.audio import SAMPLE_RATE, build_frame, encode_wav
from sitwith.speech.decoding import MAX_AUDIO_SECONDS, decode_audio
from sitwith.speech.errors import AudioEmptyError, AudioTooLongError, AudioUnreadableError
from tests.support.audio import get_seconds

TEXT = "Take your time."


def encode_speech(container_format, codec_name, layout="mono"):
    buffer = BytesIO()
    with av.open(buffer, "w", format=container_format) as container:
        stream = container.add_stream(codec_name, SAMPLE_RATE, layout=layout)
        container.mux(stream.encode(build_frame(synthesize_text(TEXT), SAMPLE_RATE)))
        container.mux(stream.encode(None))
    return buffer.getvalue()


@pytest.mark.parametrize("extension", ["m4a", "webm", "wav"])
@pytest.mark.parametrize("sample_rate", [16_000, 44_100, 48_000])
def test_decode_audio_keeps_the_duration(extension, sample_rate):
    speech = synthesize_text(TEXT)

    samples = decode_audio(encode_audio_file(speech, extension, sample_rate))

    assert get_seconds(samples) == pytest.approx(get_seconds(speech), abs=0.1)


def test_decode_audio_mixes_stereo_to_mono():
    samples = decode_audio(encode_speech("wav", "pcm_s16le", layout="stereo"))

    assert np.corrcoef(samples, synthesize_text(TEXT))[0, 1] > 0.99


@pytest.mark.parametrize("content", [b"", encode_wav(create_silence(0))])
def test_decode_audio_rejects_a_file_without_samples(content):
    with pytest.raises(AudioEmptyError):
        decode_audio(content)


def test_decode_audio_rejects_another_container():
    with pytest.raises(AudioUnreadableError):
        decode_audio(encode_speech("ogg", "libopus"))


def test_decode_audio_rejects_another_codec():
    with pytest.raises(AudioUnreadableError):
        decode_audio(encode_speech("wav", "pcm_alaw"))


def test_decode_audio_does_not_open_a_file_that_a_playlist_names(tmp_path, monkeypatch):
    monkeypatch.chdir(tmp_path)
    (tmp_path / "other.wav").write_bytes(encode_wav(synthesize_text(TEXT)))

    with pytest.raises(AudioUnreadableError):
        decode_audio(b"ffconcat version 1.0\nfile other.wav\n")


def test_decode_audio_rejects_a_very_low_sample_rate():
    with pytest.raises(AudioUnreadableError, match="sample_rate=1000"):
        decode_audio(encode_audio_file(create_silence(1), "wav", 1000))


def test_decode_audio_accepts_the_maximum_length():
    samples = decode_audio(encode_wav(create_silence(MAX_AUDIO_SECONDS)))

    assert get_seconds(samples) == MAX_AUDIO_SECONDS


def test_decode_audio_rejects_audio_over_the_maximum_length():
    with pytest.raises(AudioTooLongError, match="max_seconds=120"):
        decode_audio(encode_wav(create_silence(MAX_AUDIO_SECONDS + 1)))


@pytest.fixture(scope="module", params=["m4a", "webm", "wav"])
def valid_content(request):
    return encode_audio_file(synthesize_text(TEXT)[:3200], request.param)


@settings(deadline=None, max_examples=50)
@given(data=strategies.data())
def test_decode_audio_raises_only_app_errors_for_a_corrupt_file(valid_content, data):
    index = data.draw(strategies.integers(0, len(valid_content)))
    patch = data.draw(strategies.binary(min_size=1, max_size=16))
    content = valid_content[:index] + patch + valid_content[index + len(patch) :]

    with suppress(AppError):
        assert decode_audio(content).dtype == np.int16
