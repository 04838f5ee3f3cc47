"""Configuration, read from environment variables."""

from typing import Annotated, Self

from pydantic import (
    AnyHttpUrl,
    AnyUrl,
    DirectoryPath,
    FilePath,
    NameEmail,
    SecretStr,
    UrlConstraints,
    ValidationError,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

from sitwith.core.errors import format_validation_errors

MIN_SECRET_BYTES = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10

DatabaseUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["postgresql", "postgres"])]
SmtpUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)]


class DatabaseSettings(BaseSettings):
    """The only setting that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: DatabaseUrl

    @classmethod
    def load_from_environment(cls) -> Self:
        """Read the settings, or exit with a message that names each invalid variable."""
        try:
            return cls()
        except ValidationError as validation_error:
            errors = [
                {**error, "loc": [str(part).upper() for part in error["loc"]]}
                for error in validation_error.errors()
            ]
            raise SystemExit(f"Invalid settings. {format_validation_errors(errors)}") from None


class Settings(DatabaseSettings):
    jwt_secret: SecretStr
    smtp_url: SmtpUrl
    mail_from: NameEmail
    celery_broker_url: str | None = None

    language_model_url: AnyHttpUrl | None = None
    language_model_name: str | None = None
    language_model_api_key: SecretStr | None = None

    speech_synthesis_url: AnyHttpUrl | None = None
    transcription_model_directory: DirectoryPath | None = None

    # The iOS bundle identifier and the Android package name.
    store_application_id: str = "app.sitwith"
    app_store_issuer_id: str | None = None
    app_store_key_id: str | None = None
    app_store_private_key_file: FilePath | None = None
    app_store_accept_sandbox: bool = False
    play_store_service_account_file: FilePath | None = None

    @field_validator("jwt_secret")
    @classmethod
    def reject_weak_secret(cls, secret: SecretStr) -> SecretStr:
        value = secret.get_secret_value().encode()
        if len(value) < MIN_SECRET_BYTES or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
            raise ValueError(
                f"must be {MIN_SECRET_BYTES} or more random bytes, as from `openssl rand -hex 32`"
            )
        return secret

    @model_validator(mode="after")
    def require_language_model_name(self) -> Self:
        if self.language_model_url and not self.language_model_name:
            raise ValueError("LANGUAGE_MODEL_NAME is required when LANGUAGE_MODEL_URL is set")
        return self

    @model_validator(mode="after")
    def require_complete_app_store_credentials(self) -> Self:
        values = (self.app_store_issuer_id, self.app_store_key_id, self.app_store_private_key_file)
        if any(values) and not all(values):
            raise ValueError(
                "APP_STORE_ISSUER_ID, APP_STORE_KEY_ID and APP_STORE_PRIVATE_KEY_FILE "
                "must be set together"
            )
        return self
