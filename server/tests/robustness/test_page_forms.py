"""No value in a field of a console or public page gets a 5xx response."""

from urllib.parse import urlencode

import pytest
from fastapi.routing import iter_route_contexts

from tests.fixtures.pages import FormParser

PAGE_PREFIXES = ("/console", "/delete-account")
FIELD_VALUES = ["a\x00b", "²٣①", "9" * 5000, "NaN", "-1"]


@pytest.fixture
async def page_forms(app, examples, manager_browser):
    """The initial field values of each form, by its method and URL."""
    forms = {}
    for route in iter_route_contexts(app.routes):
        if route.path.startswith(PAGE_PREFIXES) and "GET" in route.methods:
            page = await manager_browser.get(route.path_format.format(**examples, unknown_path="x"))
            parser = FormParser()
            parser.feed(page.text)
            for form in parser.forms_by_button.values():
                method = "POST" if "csrf_token" in form["values"] else "GET"
                forms[method, form["action"] or page.url.path] = form["values"]
    return forms


@pytest.fixture
def encode_form(manager_browser):
    headers = {
        "Content-Type": "application/x-www-form-urlencoded",
        "Cookie": "; ".join(f"{name}={value}" for name, value in manager_browser.cookies.items()),
    }

    def encode(method, url, values):
        fields = urlencode(values, doseq=True)
        if method == "GET":
            return {"method": method, "url": f"{url}?{fields}", "headers": headers}
        return {"method": method, "url": url, "content": fields, "headers": headers}

    return encode


async def test_edge_value_in_each_form_field(page_forms, encode_form, find_server_errors):
    requests = [
        encode_form(method, url, values | {name: value})
        for (method, url), values in page_forms.items()
        for name in values
        for value in FIELD_VALUES
    ]

    assert ("POST", "/console/products/new") in page_forms
    assert await find_server_errors(requests) == []
