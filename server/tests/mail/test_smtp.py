import asyncio
from email import message_from_bytes, policy

import pytest
from aiosmtpd.smtp import SMTP, AuthResult
from pydantic import SecretStr

from dayleaf.mail.smtp import SmtpMailer
from dayleaf.settings import SmtpSettings
from tests.fixtures.sign_in import get_error, post_link, post_verify
from tests.mail.certificate import create_server_context

MAIL_UNAVAILABLE = (503, "mail_unavailable")


class SmtpHandler:
    def __init__(self):
        self.envelopes = []
        self.reply = "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.envelopes.append(envelope)
        return self.reply


@pytest.fixture
def smtp_handler():
    return SmtpHandler()


@pytest.fixture
def smtp_options():
    """Read at each connection, so a test can change them after the server starts."""
    return {"hostname": "localhost"}


@pytest.fixture
async def smtp_server(smtp_handler, smtp_options):
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(smtp_handler, **smtp_options), "127.0.0.1", 0
    )
    yield server
    server.close()


@pytest.fixture(autouse=True)
def smtp_settings(app, smtp_server):
    smtp_settings = SmtpSettings(
        smtp_host="127.0.0.1",
        smtp_port=smtp_server.sockets[0].getsockname()[1],
        smtp_security="none",
        mail_from="Dayleaf <hello@example.com>",
    )
    app.state.mailer = SmtpMailer(smtp_settings)
    return smtp_settings


@pytest.fixture
def certificate_path(smtp_options, smtp_settings, tmp_path):
    """Make both sides require STARTTLS and a login, and return the server's certificate."""

    def check_credentials(server, session, envelope, mechanism, credentials):
        return AuthResult(success=credentials == (b"user", b"pass"), handled=False)

    path = tmp_path / "server.pem"
    smtp_options.update(
        tls_context=create_server_context(path),
        require_starttls=True,
        auth_required=True,
        authenticator=check_credentials,
    )
    smtp_settings.smtp_security = "starttls"
    smtp_settings.smtp_username = "user"
    smtp_settings.smtp_password = SecretStr("pass")
    return path


def read_token(smtp_handler):
    message = message_from_bytes(smtp_handler.envelopes[0].content, policy=policy.default)
    return message.get_body("plain").get_content().partition("#token=")[2].split()[0]


async def test_the_mail_has_a_sender_a_recipient_and_both_formats(client, smtp_handler):
    await post_link(client)

    [envelope] = smtp_handler.envelopes
    message = message_from_bytes(envelope.content, policy=policy.default)
    assert (envelope.mail_from, envelope.rcpt_tos) == ("hello@example.com", ["name@example.com"])
    assert message["Subject"] == "Sign in to Dayleaf"
    assert [part.get_content_type() for part in message.iter_parts()] == ["text/plain", "text/html"]


async def test_the_delivered_link_signs_in(client, smtp_handler):
    await post_link(client)

    assert (await post_verify(client, token=read_token(smtp_handler))).status_code == 200


async def test_a_refused_message_is_reported(client, smtp_handler):
    smtp_handler.reply = "451 Try again later"

    assert get_error(await post_link(client)) == MAIL_UNAVAILABLE


async def test_a_stopped_server_is_reported(client, smtp_server):
    smtp_server.close()

    assert get_error(await post_link(client)) == MAIL_UNAVAILABLE


async def test_a_delivered_link_still_signs_in_after_a_failed_resend(
    client, smtp_server, smtp_handler
):
    await post_link(client)
    smtp_server.close()
    await post_link(client)

    response = await post_verify(client, token=read_token(smtp_handler))

    assert response.status_code == 200


async def test_nothing_is_sent_in_cleartext_when_starttls_is_unavailable(
    client, smtp_settings, smtp_handler
):
    smtp_settings.smtp_security = "starttls"

    assert get_error(await post_link(client)) == MAIL_UNAVAILABLE
    assert smtp_handler.envelopes == []


async def test_mail_is_sent_over_starttls_with_a_login(client, certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))

    assert (await post_link(client)).status_code == 204


async def test_an_untrusted_certificate_is_refused(client, certificate_path, smtp_handler):
    assert get_error(await post_link(client)) == MAIL_UNAVAILABLE
    assert smtp_handler.envelopes == []
