"""Moves the flat figure as if it had depth: each `BodyPose` parameter weights one field."""

import math
from functools import cache

import cv2
import numpy as np
from cv2.typing import MatLike
from numpy.typing import NDArray

from sitwith.avatars.easing import FloatArray, ease_between
from sitwith.avatars.poses import BodyPose
from sitwith.avatars.rasterizer import FRAME_VIEW_BOX, ViewBox

# Beside the head's view box, only `shoulder_raise` moves the figure, and only in this region.
SHOULDERS_VIEW_BOX = ViewBox(x=-208, y=160, width=416, height=160)
GRID_STEP = 8
NECK_PIVOT_Y = 110
SHOULDER_TOP_Y = 172
NECK_BASE_Y = 200
MAXIMUM_HEAD_DISPLACEMENT = 10


def find_head_view_box(figure: MatLike) -> ViewBox:
    """Return the grid-aligned region of the frame-sized `figure` that head movement changes."""
    x, y, width, _ = cv2.boundingRect(figure[: SHOULDER_TOP_Y - FRAME_VIEW_BOX.y, :, 3])
    x, y = x + FRAME_VIEW_BOX.x, y + FRAME_VIEW_BOX.y
    left = math.floor((x - MAXIMUM_HEAD_DISPLACEMENT) / GRID_STEP) * GRID_STEP
    top = math.floor((y - MAXIMUM_HEAD_DISPLACEMENT) / GRID_STEP) * GRID_STEP
    right = math.ceil((x + width + MAXIMUM_HEAD_DISPLACEMENT) / GRID_STEP) * GRID_STEP
    return ViewBox(left, top, right - left, NECK_BASE_Y - top)


def warp_figure(figure: MatLike, pose: BodyPose, view_box: ViewBox) -> MatLike:
    """Return the `view_box` region of the frame-sized `figure` after moving it into `pose`."""
    coordinates, fields = _build_grid(view_box)
    source_coordinates = coordinates - np.einsum("p,pcyx->cyx", np.array(pose, np.float32), fields)
    # The grid has a margin of one cell, because cv2.resize does not extrapolate at its border.
    map_x, map_y = (
        cv2.resize(grid, None, fx=GRID_STEP, fy=GRID_STEP)[
            GRID_STEP:-GRID_STEP, GRID_STEP:-GRID_STEP
        ]
        for grid in source_coordinates
    )
    return cv2.remap(figure, map_x, map_y, cv2.INTER_LINEAR)


@cache
def _build_grid(view_box: ViewBox) -> tuple[NDArray[np.float32], NDArray[np.float32]]:
    """Return the frame coordinates of a coarse grid, and the displacement fields on it."""
    first_center = -(GRID_STEP + 1) / 2
    x, y = np.meshgrid(
        view_box.x + np.arange(first_center, view_box.width + GRID_STEP, GRID_STEP),
        view_box.y + np.arange(first_center, view_box.height + GRID_STEP, GRID_STEP),
    )
    fields = _compute_displacement_fields(x, y)
    return (
        np.array([x - FRAME_VIEW_BOX.x, y - FRAME_VIEW_BOX.y], np.float32),
        np.array([fields[name] for name in BodyPose._fields], np.float32),
    )


def _compute_displacement_fields(
    x: FloatArray, y: FloatArray
) -> dict[str, tuple[FloatArray, FloatArray]]:
    """Return the x and y displacement that one unit of each `BodyPose` parameter causes."""
    zero = np.zeros_like(x)
    # Head movement fades out below the jaw, so that the neck and long hair bend.
    head_weight = 1 - ease_between(y + np.minimum(abs(x), 80) * 0.4, 132, NECK_BASE_Y)
    face_depth = np.exp(-((x / 88) ** 2) - ((y - 26) / 122) ** 4)
    turn_weight = head_weight * (0.15 + 0.85 * face_depth)
    nod_weight = head_weight * (0.35 + 0.65 * np.exp(-((x / 95) ** 2) - ((y - 20) / 110) ** 2))
    shoulder_weight = (1 - ease_between(y, 220, 316)) * (1 - 0.6 * head_weight)
    jaw_weight = head_weight * ease_between(y, 70, 112) * (1 - ease_between(abs(x), 30, 100))
    brow_weight = np.exp(-(((y + 34) / 20) ** 2)) * (1 - ease_between(abs(x), 56, 84))
    rotation_weight = head_weight * np.radians(1)
    return {
        "yaw": (turn_weight, zero),
        "pitch": (zero, nod_weight),
        "roll": (rotation_weight * (NECK_PIVOT_Y - y), rotation_weight * x),
        "lean": (head_weight, zero),
        "head_drop": (zero, head_weight),
        "shoulder_raise": (zero, -shoulder_weight),
        "jaw_drop": (zero, jaw_weight),
        "brow_lift": (zero, -brow_weight),
    }
