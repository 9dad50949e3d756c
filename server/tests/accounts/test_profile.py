import asyncio

from tests.fixtures.customers import CUSTOMER_PHONE


async def test_update_changes_only_sent_fields(customer_client):
    await customer_client.patch("/profile", json={"display_name": " Ama "})

    profile = (await customer_client.patch("/profile", json={"notify": False})).json()

    assert (profile["display_name"], profile["notify"]) == ("Ama", False)


async def test_push_token_belongs_to_one_profile(customer_client, other_customer_client):
    await customer_client.patch("/profile", json={"push_token": "installation-1"})

    await other_customer_client.patch("/profile", json={"push_token": "installation-1"})

    assert (await customer_client.get("/profile")).json()["push_token"] is None
    assert (await other_customer_client.get("/profile")).json()["push_token"] == "installation-1"


async def test_concurrent_push_token_swaps_do_not_deadlock(customer_client, other_customer_client):
    for first_token, second_token in [("phone-1", "phone-2"), ("phone-2", "phone-1")] * 10:
        responses = await asyncio.gather(
            customer_client.patch("/profile", json={"push_token": first_token}),
            other_customer_client.patch("/profile", json={"push_token": second_token}),
        )

        assert [response.status_code for response in responses] == [200, 200]


async def test_repeated_registration_keeps_push_token(customer_client):
    for _ in range(2):
        await customer_client.patch("/profile", json={"push_token": "installation-1"})

    assert (await customer_client.get("/profile")).json()["push_token"] == "installation-1"


async def test_sign_out_removes_push_token(customer_client, push_token, execute_sql):
    await customer_client.post("/auth/sign-out")

    assert await execute_sql("SELECT push_token FROM profiles") == [(None,)]


async def test_sign_out_keeps_push_token_of_other_phone(
    customer_client, push_token, create_customer_client
):
    second_phone_client = await create_customer_client(CUSTOMER_PHONE)
    await second_phone_client.patch("/profile", json={"push_token": "installation-2"})

    await customer_client.post("/auth/sign-out")

    assert (await second_phone_client.get("/profile")).json()["push_token"] == "installation-2"
