"""Deletion of a customer account."""
