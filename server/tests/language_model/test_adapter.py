import asyncio
import traceback

import pytest
from pydantic import BaseModel

from sitwith.language_model.adapter import ChatMessage, LanguageModel, LanguageModelError
from tests.support.fake_chat_completions_server import (
    BUSY_RESPONSE,
    ERROR_AFTER_HTTP_200_RESPONSE,
    NO_RESPONSE,
    FakeChatCompletionsServer,
    FakeResponse,
    build_completion,
    build_error,
)

MESSAGES = [ChatMessage("system", "Stay in role."), ChatMessage("user", "Hello")]


class Greeting(BaseModel):
    text: str


@pytest.fixture
def server():
    with FakeChatCompletionsServer() as server:
        server.respond_with(build_completion(" Hi. "))
        yield server


def complete_text(language_model, messages=MESSAGES, timeout_seconds=30):
    return asyncio.run(language_model.complete_text(messages, timeout_seconds))


def complete_greeting(server):
    return asyncio.run(server.create_language_model().complete_json(MESSAGES, Greeting, 30))


def test_complete_text_returns_trimmed_content(server):
    assert complete_text(server.create_language_model()) == "Hi."


def test_complete_text_sends_messages_in_order(server):
    complete_text(server.create_language_model())

    assert server.requests[0].body["messages"] == [
        {"role": "system", "content": "Stay in role."},
        {"role": "user", "content": "Hello"},
    ]


def test_complete_json_returns_validated_model(server):
    server.respond_with(build_completion({"text": "Hi"}))

    assert complete_greeting(server) == Greeting(text="Hi")


@pytest.mark.parametrize("content", ["not json", {"unexpected": 1}])
def test_complete_json_rejects_content_outside_schema(server, content):
    server.respond_with(build_completion(content))

    with pytest.raises(LanguageModelError, match="does not match Greeting"):
        complete_greeting(server)


def test_api_key_is_sent_as_bearer_token(server):
    complete_text(server.create_language_model(api_key="operator-key"))

    assert server.requests[0].headers["authorization"] == "Bearer operator-key"


def test_authorization_header_is_absent_without_api_key(server):
    complete_text(server.create_language_model())

    assert "authorization" not in server.requests[0].headers


def test_openai_environment_variables_do_not_reach_request_headers(server, monkeypatch):
    for name in ["API_KEY", "ADMIN_KEY", "ORG_ID", "PROJECT_ID"]:
        monkeypatch.setenv(f"OPENAI_{name}", "ambient")
    monkeypatch.setenv("OPENAI_CUSTOM_HEADERS", "X-Token: ambient\nAuthorization: ambient")

    complete_text(server.create_language_model())

    assert "ambient" not in str(server.requests[0].headers)


@pytest.mark.parametrize("variable_name", ["OPENAI_BASE_URL", "http_proxy"])
def test_environment_variable_does_not_change_destination(server, monkeypatch, variable_name):
    with FakeChatCompletionsServer() as other_server:
        monkeypatch.setenv(variable_name, other_server.url)
        monkeypatch.setenv("no_proxy", "")

        complete_text(server.create_language_model())

    assert other_server.requests == []


def test_redirect_is_not_followed(server):
    with FakeChatCompletionsServer() as other_server:
        location = f"{other_server.url}/chat/completions"
        server.respond_with(FakeResponse(307, {}, {"Location": location}))

        with pytest.raises(LanguageModelError, match="status_code=307"):
            complete_text(server.create_language_model())

    assert other_server.requests == []


@pytest.mark.parametrize(
    ("response", "expected_message"),
    [
        (BUSY_RESPONSE, "status_code=503"),
        (ERROR_AFTER_HTTP_200_RESPONSE, "does not match"),
        (build_completion("  "), "does not match"),
        (build_completion("I was going to", finish_reason="length"), "truncated"),
    ],
)
def test_failed_response_raises_language_model_error(server, response, expected_message):
    server.respond_with(response)

    with pytest.raises(LanguageModelError, match=expected_message):
        complete_text(server.create_language_model())


def test_context_overflow_raises_language_model_error(server):
    with pytest.raises(LanguageModelError, match="status_code=400"):
        complete_text(server.create_language_model(), [ChatMessage("user", "word " * 4000)])


def test_unanswered_request_times_out(server):
    server.respond_with(NO_RESPONSE)

    with pytest.raises(LanguageModelError, match=r"timeout_seconds=0\.01"):
        complete_text(server.create_language_model(), timeout_seconds=0.01)


@pytest.mark.parametrize("response", [build_error(400, "private"), build_completion("private")])
def test_error_traceback_holds_no_response_text(server, response):
    server.respond_with(response)

    with pytest.raises(LanguageModelError) as error_info:
        complete_greeting(server)

    assert "private" not in "".join(traceback.format_exception(error_info.value))


def test_constructor_rejects_empty_url():
    with pytest.raises(ValueError, match="url must start with"):
        LanguageModel("", "model")
