from collections.abc import Sequence
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from dzifa.catalog import bundles, product_lists, schemas, service
from dzifa.catalog.models import Bundle, Category, Product, Showroom
from dzifa.pagination import Page
from dzifa.web.dependencies import ReadSession

router = APIRouter(tags=["catalog"])


@router.get("/categories", response_model=list[schemas.Category])
async def list_categories(session: ReadSession) -> Sequence[Category]:
    return await service.list_categories(session)


@router.get("/products", response_model=schemas.ProductPage)
async def list_products(
    query: Annotated[schemas.ProductQuery, Query()], session: ReadSession
) -> Page[Product]:
    return await product_lists.list_products(session, query=query)


@router.get("/products/{product_id}", response_model=schemas.ProductDetail)
async def get_product(product_id: UUID, session: ReadSession) -> Product:
    return await service.get_product_with_bundles(session, product_id=product_id)


@router.get("/bundles", response_model=list[schemas.BundleListing])
async def list_bundles(session: ReadSession) -> Sequence[Bundle]:
    return await bundles.list_active_bundles(session)


@router.get("/bundles/{bundle_id}", response_model=schemas.Bundle)
async def get_bundle(bundle_id: UUID, session: ReadSession) -> Bundle:
    return await bundles.get_active_bundle(session, bundle_id=bundle_id)


@router.get("/showrooms", response_model=list[schemas.Showroom])
async def list_showrooms(session: ReadSession) -> Sequence[Showroom]:
    return await service.list_showrooms(session)
