from collections import Counter
from datetime import UTC, datetime

from apiflask import APIBlueprint
from sqlalchemy.dialects.postgresql import insert

from rowbeam.database import db
from rowbeam.events.models import DailyEventCount
from rowbeam.events.schemas import RecordEventsRequest
from rowbeam.rate_limits import enforce_rate_limit, get_client_network
from rowbeam.services import get_settings

blueprint = APIBlueprint("events", __name__)


@blueprint.post("/events")
@blueprint.input(RecordEventsRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def record_events(body: RecordEventsRequest) -> str:
    """Add anonymous usage events to today's counts"""
    max_count = get_settings().hourly_event_requests_per_ip
    enforce_rate_limit("HOURLY_EVENT_REQUESTS_PER_IP", get_client_network(), max_count)
    day = datetime.now(UTC).date()
    # Sorted, so that concurrent requests lock rows in the same order and cannot deadlock.
    counts = sorted(Counter(body.names).items())
    statement = insert(DailyEventCount).values(
        [{"day": day, "name": name, "event_count": count} for name, count in counts]
    )
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=[DailyEventCount.day, DailyEventCount.name],
            set_={"event_count": DailyEventCount.event_count + statement.excluded.event_count},
        )
    )
    db.session.commit()
    return ""
