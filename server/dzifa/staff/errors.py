from dzifa.errors import ApiError, ErrorBody


class InvalidCredentialsError(ApiError):
    status_code = 401

    def __init__(self) -> None:
        message = "The email address or password is incorrect."
        super().__init__(ErrorBody(code="invalid_credentials", message=message))


class ManagerRequiredError(ApiError):
    status_code = 403

    def __init__(self) -> None:
        super().__init__(ErrorBody(code="forbidden", message="This requires the manager role."))
