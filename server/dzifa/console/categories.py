from uuid import UUID

from fastapi import Request, Response
from wtforms import BooleanField, StringField

from dzifa.catalog import categories
from dzifa.catalog.staff_schemas import CategoryChanges, CategoryInput
from dzifa.console.fields import CountField, ImageField
from dzifa.pages.csrf import PostedForm
from dzifa.pages.forms import PageForm, open_form_transaction
from dzifa.pages.responses import build_redirect, render_form, render_page
from dzifa.pages.routing import FORM_METHODS, create_page_router
from dzifa.web.dependencies import AppDatabase, ReadSession

router = create_page_router("/categories")


class CategoryForm(PageForm):
    name = StringField("Name")
    slug = StringField(
        "Link name", description="Such as wall-art. A new category gets one from its name."
    )
    sort = CountField("Position", description="Lower numbers come first. A new category goes last.")
    image_url = ImageField("Picture")
    active = BooleanField("Show in the app", default=True)


@router.get("")
async def list_categories(request: Request, session: ReadSession) -> Response:
    items = await categories.list_all_categories(session)
    return render_page(request, "console/category_list.html", categories=items)


@router.api_route("/new", methods=FORM_METHODS)
async def create_category(
    request: Request, form_data: PostedForm, database: AppDatabase
) -> Response:
    form = CategoryForm(form_data)
    if form_data:
        async with open_form_transaction(database, form) as write_session:
            category_input = form.parse_input(CategoryInput)
            await categories.create_category(write_session, category_input=category_input)
            return build_redirect(request, "/console/categories", "Category added.")
    return render_form(request, "console/category.html", form, title="New category")


@router.api_route("/{category_id}", methods=FORM_METHODS)
async def edit_category(
    request: Request,
    category_id: UUID,
    form_data: PostedForm,
    session: ReadSession,
    database: AppDatabase,
) -> Response:
    category = await categories.get_category(session, category_id=category_id)
    form = CategoryForm(form_data, obj=category)
    if form_data:
        async with open_form_transaction(database, form) as write_session:
            changes = form.parse_changes(CategoryChanges)
            await categories.update_category(
                write_session, category_id=category_id, changes=changes
            )
            return build_redirect(request, "/console/categories", "Category saved.")
    return render_form(request, "console/category.html", form, title=category.name)
