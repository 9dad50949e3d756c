import re
import unicodedata


def build_slug(name: str) -> str:
    """Convert "Décor & Art" to "decor-art". Letters without an ASCII form, such as ɔ, stay."""
    decomposed = unicodedata.normalize("NFKD", name).lower()
    unaccented = "".join(char for char in decomposed if not unicodedata.combining(char))
    return "-".join(re.findall(r"[^\W_]+", unaccented))
