"""Staff accounts, roles and sessions."""
