from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from dayleaf.database import Base


class RateLimitWindow(Base):
    __tablename__ = "rate_limit_windows"

    # An HMAC of the limit's name and subject, so that the table holds no e-mail or IP address.
    key_hash: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
