from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from handseal.dependencies import AppContext
from handseal.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
def get_health(context: AppContext) -> Health:
    with context.begin_transaction() as session:
        session.exec(select(1))
    return Health(status="ok")
