from fastapi import APIRouter, Response

from sitwith.accounts.dependencies import CurrentUser
from sitwith.avatars.portraits import render_portrait, render_scene
from sitwith.billing.entitlements import get_entitlement
from sitwith.billing.plans import is_client_locked
from sitwith.clients import service
from sitwith.clients.models import Client
from sitwith.clients.schemas import ClientId, ClientResponse
from sitwith.core.dependencies import ClockDependency, DbSession
from sitwith.core.enums import Plan
from sitwith.core.schemas import Page

IMAGE_HEADERS = {"Cache-Control": "public, max-age=604800"}

router = APIRouter(prefix="/clients", tags=["clients"])


class WebpResponse(Response):
    media_type = "image/webp"


def build_client_response(client: Client, plan: Plan) -> ClientResponse:
    response = ClientResponse.model_validate(client)
    response.locked = is_client_locked(plan, client.difficulty)
    return response


@router.get("")
def list_clients(
    user: CurrentUser, db_session: DbSession, clock: ClockDependency
) -> Page[ClientResponse]:
    plan = get_entitlement(db_session, user.id, clock.get_time()).plan
    clients = service.list_active_clients(db_session)
    return Page(items=[build_client_response(client, plan) for client in clients])


@router.get("/{client_id}")
def get_client(
    client_id: ClientId, user: CurrentUser, db_session: DbSession, clock: ClockDependency
) -> ClientResponse:
    plan = get_entitlement(db_session, user.id, clock.get_time()).plan
    return build_client_response(service.get_active_client(db_session, client_id), plan)


@router.get("/{client_id}/portrait", response_class=WebpResponse)
def get_portrait(client_id: ClientId, db_session: DbSession) -> WebpResponse:
    avatar_id = service.get_client(db_session, client_id).video_avatar_id
    return WebpResponse(render_portrait(avatar_id), headers=IMAGE_HEADERS)


@router.get("/{client_id}/scene", response_class=WebpResponse)
def get_scene(client_id: ClientId, db_session: DbSession) -> WebpResponse:
    avatar_id = service.get_client(db_session, client_id).video_avatar_id
    return WebpResponse(render_scene(avatar_id), headers=IMAGE_HEADERS)
