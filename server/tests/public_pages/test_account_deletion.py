import re

import pytest

PHONE = "+233244123456"


@pytest.fixture
async def code_page(browser, create_customer_token):
    await create_customer_token(PHONE)
    return await browser.submit_form("/delete-account", "Send code", phone="024 412 3456")


@pytest.fixture
def code(code_page, senders):
    return re.search(r"\d{6}", senders.sms.last_message_by_recipient[PHONE])[0]


@pytest.fixture
def wrong_code(code):
    return "111111" if code == "000000" else "000000"


@pytest.fixture
def submit_code(browser, code_page):
    return lambda code, confirmation="DELETE": browser.submit_form(
        code_page, "Delete account", code=code, confirmation=confirmation
    )


async def test_correct_code_deletes_account(submit_code, code, execute_sql):
    response = await submit_code(f"{code[:3]} {code[3:]}")

    assert "Account deleted" in response.text
    assert await execute_sql("SELECT phone FROM profiles") == []


async def test_wrong_code_keeps_account(submit_code, wrong_code, execute_sql):
    response = await submit_code(wrong_code)

    assert "Code incorrect." in response.text
    assert await execute_sql("SELECT phone FROM profiles") == [(PHONE,)]


async def test_five_wrong_codes_lock_number(submit_code, code, wrong_code):
    for _ in range(5):
        await submit_code(wrong_code)

    assert "Try again in 10 min." in (await submit_code(code)).text


async def test_deletion_requires_typed_confirmation(submit_code, code, execute_sql):
    response = await submit_code(code, confirmation="")

    assert 'id="confirmation-error"' in response.text
    assert await execute_sql("SELECT phone FROM profiles") == [(PHONE,)]


async def test_number_without_account_gets_same_page(browser):
    response = await browser.submit_form("/delete-account", "Send code", phone="0501234567")

    assert "We sent a code to 050 123 4567." in response.text


async def test_gateway_failure_keeps_typed_number(browser, senders):
    senders.sms.should_fail = True

    response = await browser.submit_form("/delete-account", "Send code", phone="0501234567")

    assert "Try again later." in response.text
    assert 'value="0501234567"' in response.text
