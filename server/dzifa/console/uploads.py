from typing import Literal

from fastapi import Request, Response

from dzifa.errors import InvalidInputError
from dzifa.media.formats import SIGNATURE_BYTES, MediaKind, identify_media_kind
from dzifa.media.service import store_upload
from dzifa.pages.responses import render_page
from dzifa.pages.routing import create_page_router
from dzifa.web.dependencies import AppSettings
from dzifa.web.uploads import UploadedFile

WRONG_KIND_MESSAGES = {
    MediaKind.IMAGE: "Choose a picture, not a video.",
    MediaKind.VIDEO: "Choose an MP4 video, not a picture.",
}

router = create_page_router()


@router.post("/uploads")
async def upload_media(
    request: Request,
    field_name: Literal["cover_url", "image_url", "image_urls", "media_urls"],
    kind: MediaKind,
    file: UploadedFile,
    settings: AppSettings,
) -> Response:
    """Store a file, and return the HTML fragment that adds its URL to a media field."""
    if identify_media_kind(file.read(SIGNATURE_BYTES)) is not kind:
        raise InvalidInputError({"file": WRONG_KIND_MESSAGES[kind]})
    file.seek(0)
    media = await store_upload(settings.media_root, file=file)
    return render_page(request, "console/upload.html", media=media, field_name=field_name)
