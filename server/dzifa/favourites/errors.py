from typing import Literal

from dzifa.errors import ConflictError, ErrorBody


class TooManyFavouritesBody(ErrorBody):
    code: Literal["too_many_favourites"]
    max_favourites: int


class TooManyFavouritesError(ConflictError):
    def __init__(self, max_favourites: int) -> None:
        super().__init__(
            TooManyFavouritesBody(
                code="too_many_favourites",
                message=f"A customer can have at most {max_favourites} favourites.",
                max_favourites=max_favourites,
            )
        )
