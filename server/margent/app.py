"""The application factory."""

import gc
from importlib import import_module

from flask_cors import CORS
from flask_jwt_extended import JWTManager
from flask_openapi import Info, OpenAPI, Schema
from werkzeug.middleware.proxy_fix import ProxyFix

from margent.auth.access import SECURITY_SCHEMES
from margent.core.adapters import Adapters
from margent.core.database import db
from margent.core.rate_limits import configure_rate_limits
from margent.core.responses import raise_invalid_input, register_error_handlers
from margent.core.settings import Settings
from margent.core.task_queue import configure_task_queue
from margent.sync.entities import PAYLOAD_SCHEMAS
from margent.sync.live_updates import configure_live_updates

API_VERSION = "0.1.0"
# An upload route raises `request.max_content_length` for itself.
MAX_REQUEST_BYTES = 25 * 1024**2

DOMAINS_WITH_ROUTES = (
    "accounts",
    "auth",
    "billing",
    "content",
    "exports",
    "files",
    "health",
    "imports",
    "library",
    "newsletters",
    "reminders",
    "review",
    "search",
    "sync",
    "tokens",
)
DOMAINS_WITH_TASKS = (
    "accounts",
    "auth",
    "billing",
    "content",
    "exports",
    "files",
    "imports",
    "library",
    "newsletters",
    "reminders",
    "search",
)


def create_app(settings: Settings, adapters: Adapters) -> OpenAPI:
    app = OpenAPI(
        "margent",
        info=Info(title="Margent API", version=API_VERSION),
        security_schemes=SECURITY_SCHEMES,
        validation_error_callback=raise_invalid_input,
        doc_prefix="/docs",
    )
    app.openapi_version = "3.1.0"
    app.config.update(
        SETTINGS=settings,
        ADAPTERS=adapters,
        SECRET_KEY=settings.secret_key.get_secret_value(),
        SQLALCHEMY_DATABASE_URI=settings.database_url,
        MAX_CONTENT_LENGTH=MAX_REQUEST_BYTES,
        # The default layout loads a validation badge from swagger.io.
        SWAGGER_CONFIG={"layout": "BaseLayout"},
    )
    db.init_app(app)
    JWTManager(app)
    # Clients authenticate with a bearer token, not a cookie, so any origin may call the API.
    CORS(app, send_wildcard=True, expose_headers=["Content-Disposition"], max_age=86_400)
    register_error_handlers(app)
    configure_rate_limits(app, settings)
    configure_task_queue(app, settings)
    configure_live_updates(app, settings)
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=0
    )

    for domain in DOMAINS_WITH_ROUTES:
        for blueprint in import_module(f"margent.{domain}.routes").BLUEPRINTS:
            app.register_api(blueprint)
    # Importing a module registers its Celery tasks, beat entries and signal receivers.
    for domain in DOMAINS_WITH_TASKS:
        import_module(f"margent.{domain}.tasks")
    _document_sync_payloads(app)
    # Later collections skip the objects of all imported modules, which shortens each pause.
    gc.freeze()
    return app


def _document_sync_payloads(app: OpenAPI) -> None:
    """Add the schemas of `Change.payload`, which no route names, to the OpenAPI document."""
    for schema in PAYLOAD_SCHEMAS:
        definition = schema.model_json_schema(ref_template="#/components/schemas/{model}")
        definition.pop("$defs", None)
        app.components_schemas[schema.__name__] = Schema(**definition)
