"""Plumbing, templates and static files shared by the console and the public pages."""
