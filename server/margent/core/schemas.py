"""Base classes and field types for request and response schemas."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    PlainSerializer,
    WithJsonSchema,
    field_validator,
)
from pydantic.alias_generators import to_camel

MIN_YEAR = 1900
MAX_YEAR = 9000


def format_timestamp(value: datetime) -> str:
    """Format like JavaScript's `toISOString`, so that devices can compare timestamps as text."""
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def _validate_year(value: datetime) -> datetime:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR}, got {value.year}")
    return value.astimezone(UTC)


RequestTimestamp = Annotated[AwareDatetime, AfterValidator(_validate_year)]
ResponseTimestamp = Annotated[
    datetime,
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]


class RequestSchema(BaseModel):
    """camelCase input. An unknown field is an error."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        extra="forbid",
        allow_inf_nan=False,
        use_attribute_docstrings=True,
    )

    @field_validator("*")
    @classmethod
    def reject_null_character(cls, value: object) -> object:
        """PostgreSQL cannot store U+0000 in text."""
        if isinstance(value, str) and "\x00" in value:
            raise ValueError("text must not contain U+0000")
        return value


class ResponseSchema(BaseModel):
    """camelCase output. `model_validate` accepts a model instance or a row."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        validate_by_alias=False,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
        use_attribute_docstrings=True,
    )


class ErrorResponse(ResponseSchema):
    code: str
    message: str
