"""Loads a client's drawing: face geometry from face.yaml and layers from layers.svg."""

from dataclasses import dataclass
from functools import cache
from pathlib import Path
from typing import Annotated

import yaml
from pydantic import BaseModel, ConfigDict, Field

DRAWINGS_DIRECTORY = Path(__file__).parent / "drawings"

Color = Annotated[str, Field(pattern=r"^#[0-9a-f]{6}$")]
PathData = Annotated[str, Field(pattern=r"^[\w\s.,-]+$")]
Proportion = Annotated[float, Field(ge=0, le=1)]


class UnknownAvatarError(LookupError):
    """No drawing exists for the requested `avatar_id`."""


class _FaceModel(BaseModel):
    """Lengths are video pixels. The origin is between the eyes, and y increases downwards."""

    model_config = ConfigDict(frozen=True, extra="forbid")


class Skin(_FaceModel):
    color: Color
    highlight_color: Color
    shadow_color: Color
    line_color: Color
    blush_color: Color
    wrinkle_opacity: Proportion


class Eyes(_FaceModel):
    iris_color: Color
    center_x: float
    half_width: float
    height: float
    outer_corner_lift: float
    lash_thickness: float
    crease_height: float


class Brows(_FaceModel):
    color: Color
    y: float
    thickness: float
    arch_height: float


class Nose(_FaceModel):
    base_y: float
    half_width: float
    bridge_half_width: float
    tip_drop: float


class Mouth(_FaceModel):
    upper_lip_color: Color
    lower_lip_color: Color
    y: float
    half_width: float
    upper_lip_height: float
    lower_lip_height: float


class Face(_FaceModel):
    portrait_background_color: Color
    outline_path: PathData
    chin_y: float
    ear_x: float | None
    neck_half_width: float
    skin: Skin
    eyes: Eyes
    brows: Brows
    nose: Nose
    mouth: Mouth


@dataclass(frozen=True)
class Drawing:
    face: Face
    layers_svg: str


def list_avatar_ids() -> list[str]:
    return sorted(path.parent.name for path in DRAWINGS_DIRECTORY.glob("*/face.yaml"))


@cache
def load_drawing(avatar_id: str) -> Drawing:
    if avatar_id not in list_avatar_ids():
        raise UnknownAvatarError(f"No drawing exists for avatar_id {avatar_id!r}")
    directory = DRAWINGS_DIRECTORY / avatar_id
    return Drawing(
        face=Face.model_validate(yaml.safe_load((directory / "face.yaml").read_bytes())),
        layers_svg=(directory / "layers.svg").read_text(encoding="utf-8"),
    )
