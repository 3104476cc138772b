"""JWTs that name an account and one of its rows: a device session or a device approval."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Literal
from uuid import UUID

import jwt

from dayleaf.clock import get_current_time
from dayleaf.settings import Settings

SESSION_LIFETIME = timedelta(days=90)
ALGORITHM = "HS256"

Audience = Literal["session", "approval"]


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    row_id: UUID
    expires_at: datetime
    is_expired: bool


def _load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.session_secret.get_secret_value(), ALGORITHM)


def encode_token(
    settings: Settings, audience: Audience, user_id: UUID, row_id: UUID, expires_at: datetime
) -> str:
    payload = {"aud": audience, "sub": str(user_id), "sid": str(row_id), "exp": expires_at}
    return jwt.encode(payload, _load_signing_key(settings), ALGORITHM)


def encode_session_token(settings: Settings, user_id: UUID, session_id: UUID) -> str:
    expires_at = get_current_time() + SESSION_LIFETIME
    return encode_token(settings, "session", user_id, session_id, expires_at)


def decode_token(settings: Settings, audience: Audience, token: str) -> TokenClaims | None:
    """Return None for an invalid token. Expiry is only reported: revocation takes precedence."""
    try:
        payload = jwt.decode(
            token,
            _load_signing_key(settings),
            algorithms=[ALGORITHM],
            audience=audience,
            options={"verify_exp": False, "require": ["sub", "sid", "exp"]},
        )
    except jwt.InvalidTokenError:
        return None
    return TokenClaims(
        user_id=UUID(payload["sub"]),
        row_id=UUID(payload["sid"]),
        expires_at=datetime.fromtimestamp(payload["exp"], UTC),
        is_expired=payload["exp"] <= get_current_time().timestamp(),
    )
