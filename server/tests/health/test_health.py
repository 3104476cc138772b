from dayleaf.database import Database
from dev.database import replace_database_name
from tests.fixtures.sign_in import get_error


async def test_a_reachable_database_is_healthy(client):
    assert (await client.get("/health")).json() == {"status": "ok"}


async def test_a_missing_database_is_unhealthy(app, client, database_url):
    app.state.database = Database(replace_database_name(database_url, "dayleaf_test_missing"))

    assert get_error(await client.get("/health")) == (503, "database_unavailable")
