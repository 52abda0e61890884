from typing import Literal

from handseal.auth.codes import CODE_LIFETIME_MINUTES
from handseal.mail.layout import MailContent, render_mail
from handseal.reports.localization import Localizer
from handseal.schemas import Language
from handseal.services import Mail

MailKind = Literal["email_change_code", "email_taken", "email_changed", "deletion_code", "no_account"]


def create_account_mail(
    kind: MailKind, recipient: str, language: Language, *, code: str | None = None, new_email: str | None = None
) -> Mail:
    """The texts are the catalog's section `mail_<kind>`."""
    localizer = Localizer(language)

    def translate_part(name: str) -> str:
        return localizer.translate(f"mail_{kind}.{name}", code=code, minutes=CODE_LIFETIME_MINUTES, new_email=new_email)

    content = MailContent(
        subject=translate_part("subject"),
        heading=translate_part("heading"),
        paragraphs=[translate_part("text")],
        code=code,
        notes=[translate_part("note")],
    )
    return render_mail(recipient, language, content)
