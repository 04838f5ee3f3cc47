import json
from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event, Thread

from dev.audio_files import encode_audio_file, synthesize_text

SERVER_SPEECH_TEXT = "This is the voice of the speech server."


class FakeSpeechServer(ThreadingHTTPServer):
    """Answers every request with `status_code` and `content`, and records it in `requests`."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), SpeechRequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.requests = []
        self.status_code = 200
        self.content = encode_audio_file(synthesize_text(SERVER_SPEECH_TEXT), "wav", 24_000)
        self.is_responsive = True
        self.stop_event = Event()


class SpeechRequestHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.requests.append({"path": self.path, "body": body})
        if not self.server.is_responsive:
            self.server.stop_event.wait()
            return
        self.send_response_only(self.server.status_code)
        self.end_headers()
        self.wfile.write(self.server.content)


@contextmanager
def run_fake_speech_server():
    with FakeSpeechServer() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield server
        finally:
            server.stop_event.set()
            server.shutdown()
