"""Speech recognition with Moonshine, in this process."""

import asyncio
import os
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from queue import SimpleQueue
from threading import Lock

import moonshine_voice
from moonshine_voice import ModelArch

from sitwith.speech.audio import FULL_SCALE, Samples

# A model transcribes one segment at a time on one core, and takes about 150 MB.
MODEL_COUNT = 2

# The library's own voice activity detector shares its state between all callers, so it is off.
MODEL_OPTIONS = {
    "vad_threshold": "0",
    "vad_max_segment_duration": "600",
    "return_audio_data": "false",
}


class MoonshineTranscriber:
    """A pool of models that are loaded on first use and kept, because a closed one leaks."""

    def __init__(self, base_model_directory: Path | None = None) -> None:
        """Use the Moonshine Base model in `base_model_directory`, or else the bundled Tiny."""
        self._base_model_directory = base_model_directory
        self._executor = ThreadPoolExecutor(MODEL_COUNT, thread_name_prefix="transcription")
        self._idle_models = SimpleQueue[moonshine_voice.Transcriber]()
        self._loaded_model_count = 0
        self._loading_lock = Lock()

    async def load_models(self) -> None:
        await asyncio.wrap_future(self._executor.submit(self._fill_pool))

    async def transcribe_segment(self, samples: Samples) -> str:
        return await asyncio.wrap_future(self._executor.submit(self._run_model, samples))

    def _run_model(self, samples: Samples) -> str:
        self._fill_pool()
        model = self._idle_models.get()
        try:
            transcript = model.transcribe_without_streaming((samples / FULL_SCALE).tolist())
        finally:
            self._idle_models.put(model)
        return " ".join(line.text for line in transcript.lines).strip()

    def _fill_pool(self) -> None:
        with self._loading_lock:
            while self._loaded_model_count < MODEL_COUNT:
                self._idle_models.put(self._load_model())
                self._loaded_model_count += 1

    def _load_model(self) -> moonshine_voice.Transcriber:
        # This is the library's only thread setting. Without it, each model busy-waits on all cores.
        os.environ.setdefault("MOONSHINE_ORT_SINGLE_THREAD", "1")
        if self._base_model_directory:
            directory, architecture = self._base_model_directory, ModelArch.BASE
        else:
            directory, architecture = moonshine_voice.get_model_path("tiny-en"), ModelArch.TINY
        return moonshine_voice.Transcriber(directory, architecture, options=MODEL_OPTIONS)
