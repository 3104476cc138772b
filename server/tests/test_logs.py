import json
import logging

from sqlalchemy import text

from dayleaf.dependencies import AnonymousTransaction
from tests.fixtures.sign_in import get_error, post_verify

MARKER = "private-marker"


async def test_a_request_is_one_json_line_with_its_route_template(member, capture_logs):
    read_logs = capture_logs()

    await member.client.delete(f"/account/devices/{member.session_id}?note={MARKER}")

    line = json.loads(read_logs())
    del line["time"], line["duration_ms"], line["logger"]
    assert line == {
        "level": "info",
        "event": "request",
        "method": "DELETE",
        "route": "/account/devices/{session_id}",
        "status": 204,
    }


async def test_a_sign_in_logs_no_token_or_address(client, request_mail, capture_logs):
    read_logs = capture_logs()

    mail = await request_mail()
    session_token = (await post_verify(client, token=mail.token)).json()["session_token"]

    logs = read_logs()
    private_values = (mail.to, mail.token, session_token, "127.0.0.1")
    assert "/auth/verify" in logs
    assert [value for value in private_values if value in logs] == []


async def test_an_unknown_path_is_not_logged(client, capture_logs):
    read_logs = capture_logs()

    response = await client.get(f"/{MARKER}")

    assert get_error(response) == (404, "not_found")
    assert json.loads(read_logs())["route"] is None


async def test_a_database_error_is_logged_without_the_value_it_quotes(app, client, capture_logs):
    @app.get("/failure")
    async def cause_failure(session: AnonymousTransaction):
        await session.execute(text("SELECT CAST(CAST(:value AS text) AS int)"), {"value": MARKER})

    read_logs = capture_logs()

    response = await client.get("/failure")

    logs = read_logs()
    assert get_error(response) == (500, "internal_error")
    assert '"sqlstate": "22P02"' in logs
    assert "cause_failure" in logs
    assert MARKER not in logs + response.text


def test_a_library_record_loses_its_arguments_and_exception_message(capture_logs):
    read_logs = capture_logs()

    logging.getLogger("uvicorn.error").error("Failed: %s", MARKER, exc_info=ValueError(MARKER))

    logs = read_logs()
    assert json.loads(logs)["exceptions"][0]["type"] == "ValueError"
    assert MARKER not in logs


def test_uvicorns_access_log_is_off(capture_logs):
    read_logs = capture_logs()

    logging.getLogger("uvicorn.access").warning(MARKER)

    assert read_logs() == ""
