import re

from dayleaf.profile.entities import PROFILE, PROFILE_ID, ProfileData
from dev.sample_data.year import SampleRow, SampleYear


def create_profile_row(year: SampleYear, email: str, modules: list[str]) -> SampleRow:
    data = ProfileData(
        name=re.split(r"[@.+_-]", email)[0].capitalize() or "Member",
        birth_year=1992,
        units="metric",
        modules=modules,
        cycle_enabled="cycle" in modules,
        theme="system",
        disclaimer_accepted_at=year.get_local_time(year.days[0], hours=6),
    )
    return SampleRow(PROFILE, PROFILE_ID, data)
