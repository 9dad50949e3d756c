"""No request, valid or not, gets a 5xx response. Routes come from the OpenAPI document."""

from base64 import urlsafe_b64encode
from itertools import product

import pytest

from tests.robustness.request_generation import (
    CURSOR_VALUES,
    encode_request,
    generate_request_variants,
    list_operations,
)

OPERATIONS = list_operations()
UPLOAD_PATHS = ["/staff/media", "/staff/products/import"]

MALFORMED_JSON = [b"", b"{", b"\xff\xfe{", b"[" * 100_000, b"9" * 5000, b'{"\\ud800": 1}']
MALFORMED_TOKENS = [
    b"",
    b"\xff.\xfe.\xe9",
    urlsafe_b64encode(b'{"alg": ["HS256"]}') + b".e30.",
    urlsafe_b64encode(b"[" * 9000) + b".e30.",
]
FILE_PART = b'--b\r\nContent-Disposition: form-data; name="file"; filename="\xff\x00"\r\n\r\n'
MULTIPART_BODIES = [
    b"",
    b"text",
    b"--b\r\n\xff\r\n\r\n\r\n--b--",
    b"--b\r\nContent-Disposition: form-data\r\n\r\n\r\n--b--",
    b'--b\r\nContent-Disposition: form-data; name="file"\r\n\r\n\xff\r\n--b--',
    FILE_PART + b"truncated",
    FILE_PART + b"\r\n" + FILE_PART + b"\r\n--b--",
    *(
        FILE_PART + content + b"\r\n--b--"
        for content in [b"", b"\x00", b"PK\x03\x04", b"\xff\xd8\xff", b"\x89PNG\r\n\x1a\n"]
    ),
]
FORM_CONTENT_TYPES = [
    "multipart/form-data",
    "multipart/form-data; boundary=b",
    f"multipart/form-data; boundary={'b' * 1000}",
    "application/x-www-form-urlencoded",
]
MEDIA_NAMES = ["", "%00", "%ff", "%ed%a0%80", "..%2f", "%2f", "a" * 5000, "video.mp4/a"]
BYTE_RANGES = [b"", b"-", b"-0", b"5-1", b"99-", b"0-1,3-4", b"\xb2-", b"0-" + b"9" * 5000]


async def test_valid_requests_are_accepted(build_valid_request, send_request):
    """The variants below reach the services only if the request that they start from does."""
    refusals = {}
    for operation in OPERATIONS:
        response = await send_request(**encode_request(operation, build_valid_request(operation)))
        if not response.is_success:
            refusals[operation.path] = response.json()["code"]

    assert refusals == {
        "/auth/verify": "code_incorrect",
        "/events": "upgrade_required",
        **dict.fromkeys(UPLOAD_PATHS, "invalid_input"),
    }


async def test_edge_value_in_each_field(build_valid_request, find_server_errors):
    requests = [
        encode_request(operation, variant)
        for operation in OPERATIONS
        for variant in generate_request_variants(operation, build_valid_request(operation))
    ]

    assert await find_server_errors(requests) == []


async def test_edge_cursor_in_each_product_order(find_server_errors):
    requests = [
        {"method": "GET", "url": f"/products?{query}&cursor={cursor}"}
        for query in ["sort=price_asc", "q=teak", "q=teak&sort=newest"]
        for cursor in CURSOR_VALUES
    ]

    assert await find_server_errors(requests) == []


async def test_malformed_json(build_valid_request, find_server_errors):
    requests = [
        encode_request(operation, build_valid_request(operation)) | {"content": content}
        for operation, content in product(OPERATIONS, MALFORMED_JSON)
        if "body" in operation.schema["properties"]
    ]

    assert await find_server_errors(requests) == []


async def test_non_ascii_headers(build_valid_request, find_server_errors):
    header_names = ["Accept-Encoding", "Content-Type", "Cookie", "Host", "If-None-Match"]
    headers = dict.fromkeys(header_names, b"[\xff\xe9")
    requests = [
        encode_request(operation, build_valid_request(operation)) | {"headers": headers}
        for operation in OPERATIONS
    ]

    assert await find_server_errors(requests) == []


async def test_malformed_tokens(find_server_errors):
    requests = [
        {"method": "GET", "url": url, "headers": {"Authorization": b"Bearer " + token}}
        for url, token in product(["/orders", "/staff/orders"], MALFORMED_TOKENS)
    ]

    assert await find_server_errors(requests) == []


async def test_malformed_uploads(find_server_errors):
    requests = [
        {"method": "POST", "url": url, "headers": {"Content-Type": content_type}, "content": body}
        for url, content_type, body in product(UPLOAD_PATHS, FORM_CONTENT_TYPES, MULTIPART_BODIES)
    ]

    assert await find_server_errors(requests) == []


@pytest.mark.parametrize("url", ["/staff/media", "/console/sign-in"])
async def test_form_with_failing_charset(send_request, url):
    headers = {"Content-Type": "multipart/form-data; boundary=b; charset=undefined"}

    response = await send_request("POST", url, headers, FILE_PART + b"\r\n--b--")

    assert response.status_code == 400


async def test_malformed_media_paths(find_server_errors):
    requests = [{"method": "GET", "url": f"/media/{name}"} for name in MEDIA_NAMES]

    assert await find_server_errors(requests) == []


async def test_malformed_media_ranges(settings, find_server_errors):
    (settings.media_root / "video.mp4").write_bytes(b"0123456789")
    requests = [
        {"method": "GET", "url": "/media/video.mp4", "headers": {"Range": b"bytes=" + byte_range}}
        for byte_range in BYTE_RANGES
    ]

    assert await find_server_errors(requests) == []
