"""Development entry point, fake senders and demo data. Not part of the wheel."""
