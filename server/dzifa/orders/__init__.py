"""Collection orders."""
