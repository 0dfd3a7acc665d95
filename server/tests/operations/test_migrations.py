from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import CheckConstraint, inspect

from parchi.extensions import db


def test_migrations_produce_schema_of_models(app):
    with app.app_context():
        context = MigrationContext.configure(db.session.connection())

        assert compare_metadata(context, db.metadata) == []


def test_migrations_produce_check_constraints_of_models(app):
    expected_names = {
        constraint.name
        for table in db.metadata.tables.values()
        for constraint in table.constraints
        if isinstance(constraint, CheckConstraint)
    }

    with app.app_context():
        tables = inspect(db.engine).get_multi_check_constraints().values()

    assert {constraint["name"] for table in tables for constraint in table} == expected_names
