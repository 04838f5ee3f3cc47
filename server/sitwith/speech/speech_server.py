"""Speech synthesis on an operator's own `/v1/audio/speech` server."""

import anyio
import httpx
from anyio import to_thread

from sitwith.core.errors import AppError
from sitwith.speech.audio import Samples
from sitwith.speech.errors import SynthesisUnavailableError
from sitwith.speech.synthesis import decode_speech
from sitwith.speech.voice_profile import VoiceName, VoiceProfile

REQUEST_TIMEOUT_SECONDS = 5.0

# Servers that implement this API map these standard names to their own model and voices.
MODEL_NAME = "tts-1"
SERVER_VOICE_NAMES: dict[VoiceName, str] = {"slt": "nova", "rms": "onyx", "awb": "echo"}


class SpeechServerSynthesizer:
    def __init__(self, url: str, timeout_seconds: float = REQUEST_TIMEOUT_SECONDS) -> None:
        """`url` is the server's address, with or without `/v1` or `/v1/audio/speech`."""
        base_url = url.rstrip("/").removesuffix("/audio/speech").removesuffix("/v1")
        self._endpoint_url = f"{base_url}/v1/audio/speech"
        self._timeout_seconds = timeout_seconds
        self._ssl_context = httpx.create_ssl_context()

    async def synthesize_speech(self, text: str, voice_profile: VoiceProfile) -> Samples:
        try:
            with anyio.fail_after(self._timeout_seconds):
                content = await self._request_speech(text, voice_profile)
            return await to_thread.run_sync(decode_speech, content, voice_profile)
        except (httpx.HTTPError, TimeoutError, AppError) as error:
            raise SynthesisUnavailableError(
                f"the speech server failed with {type(error).__name__}"
            ) from error

    async def _request_speech(self, text: str, voice_profile: VoiceProfile) -> bytes:
        body = {
            "model": MODEL_NAME,
            "input": text,
            "voice": SERVER_VOICE_NAMES[voice_profile.voice],
            "speed": round(voice_profile.synthesis_speed, 3),
            "response_format": "wav",
        }
        async with httpx.AsyncClient(verify=self._ssl_context) as http_client:
            response = await http_client.post(self._endpoint_url, json=body)
        return response.raise_for_status().content
