"""Fixed-window rate limits, kept in PostgreSQL so that every process shares them."""

import math
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network, ip_address
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy import case, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.clock import get_current_time
from dayleaf.codes import compute_hmac
from dayleaf.database import set_lookup_key
from dayleaf.dependencies import AppSettings
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.rate_limits.models import RateLimitWindow
from dayleaf.settings import Settings

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta = timedelta(hours=1)


@dataclass(frozen=True)
class RateLimiter:
    """Counts within the caller's transaction, whose row lock serializes concurrent guesses."""

    settings: Settings
    client_network: str

    async def count_attempt(self, session: AsyncSession, limit: RateLimit, subject: str) -> None:
        now = get_current_time()
        key_hash = await self._expose_window(session, limit, subject)
        has_expired = RateLimitWindow.expires_at <= now
        new_expiry = now + limit.window
        result = await session.execute(
            insert(RateLimitWindow)
            .values(key_hash=key_hash, attempt_count=1, expires_at=new_expiry)
            .on_conflict_do_update(
                index_elements=[RateLimitWindow.key_hash],
                set_={
                    "attempt_count": case(
                        (has_expired, 1), else_=RateLimitWindow.attempt_count + 1
                    ),
                    "expires_at": case((has_expired, new_expiry), else_=RateLimitWindow.expires_at),
                },
            )
            .returning(RateLimitWindow.attempt_count, RateLimitWindow.expires_at)
        )
        attempt_count, expires_at = result.one()
        if attempt_count > limit.max_count:
            retry_seconds = math.ceil((expires_at - now).total_seconds())
            raise ApiError(
                ErrorCode.RATE_LIMITED,
                f"The limit {limit.name} is exceeded. Retry in {retry_seconds} s.",
                {"Retry-After": str(retry_seconds)},
            )

    @asynccontextmanager
    async def limit_failures(
        self, session: AsyncSession, limit: RateLimit, subject: str
    ) -> AsyncIterator[None]:
        """Count an attempt that stands only if the block raises CountedAttemptError."""
        await self.count_attempt(session, limit, subject)
        yield
        key_hash = await self._expose_window(session, limit, subject)
        await session.execute(
            update(RateLimitWindow)
            .where(RateLimitWindow.key_hash == key_hash)
            .values(attempt_count=RateLimitWindow.attempt_count - 1)
        )

    @asynccontextmanager
    async def limit_client_failures(self, session: AsyncSession) -> AsyncIterator[None]:
        """Limit the wrong guesses of one IP address. Enter it first, to keep one lock order."""
        limit = RateLimit("failures_per_ip", self.settings.failures_per_ip_per_hour)
        async with self.limit_failures(session, limit, self.client_network):
            yield

    async def count_mail(self, session: AsyncSession, recipient: str) -> None:
        ip_limit = RateLimit("mails_per_ip", self.settings.mails_per_ip_per_hour)
        address_limit = RateLimit("mails_per_address", self.settings.mails_per_address_per_hour)
        await self.count_attempt(session, ip_limit, self.client_network)
        await self.count_attempt(session, address_limit, recipient)

    async def _expose_window(self, session: AsyncSession, limit: RateLimit, subject: str) -> str:
        key_hash = compute_hmac(self.settings, "rate_limit", limit.name, subject)
        await set_lookup_key(session, key_hash)
        return key_hash


def get_client_network(host: str) -> str:
    """Return the IPv4 address, or the /64 of an IPv6 one, since a subscriber controls a /64."""
    try:
        address = ip_address(host)
    except ValueError:
        return host
    if isinstance(address, IPv6Address):
        network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
        return str(address.ipv4_mapped or network)
    return str(address)


async def create_rate_limiter(connection: HTTPConnection, settings: AppSettings) -> RateLimiter:
    host = connection.client.host if connection.client else ""
    return RateLimiter(settings, get_client_network(host))


ClientRateLimiter = Annotated[RateLimiter, Depends(create_rate_limiter)]
