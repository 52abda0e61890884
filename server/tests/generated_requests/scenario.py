"""The values that no schema can generate: ids that exist, codes that were sent, signatures that verify."""

import base64
from functools import cached_property

from handseal.base64url import encode_base64url
from tests.support.api import (
    DEVICE_TIME,
    compute_sha256,
    generate_email,
    generate_id,
    get_json,
    read_code,
    request_code,
    sign_in,
)
from tests.support.authenticator import Authenticator
from tests.support.evidence import download_rendered

SEALED_FILE_OPERATION_IDS = {"getReport", "getArchive"}
# After one of these succeeds, the scenario is unusable.
FINAL_OPERATION_IDS = {
    "deleteSession",
    "deleteAccount",
    "deleteAccountWithCode",
    "deleteFile",
    "deletePhoto",
    "sealFile",
}
# The server checks these fields more strictly than their schemas say.
FORMATTED_VALUES = {
    "createdAt": DEVICE_TIME,
    "recordedAt": DEVICE_TIME,
    "signatureSvgPath": "M 10 20 L 600 240",
    "cursor": f"2027-01-10T09:12:44.000Z_{generate_id()}",
    "X-Location": "48.85,2.35,5",
    "Content-Range": None,
}


class Scenario:
    """A new account. Each of its resources is created when a request first needs it."""

    def __init__(self, client):
        self.client = client
        self.account = sign_in(client)

    @cached_property
    def ready_file(self):
        self.account.buy_product("home")
        return self.account.create_ready_file()

    @cached_property
    def sealed_file(self):
        return self.account.create_sealed_file()

    def create_valid_values(self, operation, *, is_other_file):
        """Return values by field name. With `is_other_file`, a sealed and an unsealed file swap roles."""
        if "{fileId}" not in operation.path:
            return FORMATTED_VALUES | self._create_account_values(operation.id)
        is_sealed = (operation.id in SEALED_FILE_OPERATION_IDS) != is_other_file
        file = self.sealed_file if is_sealed else self.ready_file
        return FORMATTED_VALUES | self._create_file_values(operation.id, file)

    def _create_file_values(self, operation_id, file):
        values = {"fileId": file.id, "photoId": file.photo_ids[0]}
        match operation_id:
            case "uploadPhoto":
                photo = file.build_photo()
                values |= {"photoId": photo.id, "content": photo.content, **photo.upload_headers}
            case "updateFile":
                values |= {"id": file.item_ids[0]}
            case "deleteAcknowledgement":
                values |= {"acknowledgementId": generate_id()}
                file.save_acknowledgement(values["acknowledgementId"])
            case "sealFile":
                values |= {"photoIds": file.photo_ids, "expectedRevision": file.get_detail()["revision"]}
            case "getReport" | "getArchive":
                self.client.post("/dev/jobs/maintenance").raise_for_status()
        return values

    def _create_account_values(self, operation_id):
        client, account, new_email = self.client, self.account, generate_email()
        match operation_id:
            case "verifyCode":
                return {"email": new_email, "code": request_code(client, new_email)}
            case "changeEmail":
                account.send("POST", "/account/email/code", json={"email": new_email}).raise_for_status()
                return {"email": new_email, "code": read_code(client, new_email)}
            case "deleteAccountWithCode":
                client.post("/account/deletion/code", json={"email": account.email}).raise_for_status()
                return {"email": account.email, "code": read_code(client, account.email)}
            case "addPasskey":
                return Authenticator().create_attestation(get_json(account.send("POST", "/account/passkeys/options")))
            case "signInWithPasskey":
                authenticator = Authenticator()
                get_json(authenticator.register(account))
                return authenticator.create_assertion(get_json(client.post("/auth/passkey/options")))
            case "listPasskeys" | "deletePasskey":
                return {"passkeyId": get_json(Authenticator().register(account))["id"]}
            case "createFile":
                return {"id": generate_id(), "type": "home", "context": "move_out"}
            case "createPurchase":
                return account.order_product("pack3")
            case "verifySeal":
                seal = self.sealed_file.get_detail()["seal"]
                parts = {"statement": seal["statement"].encode(), "signature": base64.b64decode(seal["signature"])}
                return {name: encode_base64url(part) for name, part in parts.items()}
            case "getReportRecord":
                return {"sha256": compute_sha256(download_rendered(self.sealed_file, "/pdf").content)}
            case "listFiles" | "listCredits" | "deleteAccount":
                return {"fileId": self.sealed_file.id}
        return {"email": new_email}
