"""The API's error codes and the handlers that render every error as {"code", "message"}."""

from collections.abc import Mapping
from enum import StrEnum
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import BaseModel
from starlette.exceptions import HTTPException

MAX_REPORTED_FIELD_COUNT = 5
MAX_FIELD_MESSAGE_LENGTH = 200


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalid_request"
    REQUEST_TOO_LARGE = "request_too_large"
    NOT_FOUND = "not_found"
    FORBIDDEN = "forbidden"
    RATE_LIMITED = "rate_limited"
    INTERNAL_ERROR = "internal_error"
    DATABASE_UNAVAILABLE = "database_unavailable"
    MAIL_UNAVAILABLE = "mail_unavailable"
    UNAUTHENTICATED = "unauthenticated"
    SESSION_EXPIRED = "session_expired"
    SESSION_REVOKED = "session_revoked"
    LINK_INVALID = "link_invalid"
    APPROVAL_REQUIRED = "approval_required"
    APPROVAL_NOT_REQUIRED = "approval_not_required"
    APPROVAL_INVALID = "approval_invalid"
    RECOVERY_CODE_INVALID = "recovery_code_invalid"
    EMAIL_TAKEN = "email_taken"
    EMAIL_UNCHANGED = "email_unchanged"
    CODE_INVALID = "code_invalid"
    EMPLOYER_CODE_INVALID = "employer_code_invalid"
    BOOKING_UNAVAILABLE = "booking_unavailable"
    TEST_UNAVAILABLE = "test_unavailable"
    TEST_REPEATED = "test_repeated"
    PRICE_CHANGED = "price_changed"
    SLOT_UNAVAILABLE = "slot_unavailable"
    TOO_MANY_UNPAID_BOOKINGS = "too_many_unpaid_bookings"
    IDEMPOTENCY_KEY_REUSED = "idempotency_key_reused"
    ACCOUNT_DELETION_PENDING = "account_deletion_pending"
    HOLD_EXPIRED = "hold_expired"
    PAYMENT_PROCESSING = "payment_processing"
    PAYMENT_UNAVAILABLE = "payment_unavailable"
    PAYMENT_EVENT_INVALID = "payment_event_invalid"
    BOOKING_PAID = "booking_paid"
    BOOKING_UNPAID = "booking_unpaid"
    BOOKING_CANCELLED = "booking_cancelled"
    BOOKING_COMPLETE = "booking_complete"
    SAMPLE_COLLECTED = "sample_collected"
    SAMPLE_NOT_COLLECTED = "sample_not_collected"
    SLOT_STARTED = "slot_started"
    RESCHEDULE_TOO_LATE = "reschedule_too_late"
    RESCHEDULE_LIMIT_REACHED = "reschedule_limit_reached"
    REFUND_CHANGED = "refund_changed"
    STATUS_CHANGED = "status_changed"
    REPORT_NOT_READY = "report_not_ready"
    REPORT_INVALID = "report_invalid"
    NAME_MISMATCH = "name_mismatch"
    PROFESSIONAL_UNAVAILABLE = "professional_unavailable"
    CONSULTATION_CLOSED = "consultation_closed"


STATUS_BY_CODE = {
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.REQUEST_TOO_LARGE: 413,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.FORBIDDEN: 403,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.DATABASE_UNAVAILABLE: 503,
    ErrorCode.MAIL_UNAVAILABLE: 503,
    ErrorCode.UNAUTHENTICATED: 401,
    ErrorCode.SESSION_EXPIRED: 401,
    ErrorCode.SESSION_REVOKED: 401,
    ErrorCode.LINK_INVALID: 400,
    ErrorCode.APPROVAL_REQUIRED: 403,
    ErrorCode.APPROVAL_NOT_REQUIRED: 409,
    ErrorCode.APPROVAL_INVALID: 400,
    ErrorCode.RECOVERY_CODE_INVALID: 400,
    ErrorCode.EMAIL_TAKEN: 409,
    ErrorCode.EMAIL_UNCHANGED: 422,
    ErrorCode.CODE_INVALID: 400,
    ErrorCode.EMPLOYER_CODE_INVALID: 422,
    ErrorCode.BOOKING_UNAVAILABLE: 409,
    ErrorCode.TEST_UNAVAILABLE: 409,
    ErrorCode.TEST_REPEATED: 422,
    ErrorCode.PRICE_CHANGED: 409,
    ErrorCode.SLOT_UNAVAILABLE: 409,
    ErrorCode.TOO_MANY_UNPAID_BOOKINGS: 409,
    ErrorCode.IDEMPOTENCY_KEY_REUSED: 409,
    ErrorCode.ACCOUNT_DELETION_PENDING: 409,
    ErrorCode.HOLD_EXPIRED: 409,
    ErrorCode.PAYMENT_PROCESSING: 409,
    ErrorCode.PAYMENT_UNAVAILABLE: 503,
    ErrorCode.PAYMENT_EVENT_INVALID: 400,
    ErrorCode.BOOKING_PAID: 409,
    ErrorCode.BOOKING_UNPAID: 409,
    ErrorCode.BOOKING_CANCELLED: 409,
    ErrorCode.BOOKING_COMPLETE: 409,
    ErrorCode.SAMPLE_COLLECTED: 409,
    ErrorCode.SAMPLE_NOT_COLLECTED: 409,
    ErrorCode.SLOT_STARTED: 409,
    ErrorCode.RESCHEDULE_TOO_LATE: 409,
    ErrorCode.RESCHEDULE_LIMIT_REACHED: 409,
    ErrorCode.REFUND_CHANGED: 409,
    ErrorCode.STATUS_CHANGED: 409,
    ErrorCode.REPORT_NOT_READY: 409,
    ErrorCode.REPORT_INVALID: 422,
    ErrorCode.NAME_MISMATCH: 422,
    ErrorCode.PROFESSIONAL_UNAVAILABLE: 409,
    ErrorCode.CONSULTATION_CLOSED: 409,
}


class ErrorResponse(BaseModel):
    code: ErrorCode
    message: str


class ApiError(Exception):
    """A refusal that the client receives. The request's transaction is rolled back."""

    def __init__(
        self, code: ErrorCode, message: str, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.headers = headers


class CountedAttemptError(ApiError):
    """A wrong guess at a secret. The transaction commits, so that attempt counters persist."""


def render_error(error: ApiError, status_code: int | None = None) -> JSONResponse:
    status_code = status_code or STATUS_BY_CODE[error.code]
    headers = dict(error.headers or {})
    if status_code == HTTPStatus.UNAUTHORIZED:
        headers["WWW-Authenticate"] = "Bearer"
    return JSONResponse({"code": error.code, "message": error.message}, status_code, headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return render_error(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        field_messages = [
            f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}"[:MAX_FIELD_MESSAGE_LENGTH]
            for detail in error.errors()[:MAX_REPORTED_FIELD_COUNT]
        ]
        # A field name or message can quote a lone surrogate, which UTF-8 cannot encode.
        message = "; ".join(field_messages).encode(errors="replace").decode()
        return render_error(ApiError(ErrorCode.INVALID_REQUEST, message))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        is_not_found = error.status_code == HTTPStatus.NOT_FOUND
        code = ErrorCode.NOT_FOUND if is_not_found else ErrorCode.INVALID_REQUEST
        return render_error(ApiError(code, error.detail, error.headers), error.status_code)
