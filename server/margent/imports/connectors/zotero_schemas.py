"""The fields of Zotero's responses that an import reads."""

from pydantic import BaseModel, ConfigDict, Field, field_validator
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticUseDefault


class _ZoteroSchema(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)

    @field_validator("*", mode="before")
    @classmethod
    def replace_absent_value(cls, value: object) -> object:
        """Zotero writes null or false for a field that has no value."""
        if value is None or value is False:
            raise PydanticUseDefault
        return value


class ZoteroKey(BaseModel):
    user_id: int = Field(alias="userID")


class ZoteroTag(_ZoteroSchema):
    tag: str = ""


class ZoteroCreator(_ZoteroSchema):
    creator_type: str = ""
    name: str = ""
    first_name: str = ""
    last_name: str = ""

    @property
    def full_name(self) -> str:
        return self.name or f"{self.first_name} {self.last_name}".strip()


class ZoteroItem(_ZoteroSchema):
    """A work, an attachment or an annotation."""

    key: str = ""
    item_type: str = ""
    parent_item: str = ""
    title: str = ""
    creators: list[ZoteroCreator] = Field(default_factory=list)
    tags: list[ZoteroTag] = Field(default_factory=list)
    date_added: str = ""
    deleted: bool = False
    annotation_type: str = ""
    annotation_text: str = ""
    annotation_comment: str = ""
    annotation_color: str = ""
    annotation_page_label: str = ""
    annotation_sort_index: str = ""

    @property
    def tag_names(self) -> tuple[str, ...]:
        return tuple(tag.tag for tag in self.tags)


class ZoteroEntry(BaseModel):
    data: ZoteroItem
