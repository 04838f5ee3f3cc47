import cv2
import numpy as np
import pytest
from pydantic import ValidationError

from sitwith.avatars.animation import JAW_DROP_PIXELS
from sitwith.avatars.compositor import render_frames
from sitwith.avatars.drawing import Face, UnknownAvatarError, list_avatar_ids, load_drawing
from sitwith.avatars.lip_sync import VISEME_POSES, Viseme
from sitwith.avatars.poses import REST_POSES, EyePose, Pose
from sitwith.avatars.rasterizer import FRAME_VIEW_BOX, Layer, rasterize_layers, rasterize_room
from sitwith.avatars.warp import warp_figure
from sitwith.avatars.yuv import FrameBuffer, convert_to_yuva
from sitwith.clients.case_loader import load_cases
from sitwith.core.enums import Expression

PIXEL_TOLERANCE = 24


def render_whole_frame(avatar_id, pose):
    """Render without the compositor's cached features and partial redraws."""
    layers = [layer for layer in Layer if layer is not Layer.ROOM]
    figure = rasterize_layers(
        avatar_id, layers, FRAME_VIEW_BOX, eye_pose=pose.eyes, mouth_pose=pose.mouth
    )
    warped_figure = warp_figure(convert_to_yuva(figure), pose.body, FRAME_VIEW_BOX)
    frame = FrameBuffer(convert_to_yuva(rasterize_room(avatar_id, FRAME_VIEW_BOX)))
    frame.draw_region(warped_figure, FRAME_VIEW_BOX)
    return frame.pixels


def test_every_client_has_a_drawing():
    avatar_ids = {case.profile.video_avatar_id for case in load_cases().values()}

    assert avatar_ids <= set(list_avatar_ids())


@pytest.mark.parametrize("field_name", ["outline_path", "nose", "eyes", "mouth"])
def test_no_two_faces_share_a_feature(field_name):
    faces = [load_drawing(avatar_id).face for avatar_id in list_avatar_ids()]

    assert len({getattr(face, field_name) for face in faces}) == len(faces)


@pytest.mark.parametrize("avatar_id", list_avatar_ids())
def test_room_covers_the_whole_frame(avatar_id):
    assert np.all(rasterize_room(avatar_id, FRAME_VIEW_BOX)[..., 3] == 255)


@pytest.mark.parametrize("avatar_id", list_avatar_ids())
def test_drawing_fits_the_regions_that_the_compositor_redraws(avatar_id):
    poses = [
        REST_POSES[Expression.ANXIOUS]._replace(mouth=VISEME_POSES[Viseme.OPEN_VOWEL]),
        REST_POSES[Expression.WITHDRAWN],
        REST_POSES[Expression.WARM],
    ]

    for pose, frame in zip(poses, render_frames(avatar_id, poses), strict=True):
        assert cv2.absdiff(frame, render_whole_frame(avatar_id, pose)).max() < PIXEL_TOLERANCE


@pytest.mark.parametrize("expression", Expression)
def test_eyes_and_jaw_are_fully_redrawn_while_the_head_is_still(expression):
    rest_pose = REST_POSES[expression]
    pose = Pose(
        eyes=EyePose(lid_closure=1),
        mouth=VISEME_POSES[Viseme.OPEN_VOWEL],
        body=rest_pose.body._replace(jaw_drop=JAW_DROP_PIXELS),
    )

    *_, frame = render_frames("owen", [rest_pose, pose])

    assert cv2.absdiff(frame, render_whole_frame("owen", pose)).max() < PIXEL_TOLERANCE


@pytest.mark.parametrize("avatar_id", ["nobody", "", "../drawings/priya"])
def test_unknown_avatar_id_is_rejected(avatar_id):
    with pytest.raises(UnknownAvatarError):
        load_drawing(avatar_id)


def test_markup_in_the_outline_path_is_rejected():
    fields = load_drawing("priya").face.model_dump() | {"outline_path": 'M0 0"/><g'}

    with pytest.raises(ValidationError, match="outline_path"):
        Face.model_validate(fields)
