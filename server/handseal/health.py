from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from handseal.dependencies import AppContext
from handseal.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


# Liveness: it runs on the event loop and calls no service, so an outage elsewhere restarts no process.
@router.get("/health")
async def get_health() -> Health:
    return Health(status="ok")


@router.get("/health/ready", include_in_schema=False)
def get_readiness(context: AppContext) -> Health:
    """Checks what a verified upload needs. Without Redis or SMTP, a process can still serve most requests."""
    with context.begin_transaction() as session:
        session.exec(select(1))
    context.services.object_store.check_access()
    return Health(status="ok")
