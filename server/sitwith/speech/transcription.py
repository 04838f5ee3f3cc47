"""Turns the segments of a spoken turn into one text."""

import asyncio
import re
from collections.abc import Iterable
from functools import reduce
from typing import Protocol

from anyio import to_thread

from sitwith.speech.audio import Samples
from sitwith.speech.clip_splitting import has_words
from sitwith.speech.decoding import decode_audio
from sitwith.speech.errors import NoSpeechDetectedError
from sitwith.speech.segmentation import split_recording

# A long recording submits a few segments at a time, so that other sessions' turns interleave.
MAX_CONCURRENT_SEGMENTS = 2

UNFINISHED_CLAUSE_PATTERN = re.compile(
    r"(,|\b(an?|the|and|but|or|because|if|whether|as though|(sounds|seems) like|my|your|their))"
    r"\.*$",
    re.IGNORECASE,
)
# Other words keep their capital, because they can be names.
FUNCTION_WORD_PATTERN = re.compile(
    r"^(You|Your|He|She|It|We|They|There|That|This|The|An?|And|But|What|How|When|To|Of)\b"
)


class Transcriber(Protocol):
    async def load_models(self) -> None:
        """Load the weights now, so that the first turn does not wait for them."""

    async def transcribe_segment(self, samples: Samples) -> str: ...


async def transcribe_recording(transcriber: Transcriber, content: bytes) -> str:
    """Transcribe an audio file. Its segments are transcribed concurrently."""
    semaphore = asyncio.Semaphore(MAX_CONCURRENT_SEGMENTS)

    async def transcribe_segment(samples: Samples) -> str:
        async with semaphore:
            return await transcriber.transcribe_segment(samples)

    segments = await to_thread.run_sync(lambda: split_recording(decode_audio(content)))
    text = join_segment_texts(await asyncio.gather(*map(transcribe_segment, segments)))
    if not text:
        raise NoSpeechDetectedError("the audio contains no words")
    return text


def join_segment_texts(texts: Iterable[str]) -> str:
    return reduce(_append_text, filter(has_words, texts), "").strip()


def _append_text(text: str, next_text: str) -> str:
    """The model punctuates each segment as a sentence. Undo that for a pause inside a clause."""
    if next_text[0].islower() or UNFINISHED_CLAUSE_PATTERN.search(text):
        text = text.rstrip(".")
        next_text = FUNCTION_WORD_PATTERN.sub(lambda match: match[0].lower(), next_text)
    return f"{text} {next_text}"
