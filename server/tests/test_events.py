import pytest

from rowbeam.events.schemas import EventName
from tests.support.api import get_error
from tests.support.concurrency import run_concurrently
from tests.support.database import fetch_rows, get_connection


def post_events(client, names):
    return client.post("/events", json={"names": names})


def get_counts():
    return fetch_rows("SELECT name, event_count FROM daily_event_counts ORDER BY day, name")


def test_events_are_summed_by_name(client):
    post_events(client, ["query_run", "app_opened", "query_run"])
    post_events(client, ["query_run"])

    assert get_counts() == [("app_opened", 1), ("query_run", 3)]


def test_each_day_has_its_own_count(client):
    post_events(client, ["app_opened", "app_opened"])
    get_connection().execute("UPDATE daily_event_counts SET day = day - 1")

    post_events(client, ["app_opened"])

    assert get_counts() == [("app_opened", 2), ("app_opened", 1)]


def test_concurrent_clients_lose_no_events(client):
    def post_all_names(index):
        body = {"names": sorted(EventName, reverse=index % 2 == 0)}
        client.post("/events", json=body, headers={"X-Forwarded-For": f"192.0.2.{index}"})

    run_concurrently(20, post_all_names)

    assert dict(get_counts()) == dict.fromkeys(EventName, 20)


@pytest.mark.parametrize(
    "body",
    [
        {"names": []},
        {"names": ["app_opened"] * 101},
        {"names": ["app_opened", "SELECT * FROM customers"]},
        {"names": ["app_opened"], "deviceId": "1"},
    ],
)
def test_invalid_batch_is_not_counted(client, body):
    assert get_error(client.post("/events", json=body)) == (400, "invalid_request")
    assert get_counts() == []
