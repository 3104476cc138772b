import asyncio

from fastapi import APIRouter

from dayleaf.auth.caller import CallerTransaction, CurrentCaller
from dayleaf.auth.models import DeviceSession
from dayleaf.dependencies import AppPushGateway
from dayleaf.logs import get_logger
from dayleaf.push.dispatcher import GATEWAY_TIMEOUT_SECONDS
from dayleaf.push.gateway import PushToken
from dayleaf.push.schemas import PushRegistration, PushTokenRequest

router = APIRouter(tags=["notices"])
logger = get_logger(__name__)


@router.put("/account/push-token")
async def register_push_token(
    body: PushTokenRequest,
    caller: CurrentCaller,
    session: CallerTransaction,
    gateway: AppPushGateway,
) -> PushRegistration:
    """Pass this device's APNs or FCM token to the gateway. Repeat it at every start."""
    if gateway is None:
        return PushRegistration(is_registered=False)
    device = await session.get_one(DeviceSession, (caller.user_id, caller.session_id))
    token = PushToken(caller.user_id, caller.device_id, device.platform, body.token)
    try:
        async with asyncio.timeout(GATEWAY_TIMEOUT_SECONDS):
            await gateway.register(token)
    except Exception:
        logger.exception("push_registration_failed")
        return PushRegistration(is_registered=False)
    return PushRegistration(is_registered=True)
