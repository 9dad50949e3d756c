async def test_update_changes_only_sent_fields(customer_client):
    await customer_client.patch("/profile", json={"display_name": " Ama "})

    profile = (await customer_client.patch("/profile", json={"notify": False})).json()

    assert (profile["display_name"], profile["notify"]) == ("Ama", False)


async def test_push_token_belongs_to_one_profile(customer_client, other_customer_client):
    await customer_client.patch("/profile", json={"push_token": "installation-1"})

    await other_customer_client.patch("/profile", json={"push_token": "installation-1"})

    assert (await customer_client.get("/profile")).json()["push_token"] is None
    assert (await other_customer_client.get("/profile")).json()["push_token"] == "installation-1"


async def test_repeated_registration_keeps_push_token(customer_client):
    for _ in range(2):
        await customer_client.patch("/profile", json={"push_token": "installation-1"})

    assert (await customer_client.get("/profile")).json()["push_token"] == "installation-1"
