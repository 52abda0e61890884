from handseal.services import Mail


class MemoryMailbox:
    def __init__(self) -> None:
        self._mails: list[Mail] = []

    def send_mail(self, mail: Mail) -> None:
        self._mails.append(mail)
        print(f"Mail to {mail.to}: {mail.subject}", flush=True)

    def list_mails(self, recipient: str | None) -> list[Mail]:
        """Return the mails newest first."""
        return [mail for mail in reversed(self._mails) if recipient is None or mail.to == recipient.strip().lower()]
