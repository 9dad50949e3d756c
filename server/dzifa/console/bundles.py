from uuid import UUID

from fastapi import Request, Response
from wtforms import BooleanField, StringField

from dzifa.catalog import bundles
from dzifa.catalog.staff_schemas import BundleChanges, BundleInput
from dzifa.console.fields import ImageField, MultilineField
from dzifa.console.product_picker import ProductQuantitiesField
from dzifa.pages.csrf import PostedForm
from dzifa.pages.forms import PageForm, open_form_transaction
from dzifa.pages.responses import build_redirect, render_form, render_page
from dzifa.pages.routing import FORM_METHODS, create_page_router
from dzifa.web.dependencies import AppDatabase, ReadSession

router = create_page_router("/bundles")


class BundleForm(PageForm):
    title = StringField("Title")
    room_type = StringField("Room", description="Such as Living room or Bedroom.")
    description = MultilineField("Description (optional)")
    cover_url = ImageField("Cover")
    items = ProductQuantitiesField("Products")
    active = BooleanField("Show in the app", default=True)


@router.get("")
async def list_bundles(request: Request, session: ReadSession) -> Response:
    items = await bundles.list_all_bundles(session)
    return render_page(request, "console/bundle_list.html", bundles=items)


@router.api_route("/new", methods=FORM_METHODS)
async def create_bundle(
    request: Request, form_data: PostedForm, session: ReadSession, database: AppDatabase
) -> Response:
    form = BundleForm(form_data)
    if form_data:
        async with open_form_transaction(database, form) as write_session:
            bundle_input = form.parse_input(BundleInput)
            await bundles.create_bundle(write_session, bundle_input=bundle_input)
            return build_redirect(request, "/console/bundles", "Bundle added.")
    await form.items.load_products(session)
    return render_form(request, "console/bundle.html", form, title="New bundle")


@router.api_route("/{bundle_id}", methods=FORM_METHODS)
async def edit_bundle(
    request: Request,
    bundle_id: UUID,
    form_data: PostedForm,
    session: ReadSession,
    database: AppDatabase,
) -> Response:
    bundle = await bundles.get_bundle(session, bundle_id=bundle_id)
    form = BundleForm(form_data, obj=bundle)
    if form_data:
        async with open_form_transaction(database, form) as write_session:
            changes = form.parse_changes(BundleChanges)
            await bundles.update_bundle(write_session, bundle_id=bundle_id, changes=changes)
            return build_redirect(request, "/console/bundles", "Bundle saved.")
    await form.items.load_products(session)
    return render_form(request, "console/bundle.html", form, title=bundle.title)
