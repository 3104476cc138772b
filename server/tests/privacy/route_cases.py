"""For every route in the OpenAPI file: a request aimed at the owner, and each caller's status."""

from dataclasses import dataclass, field

from dev.labs.sample_lab import render_sample_report
from tests.example_rows import EXAMPLE_UUID, MARKER
from tests.fixtures.consultations import SUMMARY
from tests.fixtures.labs import create_booking_request
from tests.fixtures.sign_in import JOIN_CODE, create_device
from tests.sync.helpers import create_deletion, create_example_change


def expect_statuses(owner, *, signed_out, another_member, staff):
    return {
        "anonymous": signed_out,
        "revoked_device": signed_out,
        "another_member": another_member,
        "professional": staff,
        "owners_professional": staff,
        "operator": staff,
        "owner": owner,
    }


def allow_everyone(status):
    return expect_statuses(status, signed_out=status, another_member=status, staff=status)


def allow_secret_holder(status):
    return expect_statuses(status, signed_out=400, another_member=400, staff=400)


def allow_signed_in(status):
    """The route acts on the caller's own account."""
    return expect_statuses(status, signed_out=401, another_member=status, staff=status)


def allow_members(status):
    """The route acts on the caller's own account, and is closed to staff."""
    return expect_statuses(status, signed_out=401, another_member=status, staff=403)


def allow_owner(status, refusal):
    """The request names a row or a secret of the owner."""
    return expect_statuses(status, signed_out=401, another_member=refusal, staff=refusal)


def allow_owning_member(status):
    """The request names a row of the owner, on a route that is closed to staff."""
    return expect_statuses(status, signed_out=401, another_member=404, staff=403)


def create_console_case(body=None, **fields):
    statuses = expect_statuses(403, signed_out=401, another_member=403, staff=403)
    return RouteCase(statuses | {"operator": 200}, body, authorized_callers=("operator",), **fields)


def create_thread_case(body=None):
    statuses = allow_owning_member(200) | {"professional": 404, "owners_professional": 200}
    return RouteCase(statuses, body, authorized_callers=("owner", "owners_professional"))


def create_inbox_case(body=None, *, another_professional=200):
    statuses = expect_statuses(403, signed_out=401, another_member=403, staff=403)
    statuses |= {"professional": another_professional, "owners_professional": 200}
    return RouteCase(statuses, body, authorized_callers=("owners_professional",))


@dataclass(frozen=True)
class RouteCase:
    """In the path and in the top-level strings of `body`, {name} is a value of the scenario.

    Every caller gets the owner's real values, secrets included, except on a route whose only
    credential is the secret: `secret_field` then holds a wrong value for everyone but the owner.
    """

    statuses: dict[str, int]
    body: dict | None = None
    secret_field: str | None = None
    # The only callers who may see or change the owner's data on this route.
    authorized_callers: tuple[str, ...] = ("owner",)
    # Path parameters that take the scenario's value of another name.
    path_keys: dict[str, str] = field(default_factory=dict)
    content: bytes | None = None
    headers: dict[str, str] | None = None


async def send_case(client, route, case, scenario):
    method, path = route.split()
    body = case.body and {
        name: value.format(**scenario) if isinstance(value, str) else value
        for name, value in case.body.items()
    }
    url = path.format(**scenario | {name: scenario[key] for name, key in case.path_keys.items()})
    return await client.request(method, url, json=body, content=case.content, headers=case.headers)


PROOF = {"token": "{link_token}", "device": create_device()}
RECOVERY_CODE = {"recovery_code": "{recovery_code}"}
RECOVERY = {"email": "{email}", **RECOVERY_CODE}
EMAIL_CHANGE = {"new_email": "other@example.com", "is_personal": True}
# Names the id of the owner's row.
DELETION = create_deletion(create_example_change("mood_entry"))
SLOT = {"slot_start": "{slot_start}"}
REPORTED_BOOKING = {"booking_id": "reported_booking_id"}

