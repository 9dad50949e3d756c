from dzifa.media.formats import MediaKind
from dzifa.schemas import ResponseModel


class StoredMedia(ResponseModel):
    """A video has no thumbnail."""

    kind: MediaKind
    url: str
    thumbnail_url: str | None
