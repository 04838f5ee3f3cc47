"""A client for the operator's own chat-completions server (llama.cpp, vLLM or Ollama)."""

import asyncio
import logging
import ssl
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Literal, TypeVar

import openai
from openai.types.chat import ChatCompletionMessageParam
from openai.types.shared_params import ResponseFormatJSONSchema
from pydantic import BaseModel, Field, ValidationError

SchemaT = TypeVar("SchemaT", bound=BaseModel)

# OPENAI_LOG=debug would make the library log request bodies, which hold transcripts.
logging.getLogger("openai").setLevel(logging.WARNING)


class LanguageModelError(Exception):
    """A completion failed. The message never holds prompt or completion text."""


@dataclass(frozen=True)
class ChatMessage:
    role: Literal["system", "user", "assistant"]
    content: str


class _CompletionMessage(BaseModel):
    content: str = Field(pattern=r"\S")


class _CompletionChoice(BaseModel):
    message: _CompletionMessage
    finish_reason: str | None = None


class _Completion(BaseModel):
    """The part of a response that is used. The library itself does not validate responses."""

    choices: list[_CompletionChoice] = Field(min_length=1)


class LanguageModel:
    """Sends requests to `url` only. It holds no connection, so any event loop may call it."""

    def __init__(self, url: str, model_name: str, api_key: str | None = None) -> None:
        """`url` is the base address, such as `http://localhost:11434/v1`."""
        if not url.startswith(("http://", "https://")):
            raise ValueError("url must start with http:// or https://")
        self._url = url
        self._model_name = model_name
        self._api_key = api_key
        self._ssl_context = ssl.create_default_context()

    async def complete_text(self, messages: Sequence[ChatMessage], timeout_seconds: float) -> str:
        return await self._request_content(messages, openai.omit, timeout_seconds)

    async def complete_json(
        self, messages: Sequence[ChatMessage], schema_type: type[SchemaT], timeout_seconds: float
    ) -> SchemaT:
        response_format: ResponseFormatJSONSchema = {
            "type": "json_schema",
            "json_schema": {
                "name": schema_type.__name__,
                "schema": schema_type.model_json_schema(),
            },
        }
        content = await self._request_content(messages, response_format, timeout_seconds)
        return _parse_json(content, schema_type)

    async def _request_content(
        self,
        messages: Sequence[ChatMessage],
        response_format: ResponseFormatJSONSchema | openai.Omit,
        timeout_seconds: float,
    ) -> str:
        # Causes are suppressed because a server's error body can echo the prompt into a log.
        try:
            async with asyncio.timeout(timeout_seconds), self._create_client() as client:
                response = await client.chat.completions.with_raw_response.create(
                    model=self._model_name,
                    messages=[_serialize_message(message) for message in messages],
                    response_format=response_format,
                    extra_headers=self._build_headers(client),
                )
        except TimeoutError:
            raise LanguageModelError(f"no response within {timeout_seconds=}") from None
        except openai.APIStatusError as error:
            raise LanguageModelError(f"request failed: status_code={error.status_code}") from None
        except openai.OpenAIError as error:
            raise LanguageModelError(f"request failed: {type(error).__name__}") from None

        choice = _parse_json(response.http_response.text, _Completion).choices[0]
        if choice.finish_reason == "length":
            raise LanguageModelError("completion is truncated: finish_reason=length")
        return choice.message.content.strip()

    def _create_client(self) -> openai.AsyncOpenAI:
        return openai.AsyncOpenAI(
            base_url=self._url,
            api_key="unused",  # Required by the constructor. _build_headers sends the real key.
            max_retries=0,
            timeout=None,
            http_client=openai.DefaultAsyncHttpxClient(
                verify=self._ssl_context, follow_redirects=False, trust_env=False
            ),
        )

    def _build_headers(self, client: openai.AsyncOpenAI) -> dict[str, str | openai.Omit]:
        """Replace the client's default headers, which include values of OPENAI_* variables."""
        return {
            **{name.lower(): openai.omit for name in client.default_headers},
            "accept": "application/json",
            "content-type": "application/json",
            "authorization": f"Bearer {self._api_key}" if self._api_key else openai.omit,
        }


def _serialize_message(message: ChatMessage) -> ChatCompletionMessageParam:
    match message.role:
        case "system":
            return {"role": "system", "content": message.content}
        case "user":
            return {"role": "user", "content": message.content}
        case "assistant":
            return {"role": "assistant", "content": message.content}


def _parse_json(text: str, schema_type: type[SchemaT]) -> SchemaT:
    try:
        return schema_type.model_validate_json(text)
    except ValidationError as error:
        error_types = sorted({detail["type"] for detail in error.errors()})
        raise LanguageModelError(
            f"response does not match {schema_type.__name__}: {error_types=}"
        ) from None
