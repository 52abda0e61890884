import hashlib
import secrets

from sqlmodel import Session

from handseal.accounts.access import lock_user
from handseal.clock import get_utc_now
from handseal.context import Context
from handseal.errors import ApiError, ErrorReason
from handseal.events.schemas import CreditsChanged, FileChanged
from handseal.files.access import FileRef, lock_file
from handseal.files.content import load_file_detail
from handseal.files.enums import FileStatus, ItemState
from handseal.files.schemas import FileDetail
from handseal.jobs.schemas import ReportJob
from handseal.purchases.service import consume_credit
from handseal.reports.models import PendingReportRow
from handseal.seals.documents import encode_manifest, encode_seal_statement
from handseal.seals.keys import get_usable_key_id
from handseal.seals.models import SealRow
from handseal.seals.schemas import Seal, SealRequest

CROCKFORD_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
SEAL_ID_GROUP_COUNT = 3
SEAL_ID_GROUP_LENGTH = 4


def seal_file(context: Context, file_ref: FileRef, request: SealRequest) -> Seal:
    with context.begin_transaction() as session:
        user = lock_user(session, file_ref.user_id)
        file = lock_file(session, file_ref)
        file_detail = load_file_detail(session, file)
        check_sealable(file_detail, request)
        if file_detail.seal is not None:
            return file_detail.seal
        consume_credit(session, file)
        seal = create_seal(context, session, file_detail, user.email)
        session.add_all([seal, PendingReportRow(file_id=file.id)])
        # The triggers refuse the seal's row once the file is marked, so it is written first.
        session.flush()
        file.status = FileStatus.SEALED
        file.sealed_at = seal.server_timestamp
        file.revision += 1
    context.enqueue_job(ReportJob(user_id=user.id, file_id=file.id))
    context.publish_event(user.id, FileChanged(file_id=file.id))
    context.publish_event(user.id, CreditsChanged())
    return seal.to_schema()


def check_sealable(file: FileDetail, request: SealRequest) -> None:
    if not file.photos:
        raise ApiError(ErrorReason.NO_PHOTOS, "The file has no verified photo")
    if todo_count := sum(item.state is ItemState.TODO for item in file.items):
        raise ApiError(ErrorReason.ITEMS_INCOMPLETE, f"{todo_count} items are neither done nor skipped")
    if set(request.photo_ids) != {photo.id for photo in file.photos}:
        raise ApiError(ErrorReason.PHOTOS_CHANGED, f"photoIds differs from the file's {len(file.photos)} photos")
    if request.expected_revision is None:
        if file.acknowledgements:
            raise ApiError(ErrorReason.REVISION_CHANGED, "A file with acknowledgements needs expectedRevision")
        return
    # Sealing adds one to the revision, and a repeated request still names the revision that was sealed.
    matching_revisions = (file.revision, file.revision - 1) if file.seal else (file.revision,)
    if request.expected_revision not in matching_revisions:
        raise ApiError(ErrorReason.REVISION_CHANGED, f"expectedRevision differs from revision={file.revision}")


def create_seal(context: Context, session: Session, file: FileDetail, account_email: str) -> SealRow:
    manifest = encode_manifest(file, account_email)
    manifest_hash = hashlib.sha256(manifest).hexdigest()
    seal_id, key_id, server_timestamp = generate_seal_id(), get_usable_key_id(context, session), get_utc_now()
    statement = encode_seal_statement(
        seal_id=seal_id,
        manifest_hash=manifest_hash,
        photo_count=len(file.photos),
        server_timestamp=server_timestamp,
        key_id=key_id,
    )
    return SealRow(
        file_id=file.id,
        id=seal_id,
        manifest=manifest,
        manifest_hash=manifest_hash,
        statement=statement,
        signature=context.signer.sign_message(key_id, statement),
        key_id=key_id,
        server_timestamp=server_timestamp,
    )


def generate_seal_id() -> str:
    return "-".join(
        "".join(secrets.choice(CROCKFORD_ALPHABET) for _ in range(SEAL_ID_GROUP_LENGTH))
        for _ in range(SEAL_ID_GROUP_COUNT)
    )
