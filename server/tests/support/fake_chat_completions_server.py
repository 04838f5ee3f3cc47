"""A local HTTP server that answers as llama.cpp, vLLM and Ollama document that they do.

with FakeChatCompletionsServer() as server:
    server.respond_with(build_completion("Hello."))
    language_model = server.create_language_model()
"""

import json
from dataclasses import dataclass, field
from http.server import BaseHTTPRequestHandler

from sitwith.language_model.adapter import LanguageModel
from tests.support.local_http_server import LocalHttpServer

MODEL_NAME = "fake-model"
CHARACTERS_PER_TOKEN = 4


@dataclass(frozen=True)
class FakeResponse:
    status_code: int
    body: dict
    headers: dict = field(default_factory=dict)


@dataclass(frozen=True)
class RecordedRequest:
    path: str
    headers: dict
    body: dict

    @property
    def prompt_text(self):
        return "\n".join(message["content"] for message in self.body["messages"])


def build_completion(content, finish_reason="stop"):
    """Build a successful response. `content` other than a string is encoded as JSON."""
    text = content if isinstance(content, str) else json.dumps(content)
    message = {"role": "assistant", "content": text}
    choices = [{"index": 0, "message": message, "finish_reason": finish_reason}]
    body = {"id": "1", "object": "chat.completion", "model": MODEL_NAME, "choices": choices}
    return FakeResponse(200, body)


def build_error(status_code, message):
    return FakeResponse(status_code, {"error": {"message": message, "type": "server_error"}})


BUSY_RESPONSE = build_error(503, "server busy, please try again")
ERROR_AFTER_HTTP_200_RESPONSE = build_error(200, "generation failed")
NO_RESPONSE = FakeResponse(0, {})  # Holds the connection open until the server stops.


class FakeChatCompletionsServer(LocalHttpServer):
    def __init__(self, context_token_count=4000):
        super().__init__(_RequestHandler)
        self.url += "/v1"
        self.requests = []
        self._context_token_count = context_token_count
        self._responses = [build_error(500, "respond_with was not called")]

    def create_language_model(self, api_key=None):
        return LanguageModel(self.url, MODEL_NAME, api_key)

    def respond_with(self, *responses):
        """Answer in order, repeating the last. A callable receives the RecordedRequest."""
        self._responses = list(responses)

    def build_response(self, request):
        self.requests.append(request)
        return self._validate_request(request) or self._pop_response(request)

    def _validate_request(self, request):
        response_format = request.body.get("response_format")
        if request.path != "/v1/chat/completions" or request.body["model"] != MODEL_NAME:
            return build_error(404, "not found")
        if response_format and not {"name", "schema"} <= response_format["json_schema"].keys():
            return build_error(400, "json_schema requires name and schema")
        if len(request.prompt_text) > self._context_token_count * CHARACTERS_PER_TOKEN:
            return build_error(400, "the request exceeds the available context size")
        return None

    def _pop_response(self, request):
        response = self._responses.pop(0) if len(self._responses) > 1 else self._responses[0]
        return response(request) if callable(response) else response


class _RequestHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        headers = {name.lower(): value for name, value in self.headers.items()}
        response = self.server.build_response(RecordedRequest(self.path, headers, body))
        if response is NO_RESPONSE:
            self.server.stop_event.wait()
            return
        self.send_response_only(response.status_code)
        for name, value in {"Content-Type": "application/json", **response.headers}.items():
            self.send_header(name, value)
        self.end_headers()
        self.wfile.write(json.dumps(response.body).encode())
