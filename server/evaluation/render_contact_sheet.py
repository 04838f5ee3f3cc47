"""Draws contact sheets for reviewing drawings, expressions and animation by eye.

python -m evaluation.render_contact_sheet sheet.png
python -m evaluation.render_contact_sheet frames.png --avatars priya --audio reply.wav
"""

import argparse
import math
from collections.abc import Iterator, Sequence
from io import BytesIO
from pathlib import Path

import av
import cv2
from cv2.typing import MatLike
from PIL import Image, ImageDraw
from scipy.io import wavfile

from sitwith.avatars.compositor import render_frames
from sitwith.avatars.drawing import list_avatar_ids
from sitwith.avatars.poses import REST_POSES
from sitwith.avatars.rasterizer import ViewBox
from sitwith.avatars.video import render_reply_clip
from sitwith.core.enums import Expression

TILE_VIEW_BOX = ViewBox(x=-140, y=-165, width=280, height=370)


def create_tile(frame: MatLike, label: str) -> Image.Image:
    tile = Image.fromarray(TILE_VIEW_BOX.crop_frame(frame)).convert("RGB")
    position = (6, tile.height - 20)
    ImageDraw.Draw(tile).text(position, label, font_size=13, stroke_width=2, stroke_fill="black")
    return tile


def render_expression_tiles(avatar_id: str) -> Iterator[Image.Image]:
    frames = render_frames(avatar_id, REST_POSES.values())
    for expression, frame in zip(REST_POSES, frames, strict=True):
        yield create_tile(cv2.cvtColor(frame, cv2.COLOR_YUV2RGB_I420), f"{avatar_id}: {expression}")


def render_reply_tiles(
    avatar_id: str, expression: Expression, audio_path: Path
) -> Iterator[Image.Image]:
    sample_rate, samples = wavfile.read(audio_path)
    clip = render_reply_clip(avatar_id, expression, samples, sample_rate, Expression.NEUTRAL)
    with av.open(BytesIO(clip), "r") as container:
        for frame in container.decode(video=0):
            yield create_tile(frame.to_ndarray(format="rgb24"), f"{frame.time:.2f} s")


def arrange_tiles(tiles: Sequence[Image.Image], column_count: int) -> Image.Image:
    width, height = tiles[0].size
    sheet = Image.new("RGB", (width * column_count, height * math.ceil(len(tiles) / column_count)))
    for index, tile in enumerate(tiles):
        row_index, column_index = divmod(index, column_count)
        sheet.paste(tile, (column_index * width, row_index * height))
    return sheet


def main() -> None:
    parser = argparse.ArgumentParser(description="Draw every client in every expression.")
    parser.add_argument("output_path", type=Path)
    avatar_ids = list_avatar_ids()
    parser.add_argument("--avatars", nargs="+", choices=avatar_ids, default=avatar_ids)
    parser.add_argument(
        "--audio", type=Path, help="draw each frame of a reply to this 16-bit mono WAV instead"
    )
    parser.add_argument(
        "--expression", type=Expression, default=Expression.NEUTRAL, help="the reply's expression"
    )
    arguments = parser.parse_args()
    tiles: list[Image.Image] = []
    for avatar_id in arguments.avatars:
        if arguments.audio:
            tiles += render_reply_tiles(avatar_id, arguments.expression, arguments.audio)
        else:
            tiles += render_expression_tiles(avatar_id)
    arrange_tiles(tiles, len(Expression)).save(arguments.output_path)


if __name__ == "__main__":
    main()
