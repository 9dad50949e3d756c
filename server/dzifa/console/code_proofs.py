"""Signed proof that a clerk has just entered an order's collection code.

It saves typing the code again at hand-over, without putting the code in a page or a URL.
"""

from uuid import UUID

from itsdangerous import BadData, URLSafeTimedSerializer

from dzifa.config import Settings

PROOF_LIFETIME_SECONDS = 30 * 60


def create_serializer(settings: Settings) -> URLSafeTimedSerializer:
    return URLSafeTimedSerializer(settings.secret_key.get_secret_value(), "collection-code")


def create_code_proof(settings: Settings, *, order_id: UUID) -> str:
    return create_serializer(settings).dumps(str(order_id))


def verify_code_proof(settings: Settings, *, proof: str, order_id: UUID) -> bool:
    try:
        proven_id: str = create_serializer(settings).loads(proof, max_age=PROOF_LIFETIME_SECONDS)
    except BadData:
        return False
    return proven_id == str(order_id)
