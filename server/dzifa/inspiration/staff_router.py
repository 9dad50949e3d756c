from uuid import UUID

from fastapi import APIRouter, Depends

from dzifa.inspiration import editing, schemas, service
from dzifa.inspiration.staff_schemas import AlbumChanges, AlbumInput
from dzifa.staff.dependencies import authenticate_staff, require_manager
from dzifa.web.dependencies import ReadSession, WriteSession

router = APIRouter(prefix="/staff", tags=["staff"], dependencies=[Depends(authenticate_staff)])


@router.get("/albums")
async def list_staff_albums(session: ReadSession) -> list[schemas.Album]:
    """List every album as stored: `product_ids` omits the products that are only tagged."""
    return [service.serialize_album(album) for album in await service.list_all_albums(session)]


@router.post("/albums", status_code=201, dependencies=[Depends(require_manager)])
async def create_album(body: AlbumInput, session: WriteSession) -> schemas.Album:
    return service.serialize_album(await editing.create_album(session, album_input=body))


@router.patch("/albums/{album_id}", dependencies=[Depends(require_manager)])
async def update_album(
    album_id: UUID, changes: AlbumChanges, session: WriteSession
) -> schemas.Album:
    album = await editing.update_album(session, album_id=album_id, changes=changes)
    return service.serialize_album(album)
