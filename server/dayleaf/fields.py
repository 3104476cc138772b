"""Input types that several request bodies share."""

from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field, StringConstraints

from dayleaf.codes import normalize_code


def normalize_email(typed_email: str) -> str:
    """Return the lower-case ASCII form of an address, or raise ValueError."""
    try:
        address = validate_email(
            typed_email.strip(), allow_smtputf8=False, check_deliverability=False
        )
    except EmailNotValidError:
        raise ValueError("must be a valid e-mail address") from None
    return (address.ascii_email or address.normalized).lower()


Email = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=254),
    AfterValidator(normalize_email),
    Field(json_schema_extra={"format": "email"}),
]
TypedCode = Annotated[
    str, StringConstraints(min_length=1, max_length=64), AfterValidator(normalize_code)
]
Token = Annotated[str, StringConstraints(min_length=1, max_length=512)]
