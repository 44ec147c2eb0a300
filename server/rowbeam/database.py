from datetime import datetime
from enum import StrEnum

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import URL, DateTime, Enum, MetaData, Text, make_url
from sqlalchemy.orm import DeclarativeBase

ENGINE_OPTIONS = {
    "pool_size": 5,
    "max_overflow": 0,
    "pool_timeout": 10,
    "pool_pre_ping": True,
    "connect_args": {"connect_timeout": 5},
    "hide_parameters": True,
}


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


# Reading an expired attribute after a commit would check out a connection again, and hold it
# during the OpenAI, SMTP or store call that follows.
db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def parse_database_url(text: str) -> URL:
    """Selects psycopg for both `postgres://` and `postgresql://` addresses."""
    return make_url(text).set(drivername="postgresql+psycopg")
