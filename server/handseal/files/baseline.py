from sqlmodel import Session

from handseal.files.access import FileRef, find_file
from handseal.files.schemas import Baseline
from handseal.seals.manifest import Manifest
from handseal.seals.models import SealRow


def find_baseline(session: Session, baseline_ref: FileRef) -> Baseline | None:
    """Return the values of the account's earlier file as they were sealed, or None if there is no such seal."""
    seal = session.get(SealRow, baseline_ref.file_id) if find_file(session, baseline_ref) else None
    if seal is None:
        return None
    manifest = Manifest.model_validate_json(seal.manifest)
    photos_by_item_id = manifest.group_photos_by_item()
    return Baseline(
        file_id=seal.file_id,
        title=manifest.file.title,
        context=manifest.file.context,
        seal_id=seal.id,
        manifest_hash=seal.manifest_hash,
        server_timestamp=seal.server_timestamp,
        items=[dict(item, photos=photos_by_item_id[item.id]) for item in manifest.items],
    )
