from email_validator import EmailNotValidError, validate_email

from handseal.errors import ApiError, ErrorReason

MAX_EMAIL_LENGTH = 254


def normalize_email(email: str) -> str:
    # The length is checked first because validation is slow on very long input.
    if len(email) > MAX_EMAIL_LENGTH:
        raise ApiError(ErrorReason.INVALID_EMAIL, f"email exceeds {MAX_EMAIL_LENGTH} characters")
    # The email package decodes an RFC 2047 encoded word in the To header, and would send the code to another address.
    if email.startswith("=?"):
        raise ApiError(ErrorReason.INVALID_EMAIL, "email starts with an encoded word")
    try:
        return validate_email(email.lower(), check_deliverability=False).normalized
    except EmailNotValidError as error:
        raise ApiError(ErrorReason.INVALID_EMAIL, "email is not a valid address") from error
