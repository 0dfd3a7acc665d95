from pydantic import Field, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

MIN_SECRET_LENGTH = 32


class Settings(BaseSettings):
    """The server's settings. Each is read from the environment variable of the same name."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str
    database_pool_size: int = Field(default=10, ge=1)
    redis_url: str = Field(pattern=r"^rediss?://")
    redis_key_prefix: str = ""
    trusted_proxy_count: int = Field(default=0, ge=0)
    sign_in_limit_per_ip: int = Field(default=300, ge=1)
    jwt_secret_key: str = Field(min_length=MIN_SECRET_LENGTH)
    mail_server: str
    mail_port: int
    mail_use_tls: bool = True
    mail_default_sender: str
    mail_username: str | None = None
    mail_password: str | None = None

    @field_validator("database_url")
    @classmethod
    def set_driver_name(cls, database_url: str) -> str:
        try:
            url = make_url(database_url)
        except ArgumentError:
            raise ValueError("expected a URL of the form postgresql://user@host/database") from None
        if url.get_backend_name() not in ("postgresql", "postgres"):
            raise ValueError(f"scheme={url.drivername} is not postgresql")
        return url.set(drivername="postgresql+psycopg2").render_as_string(hide_password=False)


def load_settings() -> Settings:
    """Read the settings, or exit with the name of each missing or invalid one."""
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("Invalid settings. " + "; ".join(problems)) from None
