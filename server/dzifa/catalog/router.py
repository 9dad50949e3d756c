from collections.abc import Callable, Coroutine, Sequence
from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response
from fastapi.routing import APIRoute

from dzifa.catalog import bundles, product_search, schemas, service
from dzifa.catalog.models import Bundle, Category, Showroom
from dzifa.validation import validate_input
from dzifa.web.dependencies import AppDatabase, ReadConnection, ReadSession, get_database

router = APIRouter(tags=["catalog"])


@router.get("/categories", response_model=list[schemas.Category])
async def list_categories(session: ReadSession) -> Sequence[Category]:
    return await service.list_categories(session)


async def list_products(
    query: Annotated[schemas.ProductQuery, Query()], database: AppDatabase
) -> Response:
    async with database.autocommit_engine.connect() as connection:
        page = await product_search.find_products(connection, query=query)
    return Response(page.dump_json(), media_type="application/json")


class ProductListRoute(APIRoute):
    """Validates the query in one call, where FastAPI inspects every field on each request.

    FastAPI reads the signature of list_products only for OpenAPI, and runs no dependency for it.
    """

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        async def handle_request(request: Request) -> Response:
            values = {**request.query_params, "ids": request.query_params.getlist("ids")}
            query = validate_input(schemas.ProductQuery, values)
            return await list_products(query, await get_database(request))

        return handle_request


router.add_api_route(
    "/products",
    list_products,
    response_model=schemas.ProductPage,
    route_class_override=ProductListRoute,
)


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
