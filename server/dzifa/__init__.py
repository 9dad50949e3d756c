"""API server and staff console for the Dzifa shop."""
