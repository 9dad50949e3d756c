import pytest

from dzifa.catalog.staff_schemas import ShowroomInput
from dzifa.errors import InvalidInputError
from dzifa.validation import validate_input

SHOWROOM = {"name": "Dzifa Osu", "area": "Osu", "address_line": "7 Calabash Lane", "hours": "9–5"}


@pytest.mark.parametrize(
    ("phone", "expected_phone"),
    [("030 212 3456", "030 212 3456"), ("+233 (0)24 412 3456", "+233 (0)24 412 3456"), ("", None)],
)
async def test_showroom_has_optional_phone(manager_client, client, phone, expected_phone):
    await manager_client.post("/staff/showrooms", json=SHOWROOM | {"phone": phone})

    assert (await client.get("/showrooms")).json()[0]["phone"] == expected_phone


def test_validate_input_names_each_invalid_field():
    with pytest.raises(InvalidInputError) as raised:
        validate_input(ShowroomInput, SHOWROOM | {"area": "", "phone": "ask at the gate"})

    assert list(raised.value.messages_by_field) == ["area", "phone"]


async def test_deactivated_showroom_is_listed_for_staff_only(manager_client, client, showroom):
    await manager_client.patch(f"/staff/showrooms/{showroom.id}", json={"active": False})

    assert (await client.get("/showrooms")).json() == []
    assert len((await manager_client.get("/staff/showrooms")).json()) == 1
