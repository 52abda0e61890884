import pytest

from handseal.adapters.smtp import SmtpMailSender
from handseal.errors import ServiceUnavailableError
from handseal.mail.layout import LOGO_CONTENT_ID
from handseal.mail.messages import MailKind, create_mail
from handseal.schemas import Language
from tests.support.servers import HOST


@pytest.fixture
def send_code(base_environment, monkeypatch):
    def send_code(mailpit, *, tls_mode="starttls", is_trusted=True, recipient="tenant@example.com"):
        if is_trusted:
            monkeypatch.setenv("SSL_CERT_FILE", str(mailpit.authority_path))
        mail_sender = SmtpMailSender(
            host=HOST,
            port=mailpit.smtp_port,
            tls_mode=tls_mode,
            username=base_environment["SMTP_USERNAME"],
            password=base_environment["SMTP_PASSWORD"],
            sender="no-reply@example.com",
        )
        mail_sender.send_mail(create_mail(MailKind.SIGN_IN_CODE, recipient, Language.FR, code="042917", minutes="10"))

    return send_code


def test_mail_arrives_as_text_and_as_html_with_its_logo(mailpit, send_code):
    send_code(mailpit)

    message = mailpit.get_newest_message()
    assert "demandé" in message["Text"]
    assert ">042917<" in message["HTML"]
    assert [part["ContentID"] for part in message["Inline"]] == [LOGO_CONTENT_ID]


def test_international_domain_is_sent_as_punycode(mailpit, send_code):
    send_code(mailpit, recipient="tenant@müller.example.com")

    assert mailpit.get_newest_message()["To"][0]["Address"] == "tenant@xn--mller-kva.example.com"


def test_mail_arrives_over_implicit_tls(start_mailpit, send_code):
    mailpit = start_mailpit("--smtp-require-tls")

    send_code(mailpit, tls_mode="implicit")

    assert "042917" in mailpit.get_newest_message()["Subject"]


def test_untrusted_certificate_is_refused(mailpit, send_code):
    with pytest.raises(ServiceUnavailableError) as failure:
        send_code(mailpit, is_trusted=False)

    assert "CERTIFICATE_VERIFY_FAILED" in str(failure.value.__cause__)


def test_server_without_tls_is_refused(start_mailpit, send_code):
    with pytest.raises(ServiceUnavailableError):
        send_code(start_mailpit("--smtp-auth-allow-insecure"))
