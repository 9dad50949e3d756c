from functools import partial

import pytest

from dzifa.errors import UnauthorizedError
from dzifa.staff import service, sessions
from tests.fixtures.staff import STAFF_PASSWORD

EMAIL = "clerk@example.com"

pytestmark = pytest.mark.usefixtures("clerk_client")


@pytest.fixture
def post_credentials(client):
    return lambda email=EMAIL, password=STAFF_PASSWORD: client.post(
        "/staff/auth/sign-in", json={"email": email, "password": password}
    )


@pytest.fixture
def authenticate_token(database, settings):
    async def authenticate(token):
        async with database.open_autocommit_session() as session:
            return await sessions.authenticate_token(session, settings, token=token)

    return authenticate


async def test_sign_in_ignores_email_case(post_credentials, authenticate_token):
    response = await post_credentials(email=" Clerk@Example.com ")

    assert (await authenticate_token(response.json()["token"])).email == EMAIL


@pytest.mark.parametrize("credentials", [{"password": "incorrect"}, {"email": "no@example.com"}])
async def test_incorrect_credentials_are_rejected(post_credentials, credentials):
    response = await post_credentials(**credentials)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_credentials")


async def test_five_incorrect_passwords_lock_account(post_credentials):
    for _ in range(5):
        await post_credentials(password="incorrect")

    assert (await post_credentials()).status_code == 429


@pytest.mark.parametrize(
    "revoke_access",
    [service.disable_staff_member, partial(service.reset_password, password="a new password")],
)
async def test_account_change_ends_sessions(
    database, post_credentials, authenticate_token, revoke_access
):
    token = (await post_credentials()).json()["token"]

    async with database.open_write_session() as session:
        await revoke_access(session, email=EMAIL)

    with pytest.raises(UnauthorizedError):
        await authenticate_token(token)


async def test_customer_token_is_not_a_staff_token(create_customer_token, authenticate_token):
    with pytest.raises(UnauthorizedError):
        await authenticate_token(await create_customer_token())
