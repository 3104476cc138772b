"""Generation, normalization and hashing of one-time secrets and typed codes."""

import hashlib
import hmac
import re
import secrets

from dayleaf.settings import Settings

# Excludes the characters that are confused when read aloud or copied: 0, 1, I, L, O and U.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTVWXYZ"
CODE_GROUP_LENGTH = 5
SHORT_CODE_LENGTH = 6


def generate_short_code() -> str:
    return str(secrets.randbelow(10**SHORT_CODE_LENGTH)).zfill(SHORT_CODE_LENGTH)


def generate_code(length: int) -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(length))


def format_code(code: str) -> str:
    starts = range(0, len(code), CODE_GROUP_LENGTH)
    return "-".join(code[start : start + CODE_GROUP_LENGTH] for start in starts)


def normalize_code(typed_code: str) -> str:
    """Upper-case typed_code and drop everything but ASCII letters and digits."""
    return re.sub(r"[^A-Za-z0-9]", "", typed_code).upper()


def hash_secret(secret: str) -> str:
    """For high-entropy secrets only. Unkeyed, so the hash survives a SESSION_SECRET rotation."""
    return hashlib.sha256(secret.encode()).hexdigest()


def compute_hmac(settings: Settings, *parts: str) -> str:
    """For guessable values, which could be enumerated from an unkeyed hash."""
    key = settings.session_secret.get_secret_value().encode()
    return hmac.new(key, "\0".join(parts).encode(), hashlib.sha256).hexdigest()
