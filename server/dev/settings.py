"""Settings with the defaults that only development has."""

from pydantic import AnyUrl, NameEmail, SecretStr

from sitwith.core.settings import DatabaseUrl, Settings, SmtpUrl


class DevSettings(Settings):
    database_url: DatabaseUrl = AnyUrl("postgresql://localhost/sitwith")
    jwt_secret: SecretStr = SecretStr("development-only-secret-0123456789abcdef")
    # Unless SMTP_URL is set, the dev API replaces this with its own receiver's address.
    smtp_url: SmtpUrl = AnyUrl("smtp://127.0.0.1")
    mail_from: NameEmail = NameEmail("Sitwith", "sitwith@example.com")
    api_port: int = 8000
