"""The module that gunicorn and the `flask` command load."""

from rowbeam.production import create_production_app

app = create_production_app()
