"""Decodes untrusted m4a, WebM and WAV files."""

from collections.abc import Iterator
from io import BytesIO

import av

from sitwith.speech.audio import SAMPLE_RATE, Resampler, Samples, concatenate_samples
from sitwith.speech.errors import AudioEmptyError, AudioTooLongError, AudioUnreadableError

MAX_AUDIO_SECONDS = 120
MIN_SAMPLE_RATE = 8_000
MAX_SAMPLE_RATE = 96_000

# FFmpeg detects the format from the content, and its playlist formats open other files and URLs.
CONTAINER_OPTIONS = {
    "format_whitelist": "m4a,webm,wav",
    "protocol_whitelist": "none",
}
CODEC_NAMES = (
    "aac",
    "opus",
    "vorbis",
    "pcm_u8",
    "pcm_s16le",
    "pcm_s24le",
    "pcm_s32le",
    "pcm_f32le",
)


def decode_audio(content: bytes) -> Samples:
    """Decode the first audio stream. The length limit counts samples, since a header can lie."""
    if not content:
        raise AudioEmptyError("the audio file has 0 bytes")

    parts = []
    sample_count = 0
    try:
        for samples in _decode_frames(content):
            sample_count += samples.size
            if sample_count > MAX_AUDIO_SECONDS * SAMPLE_RATE:
                raise AudioTooLongError(f"the audio exceeds max_seconds={MAX_AUDIO_SECONDS}")
            parts.append(samples)
    except (av.FFmpegError, OSError, ValueError) as error:
        raise AudioUnreadableError("the file is not valid m4a, WebM or WAV audio") from error

    if sample_count == 0:
        raise AudioEmptyError("the audio file has 0 samples")
    return concatenate_samples(parts)


def _decode_frames(content: bytes) -> Iterator[Samples]:
    options = {**CONTAINER_OPTIONS, "codec_whitelist": ",".join(CODEC_NAMES)}
    resampler = Resampler()
    with av.open(
        BytesIO(content), "r", container_options=options, metadata_errors="ignore"
    ) as container:
        streams = container.streams.audio
        codec_context = streams[0].codec_context if streams else None
        if codec_context is None or codec_context.name not in CODEC_NAMES:
            raise AudioUnreadableError("the file has no AAC, Opus, Vorbis or PCM audio stream")
        for frame in container.decode(streams[0]):
            # At a very low rate, one small frame would be resampled to gigabytes.
            if not MIN_SAMPLE_RATE <= frame.sample_rate <= MAX_SAMPLE_RATE:
                raise AudioUnreadableError(
                    f"sample_rate={frame.sample_rate} is outside "
                    f"{MIN_SAMPLE_RATE} to {MAX_SAMPLE_RATE}"
                )
            yield resampler.resample_frame(frame)
    yield resampler.resample_frame(None)
