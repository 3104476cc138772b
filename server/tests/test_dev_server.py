import json

import pytest

from dayleaf.logs import get_logger
from dev.logins import JOIN_CODE, create_test_logins
from dev.serve import configure_dev_logging, create_dev_app
from tests.fixtures.app import create_client
from tests.fixtures.sign_in import post_verify

PREVIEW_URL = "http://127.0.0.1:8081"


@pytest.fixture
async def dev_client(settings, database):
    app = create_dev_app(settings, PREVIEW_URL)
    await create_test_logins(database, app.state.master_cipher)
    yield create_client(app)
    await app.state.database.close()


@pytest.mark.parametrize("role", ["member", "professional", "lab_operator"])
async def test_each_role_has_a_test_login(dev_client, role):
    location = (await dev_client.get(f"/dev/sign-in/{role}")).headers["Location"]

    response = await post_verify(dev_client, token=location.removeprefix(f"{PREVIEW_URL}/#token="))

    assert response.json()["account"]["role"] == role


async def test_the_page_names_the_listing_of_the_professional_login(dev_client):
    assert "Sleep coach" in (await dev_client.get("/dev")).text


async def test_the_dev_employer_can_be_joined(dev_client, member):
    response = await member.client.post("/profile/join", json={"code": JOIN_CODE})

    assert response.json()["employer_name"] == "Evergreen"


async def test_a_link_is_printed_and_shown_on_the_page(dev_client, capsys):
    await dev_client.post("/auth/link", json={"email": "name@example.com"})

    [mail] = (await dev_client.get("/dev/outbox", params={"to": "name@example.com"})).json()

    preview_link = f"{PREVIEW_URL}/#{mail['link'].partition('#')[2]}"
    assert preview_link in capsys.readouterr().out
    assert preview_link in (await dev_client.get("/dev")).text


def test_dev_logging_prints_problems_only(capture_logs):
    read_logs = capture_logs()
    configure_dev_logging()

    get_logger("dayleaf.jobs").info("job_finished")
    get_logger("dayleaf.jobs").warning("job_problem")

    assert [json.loads(line)["event"] for line in read_logs().splitlines()] == ["job_problem"]


async def test_only_the_dev_app_allows_the_preview_origin(dev_client, client):
    dev_response = await dev_client.get("/health", headers={"Origin": PREVIEW_URL})
    production_response = await client.get("/health", headers={"Origin": PREVIEW_URL})

    assert dev_response.headers["Access-Control-Allow-Origin"] == PREVIEW_URL
    assert "Access-Control-Allow-Origin" not in production_response.headers


async def test_the_production_app_has_no_dev_routes(client):
    assert (await client.get("/dev/outbox")).status_code == 404


async def test_sample_data_creates_an_onboarded_account(dev_client, create_caller):
    body = {"email": " New@Example.com ", "time_zone": "Asia/Tokyo"}

    response = await dev_client.post("/dev/sample-data", json=body)

    account = await (await create_caller("new@example.com")).client.get("/account")
    assert response.json()["row_count"] > 500
    assert account.json()["has_profile"] is True
