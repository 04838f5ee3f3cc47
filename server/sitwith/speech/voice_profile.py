"""The synthesis parameters that a case assigns to its client."""

from typing import Literal

from pydantic import BaseModel, ConfigDict, Field

VoiceName = Literal["slt", "rms", "awb"]


class VoiceProfile(BaseModel):
    """A flite voice with multipliers for its default pitch and speaking rate."""

    model_config = ConfigDict(frozen=True, extra="forbid")

    voice: VoiceName
    pitch: float = Field(default=1.0, ge=0.5, le=2.0)
    pace: float = Field(default=1.0, ge=0.5, le=2.0)

    @property
    def synthesis_speed(self) -> float:
        """The speed to synthesise at, so that the speech has `pace` once its pitch is shifted."""
        return self.pace / self.pitch
