import asyncio

import pytest

from dzifa.database import POOL_SIZE
from dzifa.staff import sessions


@pytest.fixture
def post_credentials(client):
    return lambda email: client.post(
        "/staff/auth/sign-in", json={"email": email, "password": "incorrect"}
    )


@pytest.fixture
async def pending_sign_ins(post_credentials, monkeypatch):
    """More sign-in requests than the pool has connections. No hash finishes during the test."""
    hash_started, test_finished = asyncio.Event(), asyncio.Event()

    async def hash_secret(secret, *, rounds):
        hash_started.set()
        await test_finished.wait()

    monkeypatch.setattr(sessions, "hash_secret", hash_secret)
    requests = asyncio.gather(
        *(post_credentials(f"guest{index}@example.com") for index in range(POOL_SIZE * 2))
    )
    await hash_started.wait()
    yield
    test_finished.set()
    await requests


async def test_pending_sign_ins_do_not_block_other_writes(customer_client, pending_sign_ins):
    response = await customer_client.patch("/profile", json={"notify": False})

    assert response.status_code == 200


async def test_sign_in_is_refused_after_queue_timeout(
    pending_sign_ins, post_credentials, monkeypatch
):
    monkeypatch.setattr(sessions, "PASSWORD_CHECK_QUEUE_TIMEOUT_SECONDS", 0)

    response = await post_credentials("clerk@example.com")

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
