from fastapi import APIRouter

from dayleaf.auth.caller import CallerTransaction, CurrentMember
from dayleaf.reminders.schemas import VisitReminderReport
from dayleaf.reminders.service import apply_report

router = APIRouter(tags=["lab tests"])


@router.put("/account/visit-reminders", status_code=204)
async def report_visit_reminders(
    body: VisitReminderReport, member: CurrentMember, session: CallerTransaction
) -> None:
    """Replace this phone's report. The server sends only the reminders that no phone has."""
    await apply_report(session, member, body)
