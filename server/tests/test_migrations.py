import io

from alembic import command

from dev.databases import build_alembic_config


def test_migrations_produce_the_schema_of_the_models(settings):
    config = build_alembic_config(str(settings.database_url))
    config.stdout = io.StringIO()

    command.check(config)

    assert "No new upgrade operations" in config.stdout.getvalue()
