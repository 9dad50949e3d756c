"""Requests to a designer, and the replies with their product picks."""
