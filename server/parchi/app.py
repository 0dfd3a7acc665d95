from pathlib import Path

from apiflask import APIFlask

from parchi import limits
from parchi.config import Settings, load_settings
from parchi.error_handlers import register_error_handlers
from parchi.extensions import db, jwt, migrate
from parchi.openapi import configure_openapi
from parchi.request import ApiRequest
from parchi.routes import register_blueprints

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


def create_api() -> APIFlask:
    """Create the routes and their OpenAPI description, which need no settings."""
    app = APIFlask(
        __name__,
        title="Parchi API",
        version="1.0.0",
        enable_openapi=False,
        static_folder=None,  # type: ignore[arg-type]
    )
    app.request_class = ApiRequest
    configure_openapi(app)
    register_blueprints(app)
    return app


def create_app(settings: Settings | None = None) -> APIFlask:
    settings = settings or load_settings()
    app = create_api()
    app.config.update({name.upper(): value for name, value in settings.model_dump().items()})
    app.config.update(
        SQLALCHEMY_DATABASE_URI=settings.database_url,
        MAX_CONTENT_LENGTH=limits.MAX_BODY_BYTES,
        # A token stays valid between shifts, until its device session is deleted.
        JWT_ACCESS_TOKEN_EXPIRES=False,
    )
    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))
    jwt.init_app(app)
    register_error_handlers(app)
    return app
