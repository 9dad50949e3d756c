from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, BaseModel, Field
from typing_extensions import TypedDict

from dzifa.accounts.phone import normalize_phone
from dzifa.schemas import ResponseModel, Text

Phone = Annotated[str, Field(max_length=40), AfterValidator(normalize_phone)]
PushToken = Annotated[Text, Field(min_length=1, max_length=200)]


class CodeRequest(BaseModel):
    phone: Phone


class CodeReceipt(ResponseModel):
    resend_after_seconds: int


class CodeVerification(BaseModel):
    phone: Phone
    code: str = Field(pattern=r"^[0-9]{6}$")


class SignInResult(ResponseModel):
    token: str
    profile_id: str


class Profile(ResponseModel):
    id: str
    phone: str
    display_name: str | None
    push_token: str | None
    notify: bool
    created_at: datetime


class CustomerContact(ResponseModel):
    """What staff see of a profile."""

    phone: str
    display_name: str | None


class ProfileChanges(TypedDict, total=False):
    """Only the fields that are sent change."""

    display_name: Annotated[Text, Field(max_length=80)] | None
    push_token: PushToken | None
    notify: bool
