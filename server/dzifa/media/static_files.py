import mimetypes

from starlette.responses import Response
from starlette.staticfiles import StaticFiles
from starlette.types import Scope

# Python before 3.13 knows this type only if the host has a mime.types file that lists it.
mimetypes.add_type("image/webp", ".webp")


class ImmutableStaticFiles(StaticFiles):
    """Serves files named by their content hash, which clients may cache indefinitely."""

    async def get_response(self, path: str, scope: Scope) -> Response:
        response = await super().get_response(path, scope)
        response.headers["cache-control"] = "public, max-age=31536000, immutable"
        return response
