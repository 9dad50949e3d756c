"""A page of products that PostgreSQL has already serialised."""

import json
from dataclasses import dataclass


@dataclass
class JsonProductPage:
    """The fields of schemas.ProductPage. Each item is the JSON text of a product."""

    items: list[str]
    next_cursor: str | None
    corrected_query: str | None = None
    is_partial_match: bool = False

    def dump_json(self) -> str:
        return (
            f'{{"items":[{",".join(self.items)}],'
            f'"next_cursor":{json.dumps(self.next_cursor)},'
            f'"corrected_query":{json.dumps(self.corrected_query)},'
            f'"is_partial_match":{json.dumps(self.is_partial_match)}}}'
        )
