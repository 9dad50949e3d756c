"""Interfaces and production implementations for outgoing messages."""
