from collections.abc import Iterator
from dataclasses import dataclass

from sqlmodel import select
from zipstream import ZipStream  # type: ignore[import-untyped]

from handseal.context import Context
from handseal.files.access import FileRef, get_file
from handseal.photos.models import PhotoRow
from handseal.reports.archive.readme import create_readme
from handseal.reports.service import StoredReport, open_report
from handseal.seals.manifest import Manifest, SealStatement
from handseal.seals.models import SealRow, SigningKeyRow
from handseal.storage.objects import stream_object


@dataclass(frozen=True)
class EvidenceArchive:
    """`content` opens one stored object at a time as it is iterated, and raises at one that was altered."""

    file_name: str
    size_bytes: int
    content: Iterator[bytes]


def create_archive(context: Context, file_ref: FileRef, stored_report: StoredReport) -> EvidenceArchive:
    with context.begin_transaction() as session:
        file = get_file(session, file_ref, lock=True)
        seal = session.get_one(SealRow, file.id)
        signing_key = session.get_one(SigningKeyRow, seal.key_id)
        select_storage_keys = select(PhotoRow.id, PhotoRow.storage_key).where(PhotoRow.file_id == file.id)
        storage_keys_by_photo_id = dict(session.exec(select_storage_keys).all())
    manifest = Manifest.model_validate_json(seal.manifest)
    statement = SealStatement.model_validate_json(seal.statement)
    report, data_key = stored_report.report, stored_report.data_key

    archive = ZipStream(sized=True)
    archive.add(open_report(context, file_ref, stored_report), "report.pdf", size=report.size_bytes)
    archive.add(report.statement, "report.json")
    archive.add(report.signature, "report.sig")
    archive.add(seal.manifest, "manifest.json")
    archive.add(seal.statement, "seal.json")
    archive.add(seal.signature, "seal.sig")
    archive.add(signing_key.public_key_pem, "public-key.pem")
    archive.add(create_readme(manifest.file.language, statement, context.settings.public_url), "README.txt")
    for photo in sorted(manifest.photos, key=lambda photo: photo.archive_path):
        segments = stream_object(context, data_key, storage_keys_by_photo_id[photo.id])
        archive.add(segments, photo.archive_path, size=photo.size_bytes)
    return EvidenceArchive(f"handseal-{seal.id}.zip", len(archive), iter(archive))
