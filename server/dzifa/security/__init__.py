"""Hashes, tokens and lockouts shared by customer and staff sign-in."""
