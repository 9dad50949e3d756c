"""Notifications, the outbox that sends them, and the WebSocket for live updates."""
