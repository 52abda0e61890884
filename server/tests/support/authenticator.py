"""A software authenticator that follows the WebAuthn specification, with one ES256 credential."""

import hashlib
import json
import secrets
import struct
from uuid import UUID

import cbor2
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec

from handseal.base64url import encode_base64url
from tests.support.api import get_json

IOS_ORIGIN = "https://handseal.example.com"
APPLE_PASSWORDS_AAGUID = UUID("fbfc3007-154e-4ecc-8c0b-6e020557d7bd")
USER_PRESENT, USER_VERIFIED, BACKUP_ELIGIBLE, BACKED_UP, HAS_CREDENTIAL_DATA = 0x01, 0x04, 0x08, 0x10, 0x40


class Authenticator:
    """Tests change the attributes to make it answer differently."""

    def __init__(self):
        self.private_key = ec.generate_private_key(ec.SECP256R1())
        self.credential_id = secrets.token_bytes(20)
        self.origin = IOS_ORIGIN
        self.is_user_verified = True
        self.sign_count = 0
        self.user_handle = None

    def create_attestation(self, options):
        self.user_handle = options["user"]["id"]
        point = self.private_key.public_key().public_numbers()
        cose_key = cbor2.dumps({1: 2, 3: -7, -1: 1, -2: point.x.to_bytes(32), -3: point.y.to_bytes(32)})
        credential_data = APPLE_PASSWORDS_AAGUID.bytes + len(self.credential_id).to_bytes(2) + self.credential_id
        data = self._build_authenticator_data(options["rp"]["id"], HAS_CREDENTIAL_DATA) + credential_data + cose_key
        return {
            "credentialId": encode_base64url(self.credential_id),
            "clientDataJson": encode_base64url(self._build_client_data("webauthn.create", options)),
            "attestationObject": encode_base64url(cbor2.dumps({"fmt": "none", "attStmt": {}, "authData": data})),
        }

    def create_assertion(self, options):
        client_data = self._build_client_data("webauthn.get", options)
        data = self._build_authenticator_data(options["rpId"])
        signature = self.private_key.sign(data + hashlib.sha256(client_data).digest(), ec.ECDSA(hashes.SHA256()))
        return {
            "credentialId": encode_base64url(self.credential_id),
            "clientDataJson": encode_base64url(client_data),
            "authenticatorData": encode_base64url(data),
            "signature": encode_base64url(signature),
            "userHandle": self.user_handle,
        }

    def register(self, account):
        options = get_json(account.send("POST", "/account/passkeys/options"))
        return account.send("POST", "/account/passkeys", json=self.create_attestation(options))

    def sign_in(self, client):
        return client.post("/auth/passkey", json=self.create_assertion(get_json(client.post("/auth/passkey/options"))))

    def _build_client_data(self, ceremony, options):
        return json.dumps({"type": ceremony, "challenge": options["challenge"], "origin": self.origin}).encode()

    def _build_authenticator_data(self, relying_party_id, extra_flags=0):
        flags = USER_PRESENT | BACKUP_ELIGIBLE | BACKED_UP | extra_flags | USER_VERIFIED * self.is_user_verified
        return hashlib.sha256(relying_party_id.encode()).digest() + struct.pack(">BI", flags, self.sign_count)
