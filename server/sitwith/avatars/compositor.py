"""Builds video frames from cached raster layers."""

from collections.abc import Iterable, Iterator
from functools import lru_cache
from threading import Condition
from typing import NamedTuple

import numpy as np
from cachetools import LRUCache, cached
from cv2.typing import MatLike
from numpy.typing import NDArray

from sitwith.avatars.poses import EyePose, MouthPose, Pose
from sitwith.avatars.rasterizer import (
    FRAME_VIEW_BOX,
    Layer,
    ViewBox,
    composite_images,
    rasterize_layers,
    rasterize_room,
)
from sitwith.avatars.warp import SHOULDERS_VIEW_BOX, find_head_view_box, warp_figure
from sitwith.avatars.yuv import FrameBuffer, convert_to_yuva

EYES_VIEW_BOX = ViewBox(x=-80, y=-68, width=160, height=118)
MOUTH_VIEW_BOX = ViewBox(x=-50, y=50, width=100, height=78)
# Where the eyes, and the mouth with the jaw, can appear in any pose of the head.
WARPED_EYES_VIEW_BOX = ViewBox(x=-96, y=-80, width=192, height=152)
WARPED_JAW_VIEW_BOX = ViewBox(x=-96, y=40, width=192, height=160)


class StaticLayers(NamedTuple):
    """The frame-sized YUVA layers that no pose changes. Threads share them: never write to one."""

    room: MatLike
    figure: MatLike
    hair_front: MatLike


# An entry takes 3.6 MB. The condition makes concurrent callers wait for one rasterisation.
@cached(LRUCache(maxsize=12), condition=Condition())
def load_static_layers(avatar_id: str) -> StaticLayers:
    figure_layers = [Layer.HAIR_BACK, Layer.BODY, Layer.HEAD]
    return StaticLayers(
        room=convert_to_yuva(rasterize_room(avatar_id, FRAME_VIEW_BOX)),
        figure=convert_to_yuva(rasterize_layers(avatar_id, figure_layers, FRAME_VIEW_BOX)),
        hair_front=convert_to_yuva(rasterize_layers(avatar_id, [Layer.HAIR_FRONT], FRAME_VIEW_BOX)),
    )


def render_frames(avatar_id: str, poses: Iterable[Pose]) -> Iterator[NDArray[np.uint8]]:
    """Yield one YUV 4:2:0 frame per pose. Each is the same buffer, redrawn where it changed."""
    layers = load_static_layers(avatar_id)
    figure = composite_images(layers.figure, layers.hair_front)
    frame = FrameBuffer(layers.room)
    frame.draw_region(figure, FRAME_VIEW_BOX)
    head_view_box = find_head_view_box(figure)
    previous_pose = None
    for pose in poses:
        EYES_VIEW_BOX.crop_frame(figure)[:] = _render_eyes(avatar_id, pose.eyes)
        MOUTH_VIEW_BOX.crop_frame(figure)[:] = _render_mouth(avatar_id, pose.mouth)
        for view_box in _find_changed_regions(previous_pose, pose, head_view_box):
            frame.draw_region(warp_figure(figure, pose.body, view_box), view_box)
        previous_pose = pose
        yield frame.pixels


def _find_changed_regions(
    previous_pose: Pose | None, pose: Pose, head_view_box: ViewBox
) -> Iterator[ViewBox]:
    if previous_pose is None or pose.body.shoulder_raise != previous_pose.body.shoulder_raise:
        yield from (head_view_box, SHOULDERS_VIEW_BOX)
    elif pose.body._replace(jaw_drop=0) != previous_pose.body._replace(jaw_drop=0):
        yield head_view_box
    else:
        if pose.eyes != previous_pose.eyes:
            yield WARPED_EYES_VIEW_BOX
        if (pose.mouth, pose.body) != (previous_pose.mouth, previous_pose.body):
            yield WARPED_JAW_VIEW_BOX


@lru_cache(maxsize=512)  # An entry takes 76 kB.
def _render_eyes(avatar_id: str, pose: EyePose) -> MatLike:
    eyes = rasterize_layers(avatar_id, [Layer.EYES, Layer.BROWS], EYES_VIEW_BOX, eye_pose=pose)
    return _composite_feature(avatar_id, eyes, EYES_VIEW_BOX)


@lru_cache(maxsize=1024)  # An entry takes 31 kB.
def _render_mouth(avatar_id: str, pose: MouthPose) -> MatLike:
    mouth = rasterize_layers(avatar_id, [Layer.MOUTH], MOUTH_VIEW_BOX, mouth_pose=pose)
    return _composite_feature(avatar_id, mouth, MOUTH_VIEW_BOX)


def _composite_feature(avatar_id: str, feature: MatLike, view_box: ViewBox) -> MatLike:
    """Return `view_box` of the figure, with `feature` between the face and the front hair."""
    layers = load_static_layers(avatar_id)
    face = composite_images(view_box.crop_frame(layers.figure), convert_to_yuva(feature))
    return composite_images(face, view_box.crop_frame(layers.hair_front))
