import asyncio
import re
from datetime import UTC, datetime, timedelta

import pytest

PHONE = "+233244123456"


@pytest.fixture(autouse=True)
def start_clock(time_machine):
    time_machine.move_to(datetime.now(UTC))


@pytest.fixture
def post_code_request(client):
    return lambda phone=PHONE: client.post("/auth/request-code", json={"phone": phone})


@pytest.fixture
def post_code(client):
    return lambda code, phone=PHONE: client.post(
        "/auth/verify", json={"phone": phone, "code": code}
    )


@pytest.fixture
def receive_code(post_code_request, senders):
    async def receive(phone=PHONE):
        response = await post_code_request(phone)
        assert response.status_code == 200, response.text
        return re.search(r"\d{6}", senders.sms.last_message_by_recipient[PHONE])[0]

    return receive


def get_incorrect_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


async def test_verified_code_starts_session(receive_code, post_code, create_client):
    result = (await post_code(await receive_code())).json()

    profile = (await create_client(result["token"]).get("/profile")).json()
    assert (profile["id"], profile["phone"]) == (result["profile_id"], PHONE)


async def test_phone_spellings_share_one_profile(receive_code, post_code, time_machine):
    first_response = await post_code(await receive_code("024 412 3456"), "233244123456")
    time_machine.shift(61)
    second_response = await post_code(await receive_code("+233 (0)24 412 3456"), "244123456")

    assert first_response.json()["profile_id"] == second_response.json()["profile_id"]


async def test_invalid_phone_error_names_field(post_code_request):
    response = await post_code_request("0302123456")

    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, "phone")


async def test_incorrect_code_is_rejected(receive_code, post_code):
    response = await post_code(get_incorrect_code(await receive_code()))

    assert (response.status_code, response.json()["code"]) == (400, "code_incorrect")


async def test_code_works_once_under_concurrent_use(receive_code, post_code):
    code = await receive_code()

    responses = await asyncio.gather(*(post_code(code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400]


async def test_code_expires_after_ten_minutes(receive_code, post_code, time_machine):
    code = await receive_code()
    time_machine.shift(timedelta(minutes=10))

    assert (await post_code(code)).json()["code"] == "code_expired"


async def test_earlier_code_works_after_resend(receive_code, post_code, time_machine):
    earlier_code = await receive_code()
    time_machine.shift(61)
    await receive_code()

    assert (await post_code(earlier_code)).status_code == 200


async def test_concurrent_incorrect_codes_get_five_attempts(receive_code, post_code):
    incorrect_code = get_incorrect_code(await receive_code())

    responses = await asyncio.gather(*(post_code(incorrect_code) for _ in range(8)))

    assert sorted(response.status_code for response in responses) == [400] * 5 + [429] * 3


async def test_resend_does_not_end_lockout(receive_code, post_code, time_machine):
    incorrect_code = get_incorrect_code(await receive_code())
    for _ in range(5):
        await post_code(incorrect_code)
    time_machine.shift(61)

    assert (await post_code(await receive_code())).json()["code"] == "rate_limited"


async def test_lockout_ends_after_ten_minutes(receive_code, post_code, time_machine):
    for _ in range(5):
        await post_code("000000")
    time_machine.shift(timedelta(minutes=10))

    assert (await post_code(await receive_code())).status_code == 200


async def test_concurrent_requests_send_one_code(post_code_request):
    responses = await asyncio.gather(*(post_code_request() for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 429, 429, 429]


@pytest.mark.parametrize(("interval_minutes", "allowed_count"), [(2, 5), (61, 10)])
async def test_sends_are_limited_per_phone(
    post_code_request, time_machine, interval_minutes, allowed_count
):
    status_codes = []
    for _ in range(allowed_count + 1):
        status_codes.append((await post_code_request()).status_code)
        time_machine.shift(timedelta(minutes=interval_minutes))

    assert status_codes == [200] * allowed_count + [429]


@pytest.mark.parametrize("setting_name", ["max_codes_per_ip_hour", "max_total_codes_per_day"])
async def test_sends_are_limited_across_phones(post_code_request, settings, setting_name):
    setattr(settings, setting_name, 2)

    responses = [await post_code_request(f"024412345{index}") for index in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 429]


async def test_failed_send_answers_sms_unavailable(post_code_request, senders):
    senders.sms.should_fail = True

    response = await post_code_request()

    assert (response.status_code, response.json()["code"]) == (503, "sms_unavailable")


async def test_failed_send_does_not_count_towards_limits(post_code_request, senders):
    senders.sms.should_fail = True
    await post_code_request()
    senders.sms.should_fail = False

    assert (await post_code_request()).status_code == 200
