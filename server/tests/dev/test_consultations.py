import pytest

from dev.serve import create_dev_app
from tests.fixtures.app import create_client
from tests.fixtures.consultations import get_messages
from tests.fixtures.sockets import serve_app


@pytest.fixture
async def dev_app(settings, database):
    app = create_dev_app(settings, "http://localhost:8081")
    yield app
    await app.state.database.close()


async def test_the_dev_server_accepts_a_token_in_a_subprotocol(dev_app, connect_socket, member):
    async with serve_app(dev_app) as url, dev_app.state.chat_hub.listen():
        chat = await connect_socket(url, subprotocols=["bearer", member.session_token])

        assert await chat.receive_frame() == {"type": "ready"}
        assert chat.connection.subprotocol == "bearer"


async def test_a_created_professional_reads_an_arranged_thread(dev_app, create_caller, member):
    client = create_client(dev_app)
    entry = await client.post("/dev/professionals", json={"email": "coach@example.com"})
    messages = [{"sender": "member", "content": "Hello", "minutes_ago": 90}]
    body = {"email": member.email, "professional_id": entry.json()["id"], "messages": messages}

    thread = await client.post("/dev/consultations", json=body)

    page = await get_messages(await create_caller("coach@example.com"), thread.json()["id"])
    assert [message["body"] for message in page["messages"]] == ["Hello"]


async def test_the_sample_data_has_one_open_and_one_closed_thread_after_a_reload(dev_app, member):
    for _ in range(2):
        await create_client(dev_app).post("/dev/sample-data", json={"email": member.email})

    threads = (await member.client.get("/consultations")).json()["consultations"]

    assert [(t["professional"]["name"], t["status"], t["unread_count"]) for t in threads] == [
        ("Sleep coach", "open", 2),
        ("Dietitian", "closed", 0),
    ]
