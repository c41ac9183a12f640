"""The WebSocket that prompts a phone to sync. It carries no records."""

import asyncio
from contextlib import suppress
from datetime import UTC, datetime

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from outlap_server.auth.access_tokens import AccessClaims, UnauthorizedError
from outlap_server.auth.dependencies import authenticate_token
from outlap_server.auth.logins import get_login_revision
from outlap_server.database import Database, DatabaseDependency
from outlap_server.errors import ApiError, ErrorCode
from outlap_server.events.listener import EventListener
from outlap_server.events.schemas import AuthenticationMessage, ChangedMessage
from outlap_server.settings import Settings, SettingsDependency

AUTHENTICATION_TIMEOUT_SECONDS = 10.0
MAX_SOCKETS_PER_USER = 20
CLOSE_UNAUTHORIZED = 4401

router = APIRouter()


@router.websocket("/events")
async def stream_events(
    websocket: WebSocket, database: DatabaseDependency, settings: SettingsDependency
) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            claims = await authenticate_socket(websocket, database, settings)
            await stream_until_disconnect(websocket, database, claims)
        except (UnauthorizedError, ValidationError, TimeoutError):
            await websocket.close(CLOSE_UNAUTHORIZED)
        except (ApiError, SQLAlchemyError):
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def authenticate_socket(
    websocket: WebSocket, database: Database, settings: Settings
) -> AccessClaims:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        message = AuthenticationMessage.model_validate_json(await receive_text(websocket))
    return await run_in_threadpool(authenticate_token, database, settings, message.access_token)


async def stream_until_disconnect(
    websocket: WebSocket, database: Database, claims: AccessClaims
) -> None:
    """Raises what ends the stream: a disconnect, the token's expiry or the login's revocation."""
    tasks = [
        asyncio.create_task(send_changes(websocket, database, claims)),
        asyncio.create_task(discard_messages(websocket)),
    ]
    remaining_seconds = (claims.expires_at - datetime.now(UTC)).total_seconds()
    try:
        await asyncio.wait_for(asyncio.gather(*tasks), remaining_seconds)
    finally:
        for task in tasks:
            task.cancel()


async def send_changes(websocket: WebSocket, database: Database, claims: AccessClaims) -> None:
    listener: EventListener = websocket.app.state.event_listener
    if listener.count_subscriptions(claims.user_id) >= MAX_SOCKETS_PER_USER:
        raise ApiError(ErrorCode.RATE_LIMITED, "The account has too many open WebSockets.")
    sent_revision = None
    with listener.subscribe(claims.user_id) as event:
        while True:
            revision = await run_in_threadpool(get_login_revision, database, claims.login_id)
            if revision != sent_revision:
                await websocket.send_text(ChangedMessage(cursor=revision).model_dump_json())
                sent_revision = revision
            await event.wait()
            event.clear()


async def discard_messages(websocket: WebSocket) -> None:
    """A disconnect is noticed only by receiving."""
    while True:
        await receive_text(websocket)


async def receive_text(websocket: WebSocket) -> str:
    """Returns an empty string for a binary frame, on which `WebSocket.receive_text` fails."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""
