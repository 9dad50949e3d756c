from uuid import UUID

from fastapi import Request, Response
from sqlalchemy.ext.asyncio import AsyncSession
from wtforms import BooleanField, StringField

from dzifa.catalog.editing import lock_catalog
from dzifa.console.fields import ImageField, MediaListField, VideoListField
from dzifa.console.product_picker import PhotoTagsField, ProductRowsField
from dzifa.errors import NotFoundError
from dzifa.inspiration import editing, schemas, service
from dzifa.inspiration.models import AlbumKind
from dzifa.inspiration.staff_schemas import AlbumChanges, AlbumInput, AlbumPhotoInput
from dzifa.pages.csrf import PostedForm
from dzifa.pages.forms import PageForm, open_form_transaction
from dzifa.pages.responses import build_redirect, render_form, render_page
from dzifa.pages.routing import FORM_METHODS, create_page_router
from dzifa.validation import validate_input
from dzifa.web.dependencies import AppDatabase, ReadSession

router = create_page_router("/albums")


class PhotoAlbumForm(PageForm):
    title = StringField("Title")
    media_urls = MediaListField("Photos")
    cover_url = ImageField("Cover", description="Without one, the first photo is the cover.")
    product_ids = ProductRowsField("Linked products")
    active = BooleanField("Show in the app", default=True)


class VideoAlbumForm(PhotoAlbumForm):
    media_urls = VideoListField("Video")
    cover_url = ImageField("Cover", description="Shoppers see it before they play the video.")


FORMS_BY_KIND = {AlbumKind.PHOTO: PhotoAlbumForm, AlbumKind.VIDEO: VideoAlbumForm}


class PhotoForm(PageForm):
    caption = StringField("Caption (optional)")
    tags = PhotoTagsField("Tagged products")


async def get_album(session: AsyncSession, album_id: UUID) -> schemas.Album:
    return service.serialize_album(await service.get_album(session, album_id=album_id))


def get_photo(album: schemas.Album, url: str) -> schemas.AlbumPhoto:
    for photo in album.photos:
        if photo.url == url:
            return photo
    raise NotFoundError("Photo", url)


async def update_photo(session: AsyncSession, *, album_id: UUID, url: str, form: PhotoForm) -> None:
    """AlbumChanges replaces every photo, so read the others under the lock that the edit takes."""
    await lock_catalog(session)
    album = await get_album(session, album_id)
    values = get_photo(album, url).model_dump() | form.get_changed_values()
    other_photos = [photo.model_dump() for photo in album.photos if photo.url != url]
    photos = [*other_photos, form.parse_values(AlbumPhotoInput, values)]
    changes = validate_input(AlbumChanges, {"photos": photos})
    await editing.update_album(session, album_id=album_id, changes=changes)


@router.get("")
async def list_albums(request: Request, session: ReadSession) -> Response:
    albums = [service.serialize_album(album) for album in await service.list_all_albums(session)]
    return render_page(request, "console/album_list.html", albums=albums)


@router.api_route("/new", methods=FORM_METHODS)
async def create_album(
    request: Request,
    form_data: PostedForm,
    session: ReadSession,
    database: AppDatabase,
    kind: AlbumKind = AlbumKind.PHOTO,
) -> Response:
    form = FORMS_BY_KIND[kind](form_data)
    if form_data:
        async with open_form_transaction(database, form) as write_session:
            album_input = form.parse_input(AlbumInput, kind=kind)
            album = await editing.create_album(write_session, album_input=album_input)
            return build_redirect(request, f"/console/albums/{album.id}", "Album added.")
    await form.product_ids.load_products(session)
    return render_form(request, "console/album.html", form, title=f"New {kind} album", album=None)


@router.api_route("/{album_id}", methods=FORM_METHODS)
async def edit_album(
    request: Request,
    album_id: UUID,
    form_data: PostedForm,
    session: ReadSession,
    database: AppDatabase,
) -> Response:
    album = await get_album(session, album_id)
    form = FORMS_BY_KIND[album.kind](form_data, obj=album)
    if form_data:
        async with open_form_transaction(database, form) as write_session:
            changes = form.parse_changes(AlbumChanges)
            await editing.update_album(write_session, album_id=album_id, changes=changes)
            return build_redirect(request, request.url.path, "Album saved.")
    await form.product_ids.load_products(session)
    return render_form(request, "console/album.html", form, title=album.title, album=album)


@router.api_route("/{album_id}/photo", methods=FORM_METHODS)
async def edit_photo(
    request: Request,
    album_id: UUID,
    url: str,
    form_data: PostedForm,
    session: ReadSession,
    database: AppDatabase,
) -> Response:
    album = await get_album(session, album_id)
    photo = get_photo(album, url)
    form = PhotoForm(form_data, obj=photo)
    if form_data:
        async with open_form_transaction(database, form) as write_session:
            await update_photo(write_session, album_id=album_id, url=url, form=form)
            return build_redirect(request, f"/console/albums/{album_id}", "Photo saved.")
    await form.tags.load_products(session)
    return render_form(
        request, "console/photo.html", form, title="Caption and tags", album=album, photo=photo
    )
