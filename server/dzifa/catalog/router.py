from collections.abc import Sequence
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from dzifa.catalog import bundles, product_search, schemas, service
from dzifa.catalog.models import Bundle, Category, Showroom
from dzifa.web.dependencies import ReadConnection, ReadSession

router = APIRouter(tags=["catalog"])


@router.get("/categories", response_model=list[schemas.Category])
async def list_categories(session: ReadSession) -> Sequence[Category]:
    return await service.list_categories(session)


@router.get("/products")
async def list_products(
    query: Annotated[schemas.ProductQuery, Query()], connection: ReadConnection
) -> schemas.ProductPage:
    return await product_search.find_products(connection, query=query)


@router.get("/products/{product_id}")
async def get_product(product_id: UUID, connection: ReadConnection) -> schemas.ProductDetail:
    return await service.get_product_detail(connection, product_id=product_id)


@router.get("/bundles", response_model=list[schemas.BundleListing])
async def list_bundles(session: ReadSession) -> Sequence[Bundle]:
    return await bundles.list_active_bundles(session)


@router.get("/bundles/{bundle_id}", response_model=schemas.Bundle)
async def get_bundle(bundle_id: UUID, session: ReadSession) -> Bundle:
    return await bundles.get_active_bundle(session, bundle_id=bundle_id)


@router.get("/showrooms", response_model=list[schemas.Showroom])
async def list_showrooms(session: ReadSession) -> Sequence[Showroom]:
    return await service.list_showrooms(session)
