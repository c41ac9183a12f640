from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from outlap_server.database import DatabaseDependency
from outlap_server.errors import declare_errors
from outlap_server.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health", responses=declare_errors())
def get_health(database: DatabaseDependency) -> Health:
    """Succeeds when this worker can query the database."""
    with database.begin() as db:
        db.execute(select(1))
    return Health(status="ok")
