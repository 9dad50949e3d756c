from uuid import UUID

from fastapi import APIRouter, Depends, Response

from dzifa.errors import InvalidInputBody
from dzifa.inventory import exporting, importing, schemas, stock
from dzifa.inventory.errors import InvalidRowsBody
from dzifa.staff.dependencies import authenticate_staff, require_manager
from dzifa.web.dependencies import ReadSession, WriteSession
from dzifa.web.uploads import UPLOAD_OPENAPI_EXTRA, UploadedFile

router = APIRouter(
    prefix="/staff/products", tags=["staff"], dependencies=[Depends(authenticate_staff)]
)


@router.get("/{product_id}/stock")
async def get_stock_level(product_id: UUID, session: ReadSession) -> schemas.StockLevel:
    return await stock.get_stock_level(session, product_id=product_id)


@router.post("/{product_id}/stock", dependencies=[Depends(require_manager)])
async def adjust_stock(
    product_id: UUID, body: schemas.StockAdjustment, session: WriteSession
) -> schemas.StockLevel:
    """A count sets `stock_qty` to `on_hand_qty` less the units in open orders."""
    return await stock.adjust_stock(session, product_id=product_id, adjustment=body)


@router.post(
    "/import",
    dependencies=[Depends(require_manager)],
    responses={422: {"model": InvalidInputBody | InvalidRowsBody}},
    openapi_extra=UPLOAD_OPENAPI_EXTRA,
)
async def import_products(
    file: UploadedFile, session: WriteSession, dry_run: bool = False
) -> schemas.ImportReport:
    """Import a CSV or XLSX file of up to 30 MB and 100,000 rows, whole or not at all."""
    return await importing.import_products(session, file=file, dry_run=dry_run)


@router.get(
    "/export",
    response_class=Response,
    responses={200: {"content": {"text/csv": {"schema": {"type": "string"}}}}},
)
async def export_products(session: WriteSession) -> Response:
    return Response(
        await exporting.export_products(session),
        media_type="text/csv",
        headers={
            "content-disposition": 'attachment; filename="dzifa-products.csv"',
            "cache-control": "no-store",
        },
    )
