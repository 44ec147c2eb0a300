from pathlib import Path

from apiflask import APIFlask
from flask_jwt_extended import JWTManager
from flask_migrate import Migrate
from werkzeug.middleware.proxy_fix import ProxyFix

from rowbeam import commands
from rowbeam.api import create_api
from rowbeam.database import ENGINE_OPTIONS, db, parse_database_url
from rowbeam.logs import configure_logging
from rowbeam.services import Services
from rowbeam.settings import AppSettings

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


def create_app(settings: AppSettings, services: Services) -> APIFlask:
    app = create_api()
    app.extensions["rowbeam.settings"] = settings
    app.extensions["rowbeam.services"] = services
    app.config.update(
        JWT_SECRET_KEY=settings.secret_key.get_secret_value(),
        SQLALCHEMY_DATABASE_URI=parse_database_url(settings.database_url.get_secret_value()),
        SQLALCHEMY_ENGINE_OPTIONS=ENGINE_OPTIONS,
    )
    configure_logging(app)
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY), render_as_batch=False)
    JWTManager(app)
    app.register_blueprint(commands.blueprint)
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=0
    )
    return app
