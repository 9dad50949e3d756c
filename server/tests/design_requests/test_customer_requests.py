import asyncio

import pytest

from tests.fixtures.design_requests import REQUEST_BODY


async def test_new_request_has_submitted_fields_and_status_sent(design_request):
    assert design_request.items() >= (REQUEST_BODY | {"status": "sent", "reply": None}).items()


async def test_requests_are_listed_newest_first(customer_client, post_design_request):
    requests = [(await post_design_request()).json() for _ in range(2)]

    assert (await customer_client.get("/design-requests")).json() == requests[::-1]


@pytest.mark.parametrize("budget_pesewas", [10_000, 100_000_000])
async def test_budget_limits_are_inclusive(post_design_request, budget_pesewas):
    assert (await post_design_request(budget_pesewas=budget_pesewas)).status_code == 201


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("budget_pesewas", 9_999),
        ("budget_pesewas", 100_000_001),
        ("style", "baroque"),
        ("notes", "a" * 1001),
        ("room_type", "  "),
        ("contact_time", "\x00"),
    ],
)
async def test_invalid_request_error_names_field(post_design_request, field, value):
    response = await post_design_request(**{field: value})

    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, field)


async def test_concurrent_submissions_create_three_requests(post_design_request):
    responses = await asyncio.gather(*(post_design_request() for _ in range(8)))

    error_codes = [response.json()["code"] for response in responses if response.is_error]
    assert error_codes == ["too_many_open_requests"] * 5


async def test_concurrent_replays_return_first_request(post_design_request):
    responses = await asyncio.gather(
        *(post_design_request(headers={"Idempotency-Key": "request-1"}) for _ in range(5))
    )

    assert len({response.json()["id"] for response in responses}) == 1


async def test_withdrawn_request_does_not_count_towards_limit(customer_client, post_design_request):
    requests = [(await post_design_request()).json() for _ in range(3)]

    await customer_client.post(f"/design-requests/{requests[0]['id']}/close")

    assert (await post_design_request()).status_code == 201


async def test_repeated_withdrawal_succeeds(customer_client, design_request):
    path = f"/design-requests/{design_request['id']}/close"

    responses = [await customer_client.post(path) for _ in range(2)]

    assert [response.json()["status"] for response in responses] == ["closed", "closed"]


async def test_other_customer_cannot_withdraw_request(other_customer_client, design_request):
    response = await other_customer_client.post(f"/design-requests/{design_request['id']}/close")

    assert response.status_code == 404


async def test_other_customer_sees_no_request(other_customer_client, design_request):
    assert (await other_customer_client.get("/design-requests")).json() == []


async def test_new_request_is_mailed_to_staff(design_request, send_due_messages, senders):
    await send_due_messages()

    assert senders.mail.last_message_by_recipient["staff@example.com"].splitlines() == [
        "New design request: Living room",
        "Customer: +233244123456",
        "Contact time: Weekday evenings",
        "Room: Living room",
        "Size: 4 × 5 m",
        "Style: African contemporary",
        "Budget: GHS 1,500.00",
        "Notes: The room gets afternoon sun.",
    ]
