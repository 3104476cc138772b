"""The sample directory. Each professional is named by role."""

from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.accounts.models import Role
from dayleaf.accounts.service import enter_or_create_account
from dayleaf.encryption.cipher import Cipher
from dayleaf.professionals.models import Professional
from dayleaf.professionals.schemas import Listing
from dayleaf.professionals.service import find_account_professional
from dayleaf.staff.service import create_staff

SLEEP_COACH_EMAIL = "professional@example.com"
DIETITIAN_EMAIL = "dietitian@example.com"
PHYSIOTHERAPIST_EMAIL = "physiotherapist@example.com"

LISTING_BY_EMAIL = {
    SLEEP_COACH_EMAIL: Listing(
        name="Sleep coach",
        specialty="Sleep",
        bio="Helps with falling asleep, waking in the night and shift work, using small changes"
        " to your routine that you can keep.",
    ),
    DIETITIAN_EMAIL: Listing(
        name="Dietitian",
        specialty="Nutrition",
        bio="Everyday eating without strict rules: steady energy, eating around exercise, and"
        " what your cholesterol or iron results mean for your meals.",
    ),
    "counsellor@example.com": Listing(
        name="Counsellor",
        specialty="Mental wellbeing",
        bio="A calm place to talk through stress, low mood or a big change, and to work out what"
        " support would help next.",
    ),
    "stress-coach@example.com": Listing(
        name="Stress coach",
        specialty="Mental wellbeing",
        bio="Practical ways to handle a heavy workload, switch off in the evening and notice the"
        " early signs of burnout.",
    ),
    "running-coach@example.com": Listing(
        name="Running coach",
        specialty="Movement",
        bio="From a first 5K to a half marathon: pacing, rest days and building distance safely.",
    ),
    PHYSIOTHERAPIST_EMAIL: Listing(
        name="Physiotherapist",
        specialty="Movement",
        bio="Advice on aches from sport or desk work, simple exercises to try at home, and when"
        " to have something examined in person.",
    ),
}
UNAVAILABLE_EMAILS = {PHYSIOTHERAPIST_EMAIL}


async def create_professional(
    session: AsyncSession, master_cipher: Cipher, email: str, listing: Listing, *, available: bool
) -> Professional:
    await create_staff(
        session,
        master_cipher,
        email=email,
        role=Role.PROFESSIONAL,
        convert_member=True,
        **listing.model_dump(),
    )
    account = await enter_or_create_account(session, email)
    professional = await find_account_professional(session, account.id)
    assert professional is not None
    professional.available = available
    return professional


async def load_sample_professional(
    session: AsyncSession, master_cipher: Cipher, email: str
) -> Professional:
    """Return the sample professional with this address, creating the entry if it is missing."""
    account = await enter_or_create_account(session, email)
    return await find_account_professional(session, account.id) or await create_professional(
        session,
        master_cipher,
        email,
        LISTING_BY_EMAIL[email],
        available=email not in UNAVAILABLE_EMAILS,
    )
