"""Still images of a client, encoded as WebP."""

from functools import cache

import cv2
import numpy as np
import pyvips
from cv2.typing import MatLike

from sitwith.avatars.drawing import list_avatar_ids, load_drawing
from sitwith.avatars.poses import REST_POSES
from sitwith.avatars.rasterizer import (
    Layer,
    ViewBox,
    composite_images,
    rasterize_layers,
    rasterize_room,
)
from sitwith.core.enums import Expression

PORTRAIT_VIEW_BOX = ViewBox(x=-205, y=-180, width=410, height=410)
# The video's frame with wider margins, so that the two coincide when they fill a phone's height.
SCENE_VIEW_BOX = ViewBox(x=-270, y=-220, width=540, height=720)
STILL_SCALE = 2
WEBP_QUALITY = 88


@cache
def render_portrait(avatar_id: str) -> bytes:
    """Return the head and shoulders on a square, tinted background."""
    figure = _rasterize_figure(avatar_id, PORTRAIT_VIEW_BOX)
    color = bytes.fromhex(load_drawing(avatar_id).face.portrait_background_color.lstrip("#"))
    return _encode_webp(composite_images(np.full_like(figure, [*color, 255]), figure))


@cache
def render_scene(avatar_id: str) -> bytes:
    """Return the client in their room, framed like the video at twice its resolution."""
    room = rasterize_room(avatar_id, SCENE_VIEW_BOX)
    room = cv2.resize(room, None, fx=STILL_SCALE, fy=STILL_SCALE)
    return _encode_webp(composite_images(room, _rasterize_figure(avatar_id, SCENE_VIEW_BOX)))


def prerender_stills() -> None:
    """Fill both caches. Portraits come first, because the client library requests all of them."""
    for render_still in (render_portrait, render_scene):
        for avatar_id in list_avatar_ids():
            render_still(avatar_id)


def _rasterize_figure(avatar_id: str, view_box: ViewBox) -> MatLike:
    pose = REST_POSES[Expression.NEUTRAL]
    layers = [layer for layer in Layer if layer is not Layer.ROOM]
    return rasterize_layers(
        avatar_id, layers, view_box, eye_pose=pose.eyes, mouth_pose=pose.mouth, scale=STILL_SCALE
    )


def _encode_webp(pixels: MatLike) -> bytes:
    image = pyvips.Image.new_from_array(cv2.cvtColor(pixels, cv2.COLOR_RGBA2RGB))
    return bytes(image.webpsave_buffer(Q=WEBP_QUALITY, effort=2))
