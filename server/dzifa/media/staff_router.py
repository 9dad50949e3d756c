from fastapi import APIRouter, Depends

from dzifa.media import schemas, service
from dzifa.staff.dependencies import require_manager
from dzifa.web.dependencies import AppSettings
from dzifa.web.uploads import UPLOAD_OPENAPI_EXTRA, UploadedFile

router = APIRouter(prefix="/staff", tags=["staff"], dependencies=[Depends(require_manager)])


@router.post("/media", status_code=201, openapi_extra=UPLOAD_OPENAPI_EXTRA)
async def upload_media(file: UploadedFile, settings: AppSettings) -> schemas.StoredMedia:
    """Store a JPEG, PNG or WebP of up to 20 MB and 80 megapixels, or an MP4 of up to 200 MB."""
    return await service.store_upload(settings.media_root, file=file)
