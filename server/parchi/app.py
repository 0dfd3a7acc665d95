from datetime import timedelta
from pathlib import Path

from apiflask import APIFlask
from jwt import Key
from werkzeug.middleware.proxy_fix import ProxyFix

from parchi import limits
from parchi.config import Settings, load_settings
from parchi.database import build_engine_options, init_database
from parchi.error_handlers import register_error_handlers
from parchi.extensions import db, jwt, limiter, mail
from parchi.logs import register_request_logging
from parchi.maintenance.commands import reset_sync
from parchi.openapi import configure_openapi
from parchi.request import ApiRequest, StrictJsonProvider, receive_body
from parchi.routes import register_blueprints
from parchi.sync.registry import init_registry
from parchi.sync.websocket import SOCKET_OPTIONS
from parchi.sync.websocket import blueprint as websocket_blueprint
from parchi.task_queue import REDIS_TIMEOUT_OPTIONS, init_task_queue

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
    app.json = StrictJsonProvider(app)
    configure_openapi(app)
    register_blueprints(app)
    return app


def create_app(settings: Settings | None = None) -> APIFlask:
    """Create the server together with the `flask db` and `flask reset-sync` commands."""
    # Imported here because Alembic would add 7 MiB to every API and Celery process.
    from flask_migrate import Migrate

    app = create_server(settings)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    app.cli.add_command(reset_sync)
    return app


def create_server(settings: Settings | None = None) -> APIFlask:
    settings = settings or load_settings()
    app = create_api()
    configure_app(app, settings)
    register_request_logging(app)
    register_error_handlers(app)
    app.before_request(receive_body)
    init_database(app)
    jwt.init_app(app)
    mail.init_app(app)
    limiter.init_app(app)
    init_task_queue(app, settings)
    init_registry(app)
    app.register_blueprint(websocket_blueprint)
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=0
    )
    return app


def configure_app(app: APIFlask, settings: Settings) -> None:
    app.config.update({name.upper(): value for name, value in settings.model_dump().items()})
    app.config.update(
        SQLALCHEMY_DATABASE_URI=settings.database_url,
        SQLALCHEMY_ENGINE_OPTIONS=build_engine_options(settings.database_pool_size),
        MAX_CONTENT_LENGTH=limits.MAX_BODY_BYTES,
        JWT_SECRET_KEY=Key.from_secret(settings.jwt_secret_key, "HS256"),
        SIGN_IN_CODE_SECRET=settings.jwt_secret_key,
        # A token stays valid between shifts, until its device session is deleted.
        JWT_ACCESS_TOKEN_EXPIRES=False,
        # A host whose clock is behind must accept a token that another host has just issued.
        JWT_DECODE_LEEWAY=timedelta(days=1),
        SOCK_SERVER_OPTIONS=SOCKET_OPTIONS,
        RATELIMIT_STORAGE_URI=settings.redis_url,
        RATELIMIT_STORAGE_OPTIONS={
            "key_prefix": f"{settings.redis_key_prefix}rate-limits",
            **REDIS_TIMEOUT_OPTIONS,
        },
    )
