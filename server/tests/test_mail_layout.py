import pytest

from handseal.auth.mail import create_code_mail
from handseal.mail.layout import MailContent, render_mail
from handseal.schemas import Language

RECIPIENT = "tenant@example.com"


@pytest.mark.parametrize("language", Language)
def test_code_mail_shows_the_code_in_both_parts(language):
    mail = create_code_mail(RECIPIENT, "042917", 10, language)

    assert "\n042917\n" in mail.text
    assert ">042917<" in mail.html


def test_content_is_escaped_only_in_the_html_part():
    content = MailContent(subject="Notice", heading="Notice", paragraphs=["<b>&@example.com"])

    mail = render_mail(RECIPIENT, Language.EN, content)

    assert "<b>&@example.com" in mail.text
    assert "&lt;b&gt;&amp;@example.com" in mail.html


def test_mail_loads_no_remote_resource():
    assert "//" not in create_code_mail(RECIPIENT, "042917", 10, Language.EN).html
