"""Salted hashes for sign-in codes and passwords, computed off the event loop."""

import asyncio

from passlib.hash import pbkdf2_sha256


async def hash_secret(secret: str, *, rounds: int) -> str:
    return await asyncio.to_thread(pbkdf2_sha256.using(rounds=rounds).hash, secret)


async def verify_secret(secret: str, secret_hash: str) -> bool:
    return await asyncio.to_thread(pbkdf2_sha256.verify, secret, secret_hash)
