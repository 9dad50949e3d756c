import pytest


@pytest.mark.parametrize(
    ("next_url", "expected_url"),
    [
        ("/console/design-requests", "http://testserver/console/design-requests"),
        ("//example.com/console/", "http://testserver/console/orders"),
    ],
)
async def test_sign_in_returns_only_to_console_page(
    browser, create_console_login, next_url, expected_url
):
    url = f"/console/sign-in?next={next_url}"

    response = await browser.submit_form(url, "Sign in", **await create_console_login())

    assert response.url == expected_url


async def test_wrong_password_keeps_only_email(browser, create_console_login):
    login = await create_console_login() | {"password": "not the password"}

    response = await browser.submit_form("/console", "Sign in", **login)

    assert "The email address or password is incorrect." in response.text
    assert login["email"] in response.text
    assert login["password"] not in response.text


@pytest.mark.parametrize(("scheme", "secure_flag"), [("http", ""), ("https", "; Secure")])
async def test_session_cookie_attributes(browser, create_console_login, scheme, secure_flag):
    url = f"{scheme}://testserver/console/sign-in"

    response = await browser.submit_form(url, "Sign in", **await create_console_login())

    attributes = response.history[0].headers["set-cookie"].partition("; ")[2]
    assert attributes == f"HttpOnly; Max-Age=43200; Path=/console; SameSite=lax{secure_flag}"


async def test_sign_out_deletes_session(clerk_browser, execute_sql):
    await clerk_browser.submit_form("/console", "Sign out")

    assert await execute_sql("SELECT id FROM staff_sessions") == []


async def test_disabled_member_is_signed_out(clerk_browser, execute_sql):
    await execute_sql("UPDATE staff_members SET active = false")

    assert (await clerk_browser.get("/console/orders")).url.path == "/console/sign-in"


@pytest.mark.parametrize("url", ["/console/orders", "/console/unknown", "/privacy"])
async def test_page_has_security_headers(clerk_browser, url):
    headers = (await clerk_browser.get(url)).headers

    assert headers["cache-control"] == "no-store"
    assert headers["content-security-policy"].startswith("default-src 'self';")


@pytest.mark.parametrize(
    "path", ["unknown", "orders/123", "orders/00000000-0000-0000-0000-000000000000"]
)
async def test_unknown_address_gets_html_error(clerk_browser, path):
    response = await clerk_browser.get(f"/console/{path}")

    assert response.status_code == 404
    assert "<h1>Page not found</h1>" in response.text
