"""Base classes and field types for request and response bodies."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field, StringConstraints

# GHS 100,000,000. The largest possible order total stays a safe JavaScript integer.
MAX_PRICE_PESEWAS = 10_000_000_000
MAX_LINE_QTY = 20

# PostgreSQL cannot store U+0000 in a text column.
Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]
PricePesewas = Annotated[int, Field(strict=True, ge=0, le=MAX_PRICE_PESEWAS)]
LineQty = Annotated[int, Field(strict=True, ge=1, le=MAX_LINE_QTY)]


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        from_attributes=True, json_schema_serialization_defaults_required=True
    )
