"""The mails that carry a short code. Their content never depends on the recipient's account."""

from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.mail.mailer import Mail, Mailer
from dayleaf.rendering import render_template
from dayleaf.settings import Settings

MAILED_CODE_LIFETIME = timedelta(minutes=15)
MAX_CODE_ATTEMPT_COUNT = 5


def _compose_code_mail(
    settings: Settings, to: str, *, subject: str, introduction: str, code: str, link: str | None
) -> Mail:
    context = {
        "public_url": settings.public_url,
        "subject": subject,
        "introduction": introduction,
        "code": code,
        "link": link,
        "lifetime_minutes": MAILED_CODE_LIFETIME // timedelta(minutes=1),
    }
    text = render_template("code_mail.txt", **context)
    return Mail(to, subject, text, html=render_template("code_mail.html", **context))


def compose_sign_in_mail(settings: Settings, to: str, token: str, code: str) -> Mail:
    return _compose_code_mail(
        settings,
        to,
        subject="Sign in to Dayleaf",
        introduction="Open this on the phone where you use Dayleaf, and you're in.",
        code=code,
        # A fragment is never sent to a server, so no proxy or mail scanner request carries it.
        link=f"{settings.public_url}/sign-in#token={token}",
    )


def compose_email_change_mail(settings: Settings, to: str, code: str) -> Mail:
    return _compose_code_mail(
        settings,
        to,
        subject="Confirm your new address",
        introduction="One more step, and you'll sign in to Dayleaf with this address.",
        code=code,
        link=None,
    )


async def commit_and_send(session: AsyncSession, mailer: Mailer, mail: Mail) -> None:
    """End the transaction first, so that a slow SMTP server holds no connection or row lock."""
    await session.commit()
    await mailer.send(mail)
