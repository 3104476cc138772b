"""Configuration, read from environment variables and validated at start."""

from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from dayleaf.encryption.cipher import parse_master_key


class DatabaseSettings(BaseSettings):
    """The only setting that migrations need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str = Field(repr=False)

    @field_validator("database_url")
    @classmethod
    def check_database_scheme(cls, database_url: str) -> str:
        if not database_url.startswith(("postgresql://", "postgres://")):
            raise ValueError("must start with postgresql://")
        return database_url


class Settings(DatabaseSettings):
    """Everything that create_app reads."""

    public_url: str
    session_secret: SecretStr = Field(min_length=32)
    master_key: SecretStr
    database_pool_size: int = Field(default=10, ge=1)

    @field_validator("master_key")
    @classmethod
    def check_master_key(cls, master_key: SecretStr) -> SecretStr:
        parse_master_key(master_key.get_secret_value())
        return master_key
