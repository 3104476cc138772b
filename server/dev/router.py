"""The outbox page and the test logins, under /dev."""

from fastapi import APIRouter
from fastapi.responses import HTMLResponse, RedirectResponse
from jinja2 import ChoiceLoader, PackageLoader

from dayleaf.accounts.models import Role
from dayleaf.auth.mailbox_proof import issue_sign_in_mail
from dayleaf.dependencies import AnonymousTransaction, AppSettings
from dayleaf.rendering import TEMPLATES
from dev.consultations.professionals import LISTING_BY_EMAIL
from dev.logins import EMAIL_BY_ROLE, JOIN_CODE
from dev.outbox import Outbox, SentMail, parse_mail

PAGE_MAIL_COUNT = 20
DEV_TEMPLATES = TEMPLATES.overlay(
    loader=ChoiceLoader([PackageLoader("dev"), PackageLoader("dayleaf")])
)


def create_dev_router(outbox: Outbox, preview_url: str) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get("")
    async def get_dev_page() -> HTMLResponse:
        html = DEV_TEMPLATES.get_template("dev_page.html").render(
            mails=outbox.list_mails()[:PAGE_MAIL_COUNT],
            email_by_role=EMAIL_BY_ROLE,
            professional_name=LISTING_BY_EMAIL[EMAIL_BY_ROLE[Role.PROFESSIONAL]].name,
            join_code=JOIN_CODE,
            preview_url=preview_url,
        )
        return HTMLResponse(html)

    @router.get("/outbox")
    async def list_mails(to: str | None = None) -> list[SentMail]:
        return outbox.list_mails(to)

    @router.get("/sign-in/{role}")
    async def open_test_login(
        role: Role, session: AnonymousTransaction, settings: AppSettings
    ) -> RedirectResponse:
        mail = parse_mail(await issue_sign_in_mail(session, settings, EMAIL_BY_ROLE[role]))
        return RedirectResponse(f"{preview_url}/#token={mail.token}")

    return router
