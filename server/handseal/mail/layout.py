"""The layout that every e-mail shares, as HTML and as plain text."""

from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path

from jinja2 import Environment, FileSystemLoader, StrictUndefined

from handseal.localization.localizer import Localizer
from handseal.schemas import Language
from handseal.services import Mail

# The logo is attached, because a remote image would tell the server when the e-mail is opened.
LOGO_PATH = Path(__file__).parent / "logo.png"
LOGO_CONTENT_ID = "logo@handseal"
TEMPLATES = Environment(
    loader=FileSystemLoader(Path(__file__).parent),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


@dataclass(frozen=True)
class MailContent:
    """Plain text in the recipient's language, in the order in which it is shown. A notice has no `code`."""

    subject: str
    heading: str
    paragraphs: Sequence[str]
    code: str | None = None
    notes: Sequence[str] = ()


def render_mail(recipient: str, language: Language, content: MailContent) -> Mail:
    footer = Localizer(language).translate("mail.footer")
    text_blocks = [content.heading, *content.paragraphs, content.code, *content.notes, f"-- \n{footer}\n"]
    html = TEMPLATES.get_template("layout.html").render(
        language=language, content=content, footer=footer, logo_content_id=LOGO_CONTENT_ID
    )
    return Mail(to=recipient, subject=content.subject, text="\n\n".join(filter(None, text_blocks)), html=html)
