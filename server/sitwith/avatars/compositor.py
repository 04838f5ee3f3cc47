"""Builds video frames from cached raster layers."""

from collections.abc import Iterable, Iterator
from functools import lru_cache
from threading import Condition
from typing import NamedTuple

from cachetools import LRUCache, cached
from cv2.typing import MatLike

from sitwith.avatars.poses import EyePose, MouthPose, Pose
from sitwith.avatars.rasterizer import (
    FRAME_VIEW_BOX,
    Layer,
    ViewBox,
    composite_images,
    rasterize_layers,
    rasterize_room,
)
from sitwith.avatars.warp import BODY_VIEW_BOX, HEAD_VIEW_BOX, warp_figure

EYES_VIEW_BOX = ViewBox(x=-80, y=-68, width=160, height=118)
MOUTH_VIEW_BOX = ViewBox(x=-50, y=50, width=100, height=78)


class StaticLayers(NamedTuple):
    """The frame-sized layers that no pose changes. Threads share them, so they are read-only."""

    room: MatLike
    figure: MatLike
    hair_front: MatLike


# An entry takes 3.6 MB. The condition makes concurrent callers wait for one rasterisation.
@cached(LRUCache(maxsize=12), condition=Condition())
def load_static_layers(avatar_id: str) -> StaticLayers:
    figure_layers = [Layer.HAIR_BACK, Layer.BODY, Layer.HEAD]
    return StaticLayers(
        room=rasterize_room(avatar_id, FRAME_VIEW_BOX),
        figure=rasterize_layers(avatar_id, figure_layers, FRAME_VIEW_BOX),
        hair_front=rasterize_layers(avatar_id, [Layer.HAIR_FRONT], FRAME_VIEW_BOX),
    )


def render_frames(avatar_id: str, poses: Iterable[Pose]) -> Iterator[MatLike]:
    """Yield one RGBA frame per pose. Every frame is the same buffer, redrawn where it changed."""
    layers = load_static_layers(avatar_id)
    figure = composite_images(layers.figure, layers.hair_front)
    frame = composite_images(layers.room, figure)
    previous_shoulder_raise = None
    for pose in poses:
        EYES_VIEW_BOX.crop_frame(figure)[:] = _render_eyes(avatar_id, pose.eyes)
        MOUTH_VIEW_BOX.crop_frame(figure)[:] = _render_mouth(avatar_id, pose.mouth)
        have_shoulders_moved = pose.body.shoulder_raise != previous_shoulder_raise
        previous_shoulder_raise = pose.body.shoulder_raise
        view_box = BODY_VIEW_BOX if have_shoulders_moved else HEAD_VIEW_BOX
        view_box.crop_frame(frame)[:] = composite_images(
            view_box.crop_frame(layers.room), warp_figure(figure, pose.body, view_box)
        )
        yield frame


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
    face = composite_images(view_box.crop_frame(layers.figure), feature)
    return composite_images(face, view_box.crop_frame(layers.hair_front))
