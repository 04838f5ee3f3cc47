"""Creates and migrates the development database, and adds the test logins."""

import psycopg

from dev.databases import create_database, migrate_database
from dev.logins import FREE_EMAIL, MAX_EMAIL, create_test_logins
from dev.settings import DevSettings


def main() -> None:
    settings = DevSettings.load_from_environment()
    database_url = str(settings.database_url)
    try:
        create_database(database_url)
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        reason = str(error).splitlines()[0]
        raise SystemExit(
            f"PostgreSQL is not usable. Start it, or set DATABASE_URL. ({reason})"
        ) from None
    migrate_database(database_url)
    create_test_logins(settings)
    print(f"Test logins: {FREE_EMAIL} and {MAX_EMAIL}. Sign-in codes are printed here.")


if __name__ == "__main__":
    main()
