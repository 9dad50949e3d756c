"""Saved products, and alerts when one is back in stock or cheaper."""
