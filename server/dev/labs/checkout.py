"""The fake gateway's hosted checkout page."""

import asyncio
from dataclasses import replace
from typing import Annotated, Literal

from fastapi import APIRouter, BackgroundTasks, Query, Request
from fastapi.responses import HTMLResponse, RedirectResponse
from pydantic import BaseModel
from starlette.types import ASGIApp

from dayleaf.payments.gateway import PaymentEvent, PaymentOutcome
from dayleaf.payments.money import format_money
from dev.labs.fake_gateway import deliver_event
from dev.router import DEV_TEMPLATES

DELAY_SECONDS = 8
OUTCOME_BY_CHOICE = {
    "success": PaymentOutcome.SUCCEEDED,
    "failure": PaymentOutcome.FAILED,
    "delay": PaymentOutcome.PROCESSING,
}

router = APIRouter(prefix="/dev", include_in_schema=False)


class CheckoutQuery(BaseModel):
    reference: str
    amount_minor: int
    currency: str
    return_url: str


@router.get("/checkout")
async def get_checkout_page(
    query: Annotated[CheckoutQuery, Query()], request: Request
) -> HTMLResponse:
    html = DEV_TEMPLATES.get_template("checkout_page.html").render(
        checkout=query,
        amount=format_money(query.amount_minor, query.currency),
        query_string=request.url.query,
        delay_seconds=DELAY_SECONDS,
    )
    return HTMLResponse(html)


async def deliver_delayed_success(app: ASGIApp, event: PaymentEvent) -> None:
    await asyncio.sleep(DELAY_SECONDS)
    await deliver_event(app, replace(event, outcome=PaymentOutcome.SUCCEEDED))


@router.post("/checkout/{choice}")
async def finish_checkout(
    choice: Literal["success", "failure", "delay"],
    query: Annotated[CheckoutQuery, Query()],
    request: Request,
    background_tasks: BackgroundTasks,
) -> RedirectResponse:
    outcome = OUTCOME_BY_CHOICE[choice]
    event = PaymentEvent(query.reference, outcome, query.amount_minor, query.currency)
    (await deliver_event(request.app, event)).raise_for_status()
    if outcome is PaymentOutcome.PROCESSING:
        background_tasks.add_task(deliver_delayed_success, request.app, event)
    return RedirectResponse(query.return_url, status_code=303)


@router.post("/payment-events", status_code=204)
async def send_payment_event(event: PaymentEvent, request: Request) -> None:
    """Let an end-to-end test settle a payment at a moment of its choice."""
    (await deliver_event(request.app, event)).raise_for_status()
