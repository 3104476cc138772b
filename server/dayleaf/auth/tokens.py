"""Session tokens: JWTs that name an account and one of its device sessions."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import jwt

from dayleaf.clock import get_current_time
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.settings import Settings

SESSION_LIFETIME = timedelta(days=90)
ALGORITHM = "HS256"
SESSION_AUDIENCE = "session"


@dataclass(frozen=True)
class SessionClaims:
    user_id: UUID
    session_id: UUID
    is_expired: bool


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.session_secret.get_secret_value(), ALGORITHM)


def encode_session_token(settings: Settings, user_id: UUID, session_id: UUID) -> str:
    payload = {
        "aud": SESSION_AUDIENCE,
        "sub": str(user_id),
        "sid": str(session_id),
        "exp": get_current_time() + SESSION_LIFETIME,
    }
    return jwt.encode(payload, load_signing_key(settings), ALGORITHM)


def decode_session_token(settings: Settings, token: str) -> SessionClaims:
    """Verify the signature. Expiry is reported, not raised, because revocation takes precedence."""
    try:
        payload = jwt.decode(
            token,
            load_signing_key(settings),
            algorithms=[ALGORITHM],
            audience=SESSION_AUDIENCE,
            options={"verify_exp": False, "require": ["sub", "sid", "exp"]},
        )
    except jwt.InvalidTokenError:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The session token is invalid.") from None
    return SessionClaims(
        user_id=UUID(payload["sub"]),
        session_id=UUID(payload["sid"]),
        is_expired=payload["exp"] <= get_current_time().timestamp(),
    )
