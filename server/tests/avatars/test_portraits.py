from io import BytesIO

import av
import numpy as np
import pytest
from PIL import Image, ImageColor, ImageOps

from sitwith.avatars.drawing import list_avatar_ids, load_drawing
from sitwith.avatars.portraits import prerender_stills, render_portrait, render_scene
from sitwith.avatars.rasterizer import FRAME_VIEW_BOX
from sitwith.avatars.video import render_reply_clip
from sitwith.core.enums import Expression
from tests.avatars.footage import AVATAR_ID, SAMPLE_RATE, create_silence, measure_difference


def test_portrait_is_a_square_webp():
    portrait = Image.open(BytesIO(render_portrait(AVATAR_ID)))

    assert (portrait.format, portrait.size) == ("WEBP", (820, 820))


def test_portrait_has_the_background_color_of_its_drawing():
    expected = ImageColor.getrgb(load_drawing(AVATAR_ID).face.portrait_background_color)

    portrait = Image.open(BytesIO(render_portrait(AVATAR_ID)))

    assert portrait.getpixel((4, 4)) == pytest.approx(expected, abs=3)


def test_scene_cropped_to_the_video_matches_its_first_frame():
    clip = render_reply_clip(AVATAR_ID, Expression.NEUTRAL, create_silence(0.5), SAMPLE_RATE)
    with av.open(BytesIO(clip)) as container:
        frame = next(container.decode(video=0)).to_image()

    scene = ImageOps.fit(Image.open(BytesIO(render_scene(AVATAR_ID))), frame.size)

    assert measure_difference(np.array(scene), np.array(frame), FRAME_VIEW_BOX) < 3


def test_prerendering_caches_both_stills_of_every_avatar():
    prerender_stills()

    assert render_portrait.cache_info().currsize == len(list_avatar_ids())
    assert render_scene.cache_info().currsize == len(list_avatar_ids())
