"""A Mailer that keeps mail in memory."""

from dayleaf.mail.mailer import Mail


class Outbox:
    def __init__(self) -> None:
        self.mails: list[Mail] = []

    async def send(self, mail: Mail) -> None:
        self.mails.append(mail)
