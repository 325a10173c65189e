from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class ExternalSchema(BaseModel):
    """The camelCase JSON of an outside service. Unknown fields are ignored."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, allow_inf_nan=False)
