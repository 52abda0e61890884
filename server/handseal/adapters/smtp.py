import ssl
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Literal

import aiosmtplib
from email_validator import validate_email

from handseal.adapters.failures import translate_failures
from handseal.mail.layout import LOGO_CONTENT_ID, LOGO_PATH
from handseal.services import Mail

SENDER_NAME = "Handseal"
TIMEOUT_SECONDS = 10

TlsMode = Literal["starttls", "implicit"]


def build_message(sender: Address, mail: Mail) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    # The Punycode form of a domain needs no SMTPUTF8 support.
    message["To"] = validate_email(mail.to, check_deliverability=False).ascii_email or mail.to
    message["Subject"] = mail.subject
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=sender.domain)
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(mail.text)
    message.add_alternative(mail.html, subtype="html")
    _, html_part = message.iter_parts()
    html_part.add_related(LOGO_PATH.read_bytes(), "image", "png", cid=f"<{LOGO_CONTENT_ID}>")
    return message


class SmtpMailSender:
    """Sends only over TLS, to a server whose certificate the system trusts."""

    def __init__(self, *, host: str, port: int, tls_mode: TlsMode, username: str, password: str, sender: str) -> None:
        self._host = host
        self._port = port
        self._tls_mode = tls_mode
        self._username = username
        self._password = password
        self._sender = Address(SENDER_NAME, addr_spec=sender)
        self._tls_context = ssl.create_default_context()

    def send_mail(self, mail: Mail) -> None:
        with translate_failures("SMTP", aiosmtplib.SMTPException, OSError):
            aiosmtplib.send_sync(
                build_message(self._sender, mail),
                hostname=self._host,
                port=self._port,
                username=self._username,
                password=self._password,
                local_hostname=self._sender.domain,
                use_tls=self._tls_mode == "implicit",
                start_tls=self._tls_mode == "starttls",
                tls_context=self._tls_context,
                timeout=TIMEOUT_SECONDS,
            )
