"""The staff web pages under /console."""
