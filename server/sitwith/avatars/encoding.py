"""Writes H.264/AAC MP4 files. The same input always gives the same bytes."""

from collections.abc import Callable, Iterable
from io import BytesIO
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import NamedTuple

import av
import numpy as np
from av.container import OutputContainer
from numpy.typing import NDArray

from sitwith.avatars.rasterizer import FRAME_VIEW_BOX

X264_OPTIONS = {
    "preset": "ultrafast",
    "qp": "24",
    "threads": "1",
    # Sub-pixel motion search and deblocking keep slow head movement small and free of blocks.
    # The colour tags match `yuv.RGBA_TO_YUVA`.
    "x264-params": "subme=1:cabac=1:deblock=0,0:keyint=infinite"
    ":colormatrix=smpte170m:colorprim=bt709:transfer=iec61966-2-1",
}
AAC_OPTIONS = {"b": "48k", "aac_coder": "fast"}


class AudioTrack(NamedTuple):
    samples: NDArray[np.int16]
    sample_rate: int


def encode_video(
    frames: Iterable[NDArray[np.uint8]], frame_rate: int, audio: AudioTrack | None = None
) -> bytes:
    """Encode planar YUV 4:2:0 `frames` and optional mono `audio`."""

    def write_streams(container: OutputContainer) -> None:
        stream = container.add_stream("h264", frame_rate, options=X264_OPTIONS)
        stream.width, stream.height = FRAME_VIEW_BOX.width, FRAME_VIEW_BOX.height
        if audio is not None:
            _write_audio(container, audio)
        for index, pixels in enumerate(frames):
            frame = av.VideoFrame.from_numpy_buffer(pixels, format="yuv420p")
            frame.pts = index
            container.mux(stream.encode(frame))
        container.mux(stream.encode(None))

    return _write_mp4(write_streams)


def repeat_video(video: bytes, repeat_count: int) -> bytes:
    """Concatenate the video stream of `video` with itself, without encoding it again."""

    def write_streams(container: OutputContainer) -> None:
        with av.open(BytesIO(video), "r") as source:
            stream = container.add_stream_from_template(source.streams.video[0])
            packets = [packet for packet in source.demux(video=0) if packet.size]
            timestamp = 0
            for packet in packets * repeat_count:
                packet.stream = stream
                packet.pts = packet.dts = timestamp
                timestamp += packet.duration or 0
                container.mux_one(packet)

    return _write_mp4(write_streams)


def _write_audio(container: OutputContainer, audio: AudioTrack) -> None:
    stream = container.add_stream("aac", audio.sample_rate, options=AAC_OPTIONS, layout="mono")
    frame = av.AudioFrame.from_ndarray(
        np.ascontiguousarray(audio.samples)[None], format="s16", layout="mono"
    )
    frame.sample_rate = audio.sample_rate
    frame.pts = 0
    container.mux(stream.encode(frame))
    container.mux(stream.encode(None))


def _write_mp4(write_streams: Callable[[OutputContainer], None]) -> bytes:
    # FFmpeg reopens the output by path to move the index to the front, so it needs a real file.
    with TemporaryDirectory() as directory:
        path = Path(directory) / "video.mp4"
        with av.open(str(path), "w", container_options={"movflags": "faststart"}) as container:
            write_streams(container)
        return path.read_bytes()
