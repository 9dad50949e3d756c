"""The paths that accept a body larger than the default limit."""

MAX_BODY_BYTES_BY_PATH: dict[str, int] = {}
