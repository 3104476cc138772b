from email.message import EmailMessage
from email.utils import format_datetime, make_msgid, parseaddr

import aiosmtplib

from dayleaf.clock import get_current_time
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.logs import get_logger
from dayleaf.mail.mailer import Mail
from dayleaf.settings import SmtpSettings

SMTP_TIMEOUT_SECONDS = 10

logger = get_logger(__name__)


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    async def send(self, mail: Mail) -> None:
        settings = self._settings
        password = settings.smtp_password
        try:
            await aiosmtplib.send(
                self._build_message(mail),
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            logger.error("mail_failed", exc_info=error, smtp_code=getattr(error, "code", None))
            raise ApiError(
                ErrorCode.MAIL_UNAVAILABLE, "The SMTP server did not accept the message."
            ) from None

    def _build_message(self, mail: Mail) -> EmailMessage:
        sender_domain = parseaddr(self._settings.mail_from)[1].partition("@")[2]
        message = EmailMessage()
        message["From"] = self._settings.mail_from
        message["To"] = mail.to
        message["Subject"] = mail.subject
        message["Date"] = format_datetime(get_current_time())
        message["Message-ID"] = make_msgid(domain=sender_domain)
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(mail.text)
        message.add_alternative(mail.html, subtype="html")
        return message
