from typing import Literal

from dzifa.errors import ConflictError, ErrorBody


class TooManyOpenRequestsBody(ErrorBody):
    code: Literal["too_many_open_requests"]
    max_sent_requests: int


class TooManyOpenRequestsError(ConflictError):
    def __init__(self, max_sent_requests: int) -> None:
        super().__init__(
            TooManyOpenRequestsBody(
                code="too_many_open_requests",
                message=f"A customer can have at most {max_sent_requests} requests in status sent.",
                max_sent_requests=max_sent_requests,
            )
        )


class DesignRequestClosedBody(ErrorBody):
    code: Literal["design_request_closed"]


class DesignRequestClosedError(ConflictError):
    def __init__(self) -> None:
        message = "A design request in status closed cannot change."
        super().__init__(DesignRequestClosedBody(code="design_request_closed", message=message))
