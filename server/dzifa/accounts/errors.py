from dzifa.errors import ApiError, ErrorBody


class CodeIncorrectError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorBody(code="code_incorrect", message="Code incorrect"))


class CodeExpiredError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorBody(code="code_expired", message="Code expired"))


class SmsUnavailableError(ApiError):
    status_code = 503

    def __init__(self) -> None:
        super().__init__(ErrorBody(code="sms_unavailable", message="Try again later"))
