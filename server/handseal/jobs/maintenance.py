from datetime import datetime, timedelta

from handseal.auth.codes import delete_expired_codes
from handseal.context import Context
from handseal.passkeys.challenges import delete_expired_challenges
from handseal.photos.partial_uploads import expire_partial_uploads
from handseal.photos.renditions import enqueue_overdue_renditions
from handseal.purchases.consumption import enqueue_pending_consumptions
from handseal.reports.service import enqueue_overdue_reports
from handseal.storage.objects import delete_scheduled_objects, expire_reservations

MAINTENANCE_INTERVAL = timedelta(minutes=1)


def run_maintenance(context: Context, now: datetime) -> None:
    """Finish the work that a crash, a failure or a lost message left in the database and that is due at `now`."""
    enqueue_pending_consumptions(context)
    enqueue_overdue_reports(context, now)
    enqueue_overdue_renditions(context, now)
    expire_partial_uploads(context, now)
    expire_reservations(context, now)
    delete_scheduled_objects(context)
    delete_expired_codes(context)
    delete_expired_challenges(context, now)
