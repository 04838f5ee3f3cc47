"""Rasterises selected layers of a drawing in a given pose. libvips runs outside the GIL."""

import logging
from collections.abc import Sequence
from enum import StrEnum, auto
from typing import NamedTuple

import cv2
import numpy as np
import pyvips
from cv2.typing import MatLike
from jinja2 import Environment, PackageLoader, StrictUndefined

from sitwith.avatars.drawing import load_drawing
from sitwith.avatars.poses import EyePose, MouthPose


class Layer(StrEnum):
    """The layers of a drawing, from back to front."""

    ROOM = auto()
    HAIR_BACK = auto()
    BODY = auto()
    HEAD = auto()
    EYES = auto()
    BROWS = auto()
    MOUTH = auto()
    HAIR_FRONT = auto()


class ViewBox(NamedTuple):
    """A rectangle in drawing coordinates."""

    x: int
    y: int
    width: int
    height: int

    def crop_frame(self, frame: MatLike) -> MatLike:
        """Return a writable view of this rectangle in a video frame or a subsampled plane."""
        step = FRAME_VIEW_BOX.width // frame.shape[1]
        left, top = (self.x - FRAME_VIEW_BOX.x) // step, (self.y - FRAME_VIEW_BOX.y) // step
        return frame[top : top + self.height // step, left : left + self.width // step]


FRAME_VIEW_BOX = ViewBox(x=-208, y=-220, width=416, height=720)
ROOM_BLUR_SIGMA = 2.6

# Sessions render on separate threads, so the libraries' own thread pools only add contention.
cv2.setNumThreads(0)
pyvips.concurrency_set(1)
pyvips.cache_set_max(0)
# pyvips logs every operation at INFO.
logging.getLogger("pyvips").setLevel(logging.WARNING)

_templates = Environment(
    loader=PackageLoader("sitwith.avatars"),
    undefined=StrictUndefined,
    # `Face` admits only numbers, colours and path data, so no value needs escaping.
    autoescape=False,
    auto_reload=False,
    trim_blocks=True,
    lstrip_blocks=True,
)


def rasterize_layers(
    avatar_id: str,
    layers: Sequence[Layer],
    view_box: ViewBox,
    *,
    eye_pose: EyePose | None = None,
    mouth_pose: MouthPose | None = None,
    scale: int = 1,
) -> MatLike:
    """Return premultiplied RGBA. Eyes and brows need `eye_pose`; the mouth needs `mouth_pose`."""
    drawing = load_drawing(avatar_id)
    svg = _templates.get_template("document.svg.jinja").render(
        face=drawing.face,
        skin=drawing.face.skin,
        layers_svg=drawing.layers_svg,
        layers=layers,
        view_box=view_box,
        eye_pose=eye_pose,
        mouth_pose=mouth_pose,
        scale=scale,
    )
    image = pyvips.Image.svgload_buffer(svg.encode(), access="sequential")
    # Fetching a region renders on this thread, without starting a libvips thread pool.
    buffer = pyvips.Region.new(image).fetch(0, 0, image.width, image.height)
    pixels = np.frombuffer(buffer, np.uint8).reshape(image.height, image.width, 4)
    return cv2.cvtColor(pixels, cv2.COLOR_RGBA2mRGBA)


def rasterize_room(avatar_id: str, view_box: ViewBox) -> MatLike:
    """Return the room at the video's resolution, out of focus."""
    room = rasterize_layers(avatar_id, [Layer.ROOM], view_box)
    return cv2.GaussianBlur(room, (0, 0), ROOM_BLUR_SIGMA)


def composite_images(background: MatLike, foreground: MatLike) -> MatLike:
    """Draw `foreground` over `background`. Both are premultiplied RGBA of the same size."""
    transparency = cv2.merge([cv2.bitwise_not(cv2.extractChannel(foreground, 3))] * 4)
    return cv2.add(foreground, cv2.multiply(background, transparency, scale=1 / 255))
