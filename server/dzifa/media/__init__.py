"""Storage of pictures and videos under MEDIA_ROOT."""