ROUTE_CASES = {
    "GET /health": RouteCase(allow_everyone(200)),
    "POST /auth/link": RouteCase(allow_everyone(204), {"email": "{email}"}),
    "POST /auth/verify": RouteCase(
        allow_secret_holder(200), PROOF | RECOVERY_CODE, secret_field="recovery_code"
    ),
    "POST /auth/approval": RouteCase(allow_secret_holder(200), PROOF, secret_field="token"),
    "POST /auth/approval/poll": RouteCase(
        allow_secret_holder(200),
        {"approval_token": "{approval_token}"},
        secret_field="approval_token",
    ),
    "POST /auth/recovery": RouteCase(
        allow_secret_holder(204), RECOVERY | EMAIL_CHANGE, secret_field="recovery_code"
    ),
    "POST /auth/recovery/confirm": RouteCase(
        allow_secret_holder(200),
        RECOVERY | {"code": "{email_change_code}", "device": create_device()},
        secret_field="recovery_code",
    ),
    "POST /auth/renew": RouteCase(allow_signed_in(200)),
    "POST /auth/sign-out": RouteCase(allow_signed_in(204)),
    "GET /account": RouteCase(allow_signed_in(200)),
    "POST /account/email-change": RouteCase(allow_signed_in(204), EMAIL_CHANGE),
    "POST /account/email-change/confirm": RouteCase(
        allow_owner(200, refusal=400), {"code": "{email_change_code}"}
    ),
    "POST /account/personal-email": RouteCase(allow_signed_in(200)),
    "POST /account/recovery-code": RouteCase(allow_signed_in(200)),
    "POST /account/recovery-code/confirm": RouteCase(allow_owner(200, refusal=400), RECOVERY_CODE),
    "POST /account/recovery-code/check": RouteCase(allow_owner(204, refusal=400), RECOVERY_CODE),
    "GET /account/devices": RouteCase(allow_signed_in(200)),
    "DELETE /account/devices/{session_id}": RouteCase(allow_owner(204, refusal=404)),
    "GET /account/notices": RouteCase(allow_signed_in(200)),
    "POST /account/notices/{session_id}/read": RouteCase(allow_owner(204, refusal=404)),
    "DELETE /account/notices/updates/{notice_id}": RouteCase(allow_signed_in(204)),
    "PUT /account/push-token": RouteCase(allow_signed_in(200), {"token": "abc"}),
    "POST /account/approvals/{approval_id}/approve": RouteCase(
        allow_owner(204, refusal=404), {"code": "{confirmation_code}"}
    ),
    "POST /account/approvals/{approval_id}/deny": RouteCase(allow_owner(204, refusal=404)),
    "POST /profile/join": RouteCase(allow_members(200), {"code": JOIN_CODE}),
    "POST /profile/leave": RouteCase(allow_members(200)),
    "POST /sync": RouteCase(allow_signed_in(200), {"cursor": 0, "changes": [DELETION]}),
    "GET /access-records": RouteCase(allow_signed_in(200)),
    "GET /export": RouteCase(allow_signed_in(200)),
    "POST /account/erase": RouteCase(allow_signed_in(200), {"module": "mood"}),
    "POST /account/delete": RouteCase(allow_members(200)),
    "GET /account/deletion-preview": RouteCase(allow_members(200)),
    "PUT /account/visit-reminders": RouteCase(
        allow_members(204), {"time_zone": "UTC", "is_enabled": True, "scheduled_visits": []}
    ),
    "GET /lab": RouteCase(allow_members(200)),
    "GET /lab/tests": RouteCase(allow_signed_in(200)),
    "GET /lab/slots": RouteCase(allow_signed_in(200)),
    "POST /bookings": RouteCase(allow_members(200), create_booking_request(**SLOT)),
    "GET /bookings": RouteCase(allow_members(200)),
    "GET /bookings/{booking_id}": RouteCase(allow_owning_member(200)),
    "GET /bookings/{booking_id}/refund-quote": RouteCase(allow_owning_member(200)),
    "GET /bookings/{booking_id}/receipt": RouteCase(allow_owning_member(200)),
    "GET /bookings/{booking_id}/report": RouteCase(
        allow_owning_member(200), path_keys=REPORTED_BOOKING
    ),
    "POST /bookings/{booking_id}/cancel": RouteCase(
        allow_owning_member(200), {"reason": "travel", "expected_refund_minor": 6400}
    ),
    "POST /bookings/{booking_id}/reschedule": RouteCase(allow_owning_member(200), SLOT),
    "POST /bookings/{booking_id}/checkout": RouteCase(
        allow_owning_member(200),
        {"return_url": "dayleaf://payment"},
        path_keys={"booking_id": "unpaid_booking_id"},
    ),
    "POST /payments/events": RouteCase(allow_everyone(400), {"outcome": "succeeded"}),
    "GET /lab-console/summary": create_console_case(),
    "GET /lab-console/bookings": create_console_case(),
    "GET /lab-console/bookings/{booking_id}": create_console_case(),
    "POST /lab-console/bookings/{booking_id}/advance": create_console_case(
        {"status": "sample_collected"}
    ),
    "POST /lab-console/bookings/{booking_id}/move": create_console_case(SLOT),
    "PUT /lab-console/bookings/{booking_id}/report": create_console_case(
        path_keys=REPORTED_BOOKING,
        content=render_sample_report(),
        headers={"X-Confirmed-Name": MARKER},
    ),
    "GET /lab-console/bookings/{booking_id}/report": create_console_case(
        path_keys=REPORTED_BOOKING
    ),
    "GET /lab-console/refunds": create_console_case(),
    "POST /lab-console/refunds/{payment_id}": create_console_case({"status": "refunded"}),
    "GET /professionals": RouteCase(allow_members(200)),
    "POST /consultations": RouteCase(allow_members(200), {"professional_id": "{professional_id}"}),
    "GET /consultations": RouteCase(allow_members(200)),
    "GET /consultations/{consultation_id}": create_thread_case(),
    "GET /consultations/{consultation_id}/messages": create_thread_case(),
    "POST /consultations/{consultation_id}/messages": create_thread_case(
        {"client_id": EXAMPLE_UUID, "body": "Hello"}
    ),
    "POST /consultations/{consultation_id}/read": create_thread_case({"sequence": 3}),
    "POST /consultations/{consultation_id}/summaries": RouteCase(
        allow_owning_member(200), {"client_id": EXAMPLE_UUID, "summary": SUMMARY}
    ),
    "DELETE /consultations/{consultation_id}/summaries/{message_id}": RouteCase(
        allow_owning_member(200)
    ),
    "POST /consultations/{consultation_id}/close": create_inbox_case(another_professional=404),
    "GET /inbox": create_inbox_case(),
    "GET /inbox/professional": create_inbox_case(),
    "PUT /inbox/availability": create_inbox_case({"available": False}),
    "POST /account/restore": RouteCase(allow_members(200)),
}
