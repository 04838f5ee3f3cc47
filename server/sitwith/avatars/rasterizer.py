"""Rasterises selected layers of a drawing in a given pose."""

from collections.abc import Sequence
from enum import StrEnum, auto
from io import BytesIO
from typing import NamedTuple

import resvg_py
from jinja2 import Environment, PackageLoader, StrictUndefined
from PIL import Image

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


FRAME_VIEW_BOX = ViewBox(x=-270, y=-220, width=540, height=720)

_templates = Environment(
    loader=PackageLoader("sitwith.avatars"),
    undefined=StrictUndefined,
    autoescape=True,
    auto_reload=False,
)


def rasterize_layers(
    avatar_id: str,
    layers: Sequence[Layer],
    view_box: ViewBox,
    *,
    eye_pose: EyePose | None = None,
    mouth_pose: MouthPose | None = None,
    scale: int = 1,
) -> Image.Image:
    """Return an RGBA image. Eyes and brows require `eye_pose`; the mouth requires `mouth_pose`."""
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
    png = resvg_py.svg_to_bytes(svg_string=svg, skip_system_fonts=True)
    return Image.open(BytesIO(png), formats=["PNG"])
