"""Stock counts, and spreadsheet import and export."""
