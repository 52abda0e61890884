from pathlib import Path

from handseal.localization.localizer import Localizer
from handseal.seals.manifest import SealStatement
from handseal.verification.link import build_verify_page_url

# The here-document runs the script in sh whatever the reader's shell is, and keeps `exit` from closing their terminal.
CHECK_COMMAND = f"sh -e <<'END'\n{(Path(__file__).parent / 'check.sh').read_text()}END"


def create_readme(language: str, statement: SealStatement, public_url: str) -> bytes:
    localizer = Localizer(language)
    return localizer.translate(
        "archive.readme",
        seal_id=statement.seal_id,
        time=localizer.format_utc_timestamp(statement.server_timestamp),
        verify_page_url=build_verify_page_url(public_url),
        keys_url=f"{public_url}/seal-keys",
        command=CHECK_COMMAND,
    ).encode()
