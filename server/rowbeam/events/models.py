from datetime import date

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from rowbeam.database import Base
from rowbeam.events.schemas import EventName


class DailyEventCount(Base):
    __tablename__ = "daily_event_counts"

    day: Mapped[date] = mapped_column(primary_key=True)
    name: Mapped[EventName] = mapped_column(primary_key=True)
    event_count: Mapped[int] = mapped_column(BigInteger)
