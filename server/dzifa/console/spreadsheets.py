"""Product import and export.

The browser keeps the file and posts it twice: for the dry run, then with the dry run's hash to
apply it. No server process stores anything between the two requests.
"""

import asyncio
from typing import BinaryIO

from fastapi import Request, Response
from sqlalchemy.ext.asyncio import AsyncSession

from dzifa.inventory import importing
from dzifa.inventory.errors import InvalidRowsError
from dzifa.inventory.schemas import ImportReport
from dzifa.inventory.staff_router import export_products
from dzifa.media.service import hash_file
from dzifa.pages.forms import hash_field_value
from dzifa.pages.responses import render_page
from dzifa.pages.routing import create_page_router
from dzifa.web.dependencies import WriteSession
from dzifa.web.uploads import UploadedFile

router = create_page_router("/products")
router.add_api_route("/export", export_products)


async def import_if_previewed(
    session: AsyncSession, *, file: BinaryIO, previewed_hash: str | None
) -> tuple[ImportReport, str]:
    """Return the report and its hash. It is a dry run unless that hash is `previewed_hash`."""
    file_hash = await asyncio.to_thread(hash_file, file)
    report = await importing.import_products(session, file=file, dry_run=previewed_hash is None)
    report_hash = file_hash + hash_field_value("report", report.model_dump(exclude={"dry_run"}))
    if report_hash != previewed_hash:
        await session.rollback()
        report.dry_run = True
    return report, report_hash


@router.get("/import")
async def show_import_form(request: Request) -> Response:
    return render_page(request, "console/import.html")


@router.post("/import")
async def import_products(
    request: Request, file: UploadedFile, session: WriteSession, previewed_hash: str | None = None
) -> Response:
    """Return an HTML fragment with the dry run, the result or the invalid cells."""
    try:
        report, report_hash = await import_if_previewed(
            session, file=file, previewed_hash=previewed_hash
        )
    except InvalidRowsError as error:
        return render_page(request, "console/import_errors.html", error=error)
    return render_page(
        request,
        "console/import_report.html",
        report=report,
        report_hash=report_hash,
        is_preview_outdated=report.dry_run and previewed_hash is not None,
    )
