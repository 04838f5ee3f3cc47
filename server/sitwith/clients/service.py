"""The client catalogue."""

from collections.abc import Iterable, Sequence
from http import HTTPStatus

from sqlmodel import Session, col, func, select, update

from sitwith.clients.case_schema import Case
from sitwith.clients.models import Client
from sitwith.core.errors import AppError


class ClientNotFoundError(AppError):
    code = "client_not_found"
    status_code = HTTPStatus.NOT_FOUND

    def __init__(self, client_id: str) -> None:
        super().__init__(f"client_id={client_id} is not in the catalogue")


def synchronize_catalogue(db_session: Session, cases: Iterable[Case]) -> None:
    """Copy each case's profile to its row, and deactivate the rows that have no case."""
    # API processes that start together take turns.
    db_session.exec(select(func.pg_advisory_xact_lock(func.hashtext("client_catalogue"))))
    db_session.exec(update(Client).values(active=False))
    for case in cases:
        profile_fields = case.profile.model_dump(include=set(Client.model_fields))
        db_session.merge(Client.model_validate({**profile_fields, "id": case.id, "active": True}))
    db_session.commit()


def list_active_clients(db_session: Session) -> Sequence[Client]:
    statement = select(Client).where(Client.active).order_by(col(Client.sort_order))
    return db_session.exec(statement).all()


def get_client(db_session: Session, client_id: str) -> Client:
    client = db_session.get(Client, client_id)
    if client is None:
        raise ClientNotFoundError(client_id)
    return client


def get_active_client(db_session: Session, client_id: str) -> Client:
    client = get_client(db_session, client_id)
    if not client.active:
        raise ClientNotFoundError(client_id)
    return client
