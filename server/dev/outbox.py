"""A Mailer that keeps mail in memory."""

import re
from collections import deque
from dataclasses import asdict, dataclass

from dayleaf.mail.mailer import Mail

MAX_MAIL_COUNT = 2000


@dataclass(frozen=True)
class SentMail(Mail):
    link: str | None
    code: str | None

    @property
    def token(self) -> str | None:
        return self.link.partition("#token=")[2] if self.link else None


def parse_mail(mail: Mail) -> SentMail:
    link = re.search(r"^\S+#token=\S+$", mail.text, re.MULTILINE)
    code = re.search(r"^\d{6}$", mail.text, re.MULTILINE)
    return SentMail(**asdict(mail), link=link[0] if link else None, code=code[0] if code else None)


class Outbox:
    def __init__(self) -> None:
        self._mails: deque[SentMail] = deque(maxlen=MAX_MAIL_COUNT)

    async def send(self, mail: Mail) -> None:
        self._mails.appendleft(parse_mail(mail))

    def list_mails(self, to: str | None = None) -> list[SentMail]:
        """Return the mails, newest first."""
        return [mail for mail in self._mails if to is None or mail.to == to.strip().lower()]


class PrintingOutbox(Outbox):
    def __init__(self, preview_url: str) -> None:
        super().__init__()
        self._preview_url = preview_url

    async def send(self, mail: Mail) -> None:
        await super().send(mail)
        sent_mail = parse_mail(mail)
        lines = [f"Mail to {mail.to}: {mail.subject}", f"  Code     {sent_mail.code}"]
        if sent_mail.link:
            lines.append(f"  Phone    {sent_mail.link}")
            lines.append(f"  Preview  {self._preview_url}/#token={sent_mail.token}")
        print("\n".join(lines), flush=True)
