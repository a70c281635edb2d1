"""Calls the chat-completions endpoint that llama.cpp, Ollama and vLLM share."""

import time

import httpx
from pydantic import BaseModel, Field

from candeia.config import get_settings
from candeia.database import db
from candeia.errors import ApiError

MAX_RESPONSE_BYTES = 256 * 1024
MAX_OUTPUT_TOKEN_COUNT = 1200
TEMPERATURE = 0.2


class _Message(BaseModel):
    content: str


class _Choice(BaseModel):
    message: _Message


class _Completion(BaseModel):
    choices: list[_Choice] = Field(min_length=1)


def request_completion(instructions: str, prompt: str, output_model: type[BaseModel]) -> str:
    """Return the model's text. Raises `ValueError` for a response that is not a completion."""
    settings = get_settings()
    body = {
        "model": settings.assistant_model_name,
        "messages": [
            {"role": "system", "content": instructions},
            {"role": "user", "content": prompt},
        ],
        "response_format": {
            "type": "json_schema",
            "json_schema": {"name": "reply", "schema": output_model.model_json_schema()},
        },
        "temperature": TEMPERATURE,
        "max_tokens": MAX_OUTPUT_TOKEN_COUNT,
        "stream": False,
    }
    # Ending the transaction returns its connection to the pool while the model works.
    db.session.commit()
    try:
        content = _post_json(body)
    except httpx.TimeoutException as error:
        message = f"model server exceeded {settings.assistant_model_timeout_seconds} seconds"
        raise ApiError(504, "assistant_timeout", message) from error
    except httpx.HTTPError as error:
        message = f"model server request failed: {type(error).__name__}"
        raise ApiError(503, "assistant_unavailable", message) from error
    return _Completion.model_validate_json(content).choices[0].message.content


def _build_endpoint_url() -> str:
    """`ASSISTANT_MODEL_URL` may be the server's address, its `/v1` base or the endpoint itself."""
    base_url = str(get_settings().assistant_model_url).rstrip("/").removesuffix("/chat/completions")
    return f"{base_url.removesuffix('/v1')}/v1/chat/completions"


def _post_json(body: object) -> bytes:
    settings = get_settings()
    api_key = settings.assistant_model_api_key
    headers = {"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {}
    timeout = settings.assistant_model_timeout_seconds
    deadline = time.monotonic() + timeout
    content = b""
    url = _build_endpoint_url()
    with httpx.stream("POST", url, json=body, headers=headers, timeout=timeout) as response:
        response.raise_for_status()
        # httpx applies `timeout` to each read, so a trickling response needs its own deadline.
        for chunk in response.iter_bytes():
            content += chunk
            if time.monotonic() > deadline:
                raise httpx.ReadTimeout("deadline exceeded")
            if len(content) > MAX_RESPONSE_BYTES:
                raise ValueError(f"response exceeds {MAX_RESPONSE_BYTES} bytes")
    return content
