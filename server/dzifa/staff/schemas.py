from typing import Annotated

from pydantic import BaseModel, Field

from dzifa.schemas import ResponseModel, Text

MAX_EMAIL_LENGTH = 254
MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 200


class StaffCredentials(BaseModel):
    email: Annotated[Text, Field(max_length=MAX_EMAIL_LENGTH)]
    password: str = Field(max_length=MAX_PASSWORD_LENGTH)


class StaffToken(ResponseModel):
    token: str
