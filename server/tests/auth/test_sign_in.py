import asyncio
import json

import pytest
from sqlalchemy import text

from tests.fixtures.sign_in import create_device, get_error, get_wrong_code, post_verify

EMAIL = "name@example.com"


async def test_the_first_sign_in_creates_a_self_enrolled_member(sign_in):
    account = (await sign_in(EMAIL)).json()["account"]

    expected = {
        "email": EMAIL,
        "role": "member",
        "employer_name": None,
        "has_profile": False,
        "protection": "off",
    }
    assert {field: account[field] for field in expected} == expected


async def test_a_later_sign_in_reaches_the_same_account(member, sign_in):
    response = await sign_in(member.email)

    assert response.json()["account"]["id"] == str(member.user_id)


async def test_the_link_is_https_with_a_32_byte_token_in_the_fragment(request_mail):
    mail = await request_mail()

    assert mail.link == f"https://dayleaf.example.com/sign-in#token={mail.token}"
    assert len(mail.token) == 43
    assert f'href="{mail.link}"' in mail.html
    assert mail.code in mail.html


async def test_an_address_with_spaces_and_capitals_is_normalized(client, request_mail):
    mail = await request_mail(" Name@Example.com ")

    response = await post_verify(client, email=" NAME@example.com", code=mail.code)

    assert mail.to == EMAIL
    assert response.json()["account"]["email"] == EMAIL


async def test_a_scanners_head_and_get_do_not_consume_the_link(client, request_mail):
    mail = await request_mail()
    scans = [await client.head(mail.link), await client.get(mail.link)]

    first = await post_verify(client, token=mail.token)
    second = await post_verify(client, token=mail.token)

    assert [scan.status_code for scan in scans] == [200, 200]
    assert first.status_code == 200
    assert get_error(second) == (400, "link_invalid")


async def test_concurrent_posts_consume_a_link_once(client, request_mail):
    mail = await request_mail()

    responses = await asyncio.gather(*(post_verify(client, token=mail.token) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 200), (15, 400)])
async def test_a_link_lasts_15_minutes(
    client, request_mail, advance_clock, minutes, expected_status
):
    mail = await request_mail()
    advance_clock(minutes=minutes)

    assert (await post_verify(client, token=mail.token)).status_code == expected_status


async def test_an_expired_code_is_refused(client, request_mail, advance_clock):
    mail = await request_mail()
    advance_clock(minutes=15)

    assert get_error(await post_verify(client, email=EMAIL, code=mail.code)) == (
        400,
        "code_invalid",
    )


async def test_using_the_code_consumes_the_link(client, request_mail):
    mail = await request_mail()
    await post_verify(client, email=EMAIL, code=mail.code)

    assert get_error(await post_verify(client, token=mail.token)) == (400, "link_invalid")


async def test_the_code_of_the_previous_mail_still_works(client, request_mail):
    first_mail = await request_mail()
    await request_mail()

    assert (await post_verify(client, email=EMAIL, code=first_mail.code)).status_code == 200


async def test_a_code_does_not_work_for_another_address(client, member, request_mail):
    mail = await request_mail()

    response = await post_verify(client, email=member.email, code=mail.code)

    assert get_error(response) == (400, "code_invalid")


async def post_wrong_codes(client, mail, count):
    wrong_code = get_wrong_code(mail.code)
    await asyncio.gather(
        *(post_verify(client, email=mail.to, code=wrong_code) for _ in range(count))
    )


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
async def test_a_code_allows_five_attempts(client, request_mail, failure_count, expected_status):
    mail = await request_mail()
    await post_wrong_codes(client, mail, failure_count)

    assert (await post_verify(client, email=EMAIL, code=mail.code)).status_code == expected_status


async def test_twenty_wrong_codes_block_new_codes_but_not_the_link(client, request_mail):
    await post_wrong_codes(client, await request_mail(), 20)
    mail = await request_mail()

    assert get_error(await post_verify(client, email=EMAIL, code=mail.code)) == (
        429,
        "rate_limited",
    )
    assert (await post_verify(client, token=mail.token)).status_code == 200


async def test_known_and_unknown_addresses_are_answered_alike(client, member, outbox):
    known_address_response = await client.post("/auth/link", json={"email": member.email})
    unknown_address_response = await client.post("/auth/link", json={"email": EMAIL})

    assert (
        known_address_response.status_code,
        known_address_response.headers,
        known_address_response.content,
    ) == (204, unknown_address_response.headers, b"")
    texts = {
        mail.text.replace(mail.link, "").replace(mail.code, "") for mail in outbox.list_mails()
    }
    assert len(texts) == 1


async def test_the_token_and_code_are_stored_only_as_hashes(database, request_mail):
    mail = await request_mail()

    async with database.begin_maintenance() as session:
        row = (await session.execute(text("SELECT * FROM sign_in_tokens"))).one()

    assert {mail.token, mail.code}.isdisjoint(row)


@pytest.mark.parametrize(
    "email",
    ["", "name", "a@b", "a@example.com\r\nBcc: b@example.com", "a\0@example.com", "a" * 300, 5],
)
async def test_a_malformed_address_is_refused(client, outbox, email):
    response = await client.post("/auth/link", json={"email": email})

    assert get_error(response) == (422, "invalid_request")
    assert outbox.list_mails() == []


@pytest.mark.parametrize(
    "fields",
    [
        {},
        {"email": EMAIL},
        {"code": "123456"},
        {"token": "a", "email": EMAIL, "code": "123456"},
        {"token": "a", "device": create_device(name="a\0b")},
        {"token": "a", "device": create_device(name=" ")},
    ],
)
async def test_a_malformed_verification_is_refused(client, fields):
    assert get_error(await post_verify(client, **fields)) == (422, "invalid_request")


async def test_a_token_with_a_lone_surrogate_is_refused(client):
    body = json.dumps({"token": "\ud800", "device": create_device()})

    response = await client.post(
        "/auth/verify", content=body, headers={"Content-Type": "application/json"}
    )

    assert get_error(response) == (422, "invalid_request")
