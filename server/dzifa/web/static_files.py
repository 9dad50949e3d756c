import mimetypes
from pathlib import Path

from starlette.responses import Response
from starlette.staticfiles import StaticFiles
from starlette.types import Scope

# Python before 3.13 knows this type only if the host has a mime.types file that lists it.
mimetypes.add_type("image/webp", ".webp")


class CacheControlStaticFiles(StaticFiles):
    """Serves the files in `directory` with a Cache-Control header."""

    def __init__(self, directory: Path, *, cache_control: str) -> None:
        super().__init__(directory=directory)
        self.cache_control = cache_control

    async def get_response(self, path: str, scope: Scope) -> Response:
        response = await super().get_response(path, scope)
        response.headers["cache-control"] = self.cache_control
        return response
