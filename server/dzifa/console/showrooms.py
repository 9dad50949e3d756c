from uuid import UUID

from fastapi import Request, Response
from wtforms import BooleanField, StringField, TelField

from dzifa.catalog import showrooms
from dzifa.catalog.staff_schemas import ShowroomChanges, ShowroomInput
from dzifa.pages.csrf import PostedForm
from dzifa.pages.forms import PageForm, open_form_transaction
from dzifa.pages.responses import build_redirect, render_form, render_page
from dzifa.pages.routing import FORM_METHODS, create_page_router
from dzifa.web.dependencies import AppDatabase, ReadSession

router = create_page_router("/showrooms")


class ShowroomForm(PageForm):
    name = StringField("Name")
    area = StringField("Area", description="Such as Osu or East Legon.")
    address_line = StringField("Address")
    hours = StringField("Opening hours", description="Such as Mon–Sat 10:00–19:00.")
    phone = TelField("Phone (optional)", description="Customers call it from the collection pass.")
    active = BooleanField("Take new orders", default=True)


@router.get("")
async def list_showrooms(request: Request, session: ReadSession) -> Response:
    items = await showrooms.list_all_showrooms(session)
    return render_page(request, "console/showroom_list.html", showrooms=items)


@router.api_route("/new", methods=FORM_METHODS)
async def create_showroom(
    request: Request, form_data: PostedForm, database: AppDatabase
) -> Response:
    form = ShowroomForm(form_data)
    if form_data:
        async with open_form_transaction(database, form) as write_session:
            showroom_input = form.parse_input(ShowroomInput)
            await showrooms.create_showroom(write_session, showroom_input=showroom_input)
            return build_redirect(request, "/console/showrooms", "Showroom added.")
    return render_form(request, "console/showroom.html", form, title="New showroom")


@router.api_route("/{showroom_id}", methods=FORM_METHODS)
async def edit_showroom(
    request: Request,
    showroom_id: UUID,
    form_data: PostedForm,
    session: ReadSession,
    database: AppDatabase,
) -> Response:
    showroom = await showrooms.get_showroom(session, showroom_id=showroom_id)
    form = ShowroomForm(form_data, obj=showroom)
    if form_data:
        async with open_form_transaction(database, form) as write_session:
            changes = form.parse_changes(ShowroomChanges)
            await showrooms.update_showroom(write_session, showroom_id=showroom_id, changes=changes)
            return build_redirect(request, "/console/showrooms", "Showroom saved.")
    return render_form(request, "console/showroom.html", form, title=showroom.name)
