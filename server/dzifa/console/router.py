"""The console's routes, grouped by who may use them."""

from fastapi import Depends, Request, Response

from dzifa.console import (
    albums,
    authentication,
    bundles,
    categories,
    design_requests,
    order_queue,
    orders,
    product_picker,
    products,
    showrooms,
    spreadsheets,
    uploads,
)
from dzifa.errors import NotFoundError
from dzifa.pages.csrf import receive_form
from dzifa.pages.responses import build_redirect
from dzifa.pages.routing import create_page_router

# Authorisation comes before receive_form, so that a refused upload is never written to disk.
GUEST_CHECKS = [Depends(receive_form)]
STAFF_CHECKS = [Depends(authentication.authenticate_member), *GUEST_CHECKS]
MANAGER_CHECKS = [Depends(authentication.authorize_manager), *GUEST_CHECKS]

router = create_page_router(authentication.CONSOLE_PATH)
router.include_router(authentication.router, dependencies=GUEST_CHECKS)
for module in (order_queue, orders, design_requests, product_picker):
    router.include_router(module.router, dependencies=STAFF_CHECKS)
# spreadsheets precedes products, whose /products/{product_id} also matches /products/import.
for module in (spreadsheets, products, categories, bundles, showrooms, albums, uploads):
    router.include_router(module.router, dependencies=MANAGER_CHECKS)


@router.get("", dependencies=STAFF_CHECKS)
@router.get("/", dependencies=STAFF_CHECKS)
async def open_console(request: Request) -> Response:
    return build_redirect(request, "/console/orders")


@router.get("/{unknown_path:path}", dependencies=STAFF_CHECKS)
async def reject_unknown_path(unknown_path: str) -> Response:
    raise NotFoundError("Page", unknown_path)
