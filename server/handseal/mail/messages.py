from enum import StrEnum

from handseal.localization.localizer import Localizer
from handseal.mail.layout import MailContent, render_mail
from handseal.schemas import Language
from handseal.services import Mail


class MailKind(StrEnum):
    """Each value is the catalog section that holds the e-mail's texts."""

    SIGN_IN_CODE = "mail_sign_in_code"
    EMAIL_CHANGE_CODE = "mail_email_change_code"
    DELETION_CODE = "mail_deletion_code"
    EMAIL_TAKEN = "mail_email_taken"
    EMAIL_CHANGED = "mail_email_changed"
    NO_ACCOUNT = "mail_no_account"


KINDS_WITH_CODE = {MailKind.SIGN_IN_CODE, MailKind.EMAIL_CHANGE_CODE, MailKind.DELETION_CODE}


def create_mail(kind: MailKind, recipient: str, language: Language, **values: str) -> Mail:
    """`values` fills the placeholders of the texts. A notice ignores `code`."""
    localizer = Localizer(language)

    def translate_part(name: str) -> str:
        return localizer.translate(f"{kind}.{name}", count=0, **values)

    content = MailContent(
        subject=translate_part("subject"),
        heading=translate_part("heading"),
        paragraphs=[translate_part("text")],
        code=values["code"] if kind in KINDS_WITH_CODE else None,
        notes=[translate_part("note")],
    )
    return render_mail(recipient, language, content)
