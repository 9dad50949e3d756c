from collections.abc import Sequence
from uuid import UUID

from fastapi import APIRouter

from dzifa.accounts.dependencies import CurrentCustomer
from dzifa.catalog import schemas as catalog_schemas
from dzifa.catalog.models import Product
from dzifa.favourites import service
from dzifa.favourites.errors import TooManyFavouritesBody
from dzifa.web.dependencies import ReadSession, WriteSession

router = APIRouter(prefix="/favourites", tags=["favourites"])


@router.get("", response_model=list[catalog_schemas.Product])
async def list_favourites(customer: CurrentCustomer, session: ReadSession) -> Sequence[Product]:
    """List the active favourite products, most recently saved first."""
    return await service.list_favourites(session, profile_id=customer.profile_id)


@router.put("/{product_id}", status_code=204, responses={409: {"model": TooManyFavouritesBody}})
async def add_favourite(product_id: UUID, customer: CurrentCustomer, session: WriteSession) -> None:
    await service.add_favourite(session, profile_id=customer.profile_id, product_id=product_id)


@router.delete("/{product_id}", status_code=204)
async def remove_favourite(
    product_id: UUID, customer: CurrentCustomer, session: WriteSession
) -> None:
    await service.remove_favourite(session, profile_id=customer.profile_id, product_id=product_id)
