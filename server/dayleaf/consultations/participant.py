"""A member or a professional, and the threads that they may open."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.accounts.models import Role
from dayleaf.auth.caller import Caller, CallerTransaction, CurrentCaller, require_role
from dayleaf.consultations.models import Consultation, Party
from dayleaf.dependencies import MasterCipher
from dayleaf.encryption.cipher import Cipher
from dayleaf.encryption.service import load_member_cipher
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.professionals.models import Professional

PARTY_BY_ROLE = {Role.MEMBER: Party.MEMBER, Role.PROFESSIONAL: Party.PROFESSIONAL}


@dataclass(frozen=True)
class Participant:
    session: AsyncSession
    master_cipher: Cipher
    caller: Caller
    party: Party

    def match_consultations(self) -> ColumnElement[bool]:
        if self.party is Party.MEMBER:
            return Consultation.user_id == self.caller.user_id
        own_entry = select(Professional.id).where(Professional.account_id == self.caller.user_id)
        return Consultation.professional_id == own_entry.scalar_subquery()

    async def load_consultation(self, consultation_id: UUID, *, lock: bool = False) -> Consultation:
        query = select(Consultation).where(
            Consultation.id == consultation_id, self.match_consultations()
        )
        if lock:
            query = query.with_for_update(of=Consultation, key_share=True)
        consultation = await self.session.scalar(query)
        if consultation is None:
            message = f"The caller has no consultation {consultation_id}."
            raise ApiError(ErrorCode.NOT_FOUND, message)
        return consultation

    async def load_cipher(self, consultation: Consultation) -> Cipher:
        return await load_member_cipher(self.session, self.master_cipher, consultation.user_id)


async def get_participant(
    caller: CurrentCaller, session: CallerTransaction, master_cipher: MasterCipher
) -> Participant:
    require_role(caller, *PARTY_BY_ROLE)
    return Participant(session, master_cipher, caller, PARTY_BY_ROLE[caller.role])


AnyParticipant = Annotated[Participant, Depends(get_participant)]


async def get_member_participant(participant: AnyParticipant) -> Participant:
    require_role(participant.caller, Role.MEMBER)
    return participant


async def get_professional_participant(participant: AnyParticipant) -> Participant:
    require_role(participant.caller, Role.PROFESSIONAL)
    return participant


MemberParticipant = Annotated[Participant, Depends(get_member_participant)]
ProfessionalParticipant = Annotated[Participant, Depends(get_professional_participant)]
