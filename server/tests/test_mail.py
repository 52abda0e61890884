import pytest

from handseal.mail.layout import MailContent, render_mail
from handseal.mail.messages import KINDS_WITH_CODE, MailKind, create_mail
from handseal.schemas import Language

RECIPIENT = "tenant@example.com"


def build_mail(kind, language=Language.EN):
    return create_mail(kind, RECIPIENT, language, code="042917", minutes="10", new_email="new@example.com")


@pytest.mark.parametrize("language", Language)
@pytest.mark.parametrize("kind", sorted(KINDS_WITH_CODE))
def test_code_mail_shows_the_code_in_both_parts(kind, language):
    mail = build_mail(kind, language)

    assert "\n042917\n" in mail.text
    assert ">042917<" in mail.html


@pytest.mark.parametrize("language", Language)
@pytest.mark.parametrize("kind", [MailKind.EMAIL_TAKEN, MailKind.EMAIL_CHANGED, MailKind.NO_ACCOUNT])
def test_notice_omits_the_code(kind, language):
    mail = build_mail(kind, language)

    assert "042917" not in mail.subject + mail.text + mail.html


def test_content_is_escaped_only_in_the_html_part():
    content = MailContent(subject="Notice", heading="Notice", paragraphs=["<b>&@example.com"])

    mail = render_mail(RECIPIENT, Language.EN, content)

    assert "<b>&@example.com" in mail.text
    assert "&lt;b&gt;&amp;@example.com" in mail.html


def test_mail_loads_no_remote_resource():
    assert "//" not in build_mail(MailKind.SIGN_IN_CODE).html
