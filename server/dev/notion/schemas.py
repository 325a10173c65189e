"""Request bodies, limited as in developers.notion.com/reference/request-limits."""

from typing import Annotated, Any, Literal

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, model_validator

MAX_TEXT_LENGTH = 2000
MAX_ARRAY_LENGTH = 100


def _validate_text_length(text: str) -> str:
    length = len(text.encode("utf-16-le")) // 2
    if length > MAX_TEXT_LENGTH:
        raise ValueError(f"length should be ≤ {MAX_TEXT_LENGTH}, instead was {length}")
    return text


LimitedText = Annotated[str, AfterValidator(_validate_text_length)]


class Text(BaseModel):
    content: LimitedText
    link: dict[Literal["url"], LimitedText] | None = None


class TextSegment(BaseModel):
    text: Text


RichText = Annotated[list[TextSegment], Field(max_length=MAX_ARRAY_LENGTH)]


class Block(BaseModel):
    type: Literal["paragraph", "quote", "callout"]
    rich_text: RichText

    @model_validator(mode="before")
    @classmethod
    def flatten_content(cls, block: dict[str, Any]) -> dict[str, Any]:
        return {"type": block.get("type"), **block.get(block.get("type", ""), {})}


class AppendBlocksRequest(BaseModel):
    model_config = ConfigDict(extra="forbid")

    children: list[Block] = Field(max_length=MAX_ARRAY_LENGTH)
    after: str | None = None


class CreatePageRequest(BaseModel):
    model_config = ConfigDict(extra="forbid")

    parent: dict[Literal["page_id"], str]
    properties: dict[Literal["title"], dict[Literal["title"], RichText]]
