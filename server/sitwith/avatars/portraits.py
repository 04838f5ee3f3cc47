"""Still images of a client, encoded as WebP."""

from functools import cache
from io import BytesIO

from PIL import Image

from sitwith.avatars.drawing import load_drawing
from sitwith.avatars.poses import REST_POSES
from sitwith.avatars.rasterizer import FRAME_VIEW_BOX, Layer, ViewBox, rasterize_layers
from sitwith.core.enums import Expression

PORTRAIT_VIEW_BOX = ViewBox(x=-210, y=-180, width=420, height=420)
STILL_SCALE = 2
WEBP_QUALITY = 88


@cache
def render_portrait(avatar_id: str) -> bytes:
    """Return the head and shoulders on a square, tinted background."""
    layers = [layer for layer in Layer if layer is not Layer.ROOM]
    return _render_still(avatar_id, layers, PORTRAIT_VIEW_BOX)


@cache
def render_scene(avatar_id: str) -> bytes:
    """Return the client in their room, framed like the video at twice its resolution."""
    return _render_still(avatar_id, list(Layer), FRAME_VIEW_BOX)


def _render_still(avatar_id: str, layers: list[Layer], view_box: ViewBox) -> bytes:
    pose = REST_POSES[Expression.NEUTRAL]
    foreground = rasterize_layers(
        avatar_id, layers, view_box, eye_pose=pose.eyes, mouth_pose=pose.mouth, scale=STILL_SCALE
    )
    background_color = load_drawing(avatar_id).face.portrait_background_color
    image = Image.new("RGB", foreground.size, background_color)
    image.paste(foreground, mask=foreground)
    output = BytesIO()
    image.save(output, "WEBP", quality=WEBP_QUALITY, method=2)
    return output.getvalue()
