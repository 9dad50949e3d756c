from datetime import timedelta

from fastapi import Request, Response


def set_cookie(
    request: Request,
    response: Response,
    *,
    name: str,
    value: str,
    path: str = "/",
    lifetime: timedelta | None = None,
) -> None:
    """Set a cookie that scripts cannot read. Without `lifetime` it is a session cookie."""
    # The header is safe to read from an untrusted proxy, since it can only add the Secure flag.
    is_https = "https" in (request.url.scheme, request.headers.get("x-forwarded-proto"))
    response.set_cookie(
        name,
        value,
        max_age=int(lifetime.total_seconds()) if lifetime else None,
        path=path,
        secure=is_https,
        httponly=True,
        samesite="lax",
    )
