from collections.abc import Sequence
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from dzifa.catalog import bundles, categories, schemas, showrooms, staff_products, staff_schemas
from dzifa.catalog.models import Bundle, Category, Product, Showroom
from dzifa.pagination import Page
from dzifa.staff.dependencies import authenticate_staff, require_manager
from dzifa.web.dependencies import ReadSession, WriteSession

router = APIRouter(prefix="/staff", tags=["staff"], dependencies=[Depends(authenticate_staff)])
manager_router = APIRouter(dependencies=[Depends(require_manager)])


@router.get("/categories", response_model=list[schemas.Category])
async def list_staff_categories(session: ReadSession) -> Sequence[Category]:
    return await categories.list_all_categories(session)


@manager_router.post("/categories", status_code=201, response_model=schemas.Category)
async def create_category(body: staff_schemas.CategoryInput, session: WriteSession) -> Category:
    return await categories.create_category(session, category_input=body)


@manager_router.patch("/categories/{category_id}", response_model=schemas.Category)
async def update_category(
    category_id: UUID, changes: staff_schemas.CategoryChanges, session: WriteSession
) -> Category:
    """A category cannot be deactivated while it has active products."""
    return await categories.update_category(session, category_id=category_id, changes=changes)


@router.get("/products", response_model=staff_schemas.StaffProductPage)
async def list_staff_products(
    query: Annotated[staff_schemas.StaffProductQuery, Query()], session: ReadSession
) -> Page[Product]:
    """List active and inactive products, newest first."""
    return await staff_products.list_all_products(session, query=query)


@router.get("/products/{product_id}", response_model=schemas.Product)
async def get_staff_product(product_id: UUID, session: ReadSession) -> Product:
    return await staff_products.get_product(session, product_id=product_id)


@manager_router.post("/products", status_code=201, response_model=schemas.Product)
async def create_product(body: staff_schemas.ProductInput, session: WriteSession) -> Product:
    return await staff_products.create_product(session, product_input=body)


@manager_router.patch("/products/{product_id}", response_model=schemas.Product)
async def update_product(
    product_id: UUID, changes: staff_schemas.ProductChanges, session: WriteSession
) -> Product:
    return await staff_products.update_product(session, product_id=product_id, changes=changes)


@router.get("/bundles", response_model=list[schemas.Bundle])
async def list_staff_bundles(session: ReadSession) -> Sequence[Bundle]:
    return await bundles.list_all_bundles(session)


@manager_router.post("/bundles", status_code=201, response_model=schemas.Bundle)
async def create_bundle(body: staff_schemas.BundleInput, session: WriteSession) -> Bundle:
    return await bundles.create_bundle(session, bundle_input=body)


@manager_router.patch("/bundles/{bundle_id}", response_model=schemas.Bundle)
async def update_bundle(
    bundle_id: UUID, changes: staff_schemas.BundleChanges, session: WriteSession
) -> Bundle:
    return await bundles.update_bundle(session, bundle_id=bundle_id, changes=changes)


@router.get("/showrooms", response_model=list[schemas.Showroom])
async def list_staff_showrooms(session: ReadSession) -> Sequence[Showroom]:
    return await showrooms.list_all_showrooms(session)


@manager_router.post("/showrooms", status_code=201, response_model=schemas.Showroom)
async def create_showroom(body: staff_schemas.ShowroomInput, session: WriteSession) -> Showroom:
    return await showrooms.create_showroom(session, showroom_input=body)


@manager_router.patch("/showrooms/{showroom_id}", response_model=schemas.Showroom)
async def update_showroom(
    showroom_id: UUID, changes: staff_schemas.ShowroomChanges, session: WriteSession
) -> Showroom:
    return await showrooms.update_showroom(session, showroom_id=showroom_id, changes=changes)


router.include_router(manager_router)
