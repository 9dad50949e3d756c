"""The order queue, and lookups by text and by collection code."""

from datetime import timedelta
from typing import Literal

from fastapi import Request, Response

from dzifa.catalog.showrooms import list_all_showrooms
from dzifa.console.authentication import CONSOLE_PATH
from dzifa.console.code_proofs import create_code_proof
from dzifa.console.fields import CollectionCodeField
from dzifa.errors import InvalidInputError
from dzifa.orders import staff_service
from dzifa.orders.models import OrderStatus
from dzifa.orders.staff_schemas import CollectionCodeLookup, StaffOrderPage, StaffOrderQuery
from dzifa.pages.cookies import set_cookie
from dzifa.pages.csrf import PostedForm
from dzifa.pages.forms import PageForm
from dzifa.pages.responses import build_redirect, render_form
from dzifa.pages.routing import create_page_router
from dzifa.pagination import Page
from dzifa.validation import validate_input
from dzifa.web.dependencies import AppSettings, ReadSession

# A counter tablet stays in one showroom, so the browser remembers the filter.
SHOWROOM_COOKIE = "dzifa_showroom"
SHOWROOM_COOKIE_LIFETIME = timedelta(days=365)

router = create_page_router("/orders")


class CodeLookupForm(PageForm):
    collection_code = CollectionCodeField("Collection code")


@router.get("")
async def show_queue(
    request: Request,
    session: ReadSession,
    status: OrderStatus | Literal["overdue"] = OrderStatus.SUBMITTED,
    showroom: str | None = None,
    cursor: str | None = None,
) -> Response:
    """`showroom` is a showroom's id. Any other text selects all showrooms."""
    showrooms = await list_all_showrooms(session)
    selected_id = showroom or request.cookies.get(SHOWROOM_COOKIE)
    showroom_id = next((item.id for item in showrooms if str(item.id) == selected_id), None)
    status_filter = {"overdue": True} if status == "overdue" else {"status": status}
    query = validate_input(
        StaffOrderQuery, {"showroom_id": showroom_id, "cursor": cursor, **status_filter}
    )
    is_closed = status in (OrderStatus.COLLECTED, OrderStatus.CANCELLED)
    page = await staff_service.list_orders(session, query=query, is_newest_first=is_closed)
    response = render_form(
        request,
        "console/order_queue.html",
        CodeLookupForm(),
        page=StaffOrderPage.model_validate(page),
        counts=await staff_service.count_open_orders(session, showroom_id=showroom_id),
        showrooms=showrooms,
        showroom_id=showroom_id,
        status=status,
    )
    if showroom:
        set_cookie(
            request,
            response,
            name=SHOWROOM_COOKIE,
            value=str(showroom_id or "all"),
            path=CONSOLE_PATH,
            lifetime=SHOWROOM_COOKIE_LIFETIME,
        )
    return response


@router.get("/search")
async def search_orders(
    request: Request, session: ReadSession, q: str = "", cursor: str | None = None
) -> Response:
    query = validate_input(StaffOrderQuery, {"q": q, "cursor": cursor})
    if not query.q:
        return build_redirect(request, "/console/orders")
    page = StaffOrderPage.model_validate(await staff_service.list_orders(session, query=query))
    return render_form(request, "console/order_search.html", CodeLookupForm(), page=page)


@router.post("/find-by-code")
async def find_order_by_code(
    request: Request, form_data: PostedForm, session: ReadSession, settings: AppSettings
) -> Response:
    form = CodeLookupForm(form_data)
    page = StaffOrderPage(items=[], next_cursor=None)
    with form.capture_errors():
        code = form.parse_input(CollectionCodeLookup).collection_code
        orders = await staff_service.find_orders_by_code(session, collection_code=code)
        if not orders:
            raise InvalidInputError({"collection_code": "No open order has this code."})
        if len(orders) == 1:
            proof = create_code_proof(settings, order_id=orders[0].id)
            return build_redirect(request, f"/console/orders/{orders[0].id}?code_proof={proof}")
        page = StaffOrderPage.model_validate(Page(orders, next_cursor=None))
    return render_form(request, "console/order_search.html", form, page=page)
