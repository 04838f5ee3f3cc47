"""Base classes of the request, response and socket schemas."""

import re
from typing import Generic, TypeVar

from pydantic import BaseModel, ConfigDict, field_validator
from pydantic.alias_generators import to_camel

MAX_JSON_BYTES = 256 * 1024

# PostgreSQL text cannot hold NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_CHARACTER_PATTERN = re.compile("[\x00\ud800-\udfff]")

ItemType = TypeVar("ItemType")


class ApiModel(BaseModel):
    """A schema whose JSON fields are camelCase and whose strings can be stored."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        populate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        use_attribute_docstrings=True,
        json_schema_serialization_defaults_required=True,
    )

    @field_validator("*")
    @classmethod
    def reject_unstorable_text(cls, value: object) -> object:
        if isinstance(value, str) and UNSTORABLE_CHARACTER_PATTERN.search(value):
            raise ValueError("text must not contain a NUL character or a lone surrogate")
        return value


class Page(ApiModel, Generic[ItemType]):
    items: list[ItemType]
    next_cursor: str | None = None


class ErrorResponse(ApiModel):
    code: str
    message: str
