import json
from http.server import BaseHTTPRequestHandler

from dev.audio_files import encode_audio_file, synthesize_text
from tests.support.local_http_server import LocalHttpServer

SERVER_SPEECH_TEXT = "This is the voice of the speech server."


class FakeSpeechServer(LocalHttpServer):
    """Answers every request with `status_code` and `content`, and records it in `requests`."""

    def __init__(self):
        super().__init__(SpeechRequestHandler)
        self.requests = []
        self.status_code = 200
        self.content = encode_audio_file(synthesize_text(SERVER_SPEECH_TEXT), "wav", 24_000)
        self.is_responsive = True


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
