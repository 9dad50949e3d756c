"""The web pages that the app stores require: privacy and account deletion."""
