"""Speech synthesis with the flite program."""

import re
import subprocess
import unicodedata
from pathlib import Path
from tempfile import TemporaryDirectory

from anyio import to_thread

from sitwith.core.errors import AppError
from sitwith.speech.audio import Samples
from sitwith.speech.errors import SynthesisUnavailableError
from sitwith.speech.synthesis import decode_speech
from sitwith.speech.voice_profile import VoiceProfile

PROCESS_TIMEOUT_SECONDS = 30.0

# flite reads only ASCII, and spells out a word that has no vowel.
RESPELLINGS = {
    r"[‘’]": "'",
    r"\s*[–—]\s*": ", ",
    r"£(\d+(?:[,.]\d+)*)": r"\1 pounds",
    r"\bm+-?hm+\b": "uh huh",
    r"\b(?:mm+|hm+)\b": "hum",
}


class FliteSynthesizer:
    def __init__(self, executable: str = "flite") -> None:
        self._executable = executable

    async def synthesize_speech(self, text: str, voice_profile: VoiceProfile) -> Samples:
        try:
            return await to_thread.run_sync(self.run_flite, text, voice_profile)
        except (OSError, subprocess.SubprocessError, AppError) as error:
            raise SynthesisUnavailableError(f"flite failed with {type(error).__name__}") from error

    def run_flite(self, text: str, voice_profile: VoiceProfile) -> Samples:
        """The text goes to standard input, so it is never read as an option, a path or SSML."""
        with TemporaryDirectory() as directory:
            output_path = Path(directory) / "speech.wav"
            subprocess.run(
                [
                    self._executable,
                    *("-voice", voice_profile.voice),
                    *("--setf", f"duration_stretch={1 / voice_profile.synthesis_speed:.3f}"),
                    *("-f", "-"),
                    *("-o", str(output_path)),
                ],
                input=f"{respell_text(text)}\n".encode("ascii", errors="ignore"),
                capture_output=True,
                check=True,
                timeout=PROCESS_TIMEOUT_SECONDS,
            )
            return decode_speech(output_path.read_bytes(), voice_profile)


def respell_text(text: str) -> str:
    for pattern, replacement in RESPELLINGS.items():
        text = re.sub(pattern, replacement, text, flags=re.IGNORECASE)
    # Decomposition separates each accent from its ASCII letter, and expands an ellipsis.
    return unicodedata.normalize("NFKD", text)
