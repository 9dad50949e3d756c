"""Log configuration."""

import logging

import structlog


def configure_logging() -> None:
    """Write one JSON object per event. Tracebacks omit local variables, which may hold secrets."""
    structlog.configure(
        processors=[
            structlog.processors.add_log_level,
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.processors.format_exc_info,
            structlog.processors.JSONRenderer(),
        ]
    )
    # httpx2 logs each request URL at INFO, and the gateway URL holds credentials and codes.
    logging.getLogger("httpx2").setLevel(logging.WARNING)
    # uvicorn logs each request URL at INFO, with the text that customers and staff search for.
    logging.getLogger("uvicorn.access").setLevel(logging.WARNING)
