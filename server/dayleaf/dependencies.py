"""Typed access to what create_app was given."""

from collections.abc import AsyncIterator
from typing import Annotated, cast

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.database import Database
from dayleaf.encryption.cipher import Cipher
from dayleaf.mail.mailer import Mailer
from dayleaf.payments.gateway import PaymentGateway
from dayleaf.push.gateway import PushGateway
from dayleaf.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    return cast(Settings, connection.app.state.settings)


async def get_database(connection: HTTPConnection) -> Database:
    return cast(Database, connection.app.state.database)


async def get_mailer(connection: HTTPConnection) -> Mailer:
    return cast(Mailer, connection.app.state.mailer)


async def get_master_cipher(connection: HTTPConnection) -> Cipher:
    return cast(Cipher, connection.app.state.master_cipher)


async def get_payment_gateway(connection: HTTPConnection) -> PaymentGateway | None:
    return cast(PaymentGateway | None, connection.app.state.payment_gateway)


async def get_push_gateway(connection: HTTPConnection) -> PushGateway | None:
    return cast(PushGateway | None, connection.app.state.push_dispatcher.gateway)


AppSettings = Annotated[Settings, Depends(get_settings)]
AppDatabase = Annotated[Database, Depends(get_database)]
AppMailer = Annotated[Mailer, Depends(get_mailer)]
AppPaymentGateway = Annotated[PaymentGateway | None, Depends(get_payment_gateway)]
AppPushGateway = Annotated[PushGateway | None, Depends(get_push_gateway)]
MasterCipher = Annotated[Cipher, Depends(get_master_cipher)]


async def begin_anonymous_transaction(database: AppDatabase) -> AsyncIterator[AsyncSession]:
    async with database.begin_request() as session:
        yield session


# scope="function" commits before the response is sent.
AnonymousTransaction = Annotated[
    AsyncSession, Depends(begin_anonymous_transaction, scope="function")
]
