from fastapi import APIRouter

from dzifa.inspiration import schemas, service
from dzifa.web.dependencies import ReadSession

router = APIRouter(tags=["inspiration"])


@router.get("/albums")
async def list_albums(session: ReadSession) -> list[schemas.Album]:
    """`product_ids` holds every active product that is linked to the album or tagged in it."""
    return await service.list_active_albums(session)
