"""The JSON API's routes. `python -m dzifa.api` prints their OpenAPI document."""

import json

from fastapi import FastAPI
from starlette.types import Lifespan

from dzifa.account_deletion.router import router as account_deletion_router
from dzifa.accounts.router import router as accounts_router
from dzifa.catalog.router import router as catalog_router
from dzifa.catalog.staff_router import router as catalog_staff_router
from dzifa.design_requests.router import router as design_requests_router
from dzifa.design_requests.staff_router import router as design_requests_staff_router
from dzifa.favourites.router import router as favourites_router
from dzifa.inspiration.router import router as inspiration_router
from dzifa.inspiration.staff_router import router as inspiration_staff_router
from dzifa.inventory.staff_router import router as inventory_staff_router
from dzifa.media.staff_router import router as media_staff_router
from dzifa.notifications.router import router as notifications_router
from dzifa.orders.router import router as orders_router
from dzifa.orders.staff_router import router as orders_staff_router
from dzifa.staff.router import router as staff_router
from dzifa.web.error_handlers import COMMON_ERROR_RESPONSES, register_error_handlers
from dzifa.web.health import router as health_router

ROUTERS = (
    catalog_router,
    inspiration_router,
    orders_router,
    accounts_router,
    favourites_router,
    notifications_router,
    design_requests_router,
    account_deletion_router,
    health_router,
    staff_router,
    orders_staff_router,
    design_requests_staff_router,
    # Before catalog_staff_router, whose /staff/products/{product_id} also matches /export.
    inventory_staff_router,
    catalog_staff_router,
    inspiration_staff_router,
    media_staff_router,
)


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    api = FastAPI(
        title="Dzifa",
        version="1.0.0",
        lifespan=lifespan,
        responses=COMMON_ERROR_RESPONSES,
        # Function names become operation ids, and so the names of the app's generated hooks.
        generate_unique_id_function=lambda route: route.name,
        # Both documentation pages load scripts from a CDN.
        docs_url=None,
        redoc_url=None,
    )
    register_error_handlers(api)
    for router in ROUTERS:
        api.include_router(router)
    return api


if __name__ == "__main__":
    print(json.dumps(create_api().openapi(), indent=2))
