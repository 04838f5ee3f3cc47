"""Compositing in the encoder's colour space, which saves converting every frame."""

import cv2
import numpy as np
from cv2.typing import MatLike
from numpy.typing import NDArray

from sitwith.avatars.rasterizer import FRAME_VIEW_BOX, ViewBox

# BT.601, limited range. The offsets are in the alpha column, so the result stays premultiplied.
RGBA_TO_YUVA = (
    np.array(
        [
            [65.481, 128.553, 24.966, 16],
            [-37.797, -74.203, 112, 128],
            [112, -93.786, -18.214, 128],
            [0, 0, 0, 255],
        ]
    )
    / 255
)


def convert_to_yuva(premultiplied_rgba: MatLike) -> MatLike:
    return cv2.transform(premultiplied_rgba, RGBA_TO_YUVA)


class FrameBuffer:
    """A planar YUV 4:2:0 frame with a fixed YUVA `background`."""

    def __init__(self, background: MatLike) -> None:
        width, height = FRAME_VIEW_BOX.width, FRAME_VIEW_BOX.height
        self._background_planes = [plane for plane, _ in _split_planes(background)]
        self.pixels: NDArray[np.uint8] = np.concatenate(
            self._background_planes, axis=None, dtype=np.uint8
        ).reshape(-1, width)
        self._planes = [self.pixels[:height], *self.pixels[height:].reshape(2, -1, width // 2)]

    def draw_region(self, foreground: MatLike, view_box: ViewBox) -> None:
        """Replace `view_box` with the premultiplied YUVA `foreground` over the background."""
        for plane, background_plane, (values, alpha) in zip(
            self._planes, self._background_planes, _split_planes(foreground), strict=True
        ):
            visible_background = cv2.multiply(
                view_box.crop_frame(background_plane), cv2.bitwise_not(alpha), scale=1 / 255
            )
            cv2.add(values, visible_background, dst=view_box.crop_frame(plane))


def _split_planes(yuva: MatLike) -> list[tuple[MatLike, MatLike]]:
    """Return the Y plane and the half-size U and V planes, each with its alpha."""
    y, alpha = cv2.extractChannel(yuva, 0), cv2.extractChannel(yuva, 3)
    half_size_yuva = cv2.resize(yuva, None, fx=0.5, fy=0.5, interpolation=cv2.INTER_AREA)
    _, u, v, half_size_alpha = cv2.split(half_size_yuva)
    return [(y, alpha), (u, half_size_alpha), (v, half_size_alpha)]
