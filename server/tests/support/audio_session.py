from uuid import uuid4

import numpy as np

from dev.audio_files import convert_sample_rate, create_silence, encode_audio_file, synthesize_text
from sitwith.core.enums import Expression
from sitwith.simulation.reply_generator import ClientReply
from sitwith.speech.audio import SAMPLE_RATE
from tests.support.live_socket import LiveSocket

REPLY_TEXT = "I have not been sleeping at all. I lie awake and think about work. Nobody knows."


class FakeReplyGenerator:
    """Answers every turn with a reply that has `fields`."""

    def __init__(self):
        self.fields = {
            "text": REPLY_TEXT,
            "nonverbal_cue": None,
            "emotion": Expression.NEUTRAL,
            "pause_ms": 0,
        }

    async def generate_reply(self, case, step, transcript):
        return ClientReply(**self.fields)


class AudioSession(LiveSocket):
    """The app's side of a voice or video session."""

    def __init__(self, http_client, clock, account):
        super().__init__(http_client, clock, account.headers)
        self._account = account
        self._sample_rate = SAMPLE_RATE

    def wait_for_queued_turns(self):
        """Take a silence turn. Turns are answered in order, so its reply follows all others."""
        turn_id = str(uuid4())
        self.send_event("user_silence", turnId=turn_id, durationMs=8000)
        while self.receive_event().get("replyToTurnId") != turn_id:
            continue

    def open_microphone(self, end_of_turn_ms=2000, sample_rate=SAMPLE_RATE):
        self._sample_rate = sample_rate
        self.send_event("audio_start", sampleRate=sample_rate, endOfTurnMs=end_of_turn_ms)

    def send_audio(self, samples):
        samples = convert_sample_rate(samples, self._sample_rate)
        for buffer in np.array_split(samples, len(samples) * 10 // self._sample_rate + 1):
            self.websocket.send_bytes(buffer.tobytes())

    def send_speech(self, text, pause_seconds):
        self.send_audio(np.concatenate([synthesize_text(text), create_silence(pause_seconds)]))

    def upload_file(self, content):
        return self._account.post(f"/sessions/{self.session_id}/audio", files={"file": content})

    def upload_speech(self, text):
        return self.upload_file(encode_audio_file(synthesize_text(text), "m4a", 44_100))

    def get_stored_user_texts(self):
        turns = self._account.get_session(self.session_id)["turns"]
        return [turn["text"] for turn in turns if turn["speaker"] == "user" and turn["text"]]
