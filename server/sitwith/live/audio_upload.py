"""The push-to-talk route."""

from datetime import datetime
from uuid import UUID

from fastapi import APIRouter, UploadFile
from sqlmodel import Session, col, update

from sitwith.accounts.dependencies import CurrentUser
from sitwith.core.dependencies import ClockDependency, DatabaseDependency
from sitwith.core.enums import SessionMode, SessionState
from sitwith.core.errors import AppError
from sitwith.core.schemas import ApiModel
from sitwith.live.dependencies import TranscriberDependency
from sitwith.live.errors import AudioNotAcceptedError
from sitwith.sessions.models import PracticeSession
from sitwith.sessions.service import get_user_session
from sitwith.speech.transcription import transcribe_recording

MAX_UPLOAD_BYTES = 12 * 2**20

router = APIRouter()


class TranscriptionResponse(ApiModel):
    text: str


@router.post("/sessions/{session_id}/audio", max_body_size=MAX_UPLOAD_BYTES)
async def transcribe_audio(
    session_id: UUID,
    file: UploadFile,
    user: CurrentUser,
    database: DatabaseDependency,
    clock: ClockDependency,
    transcriber: TranscriberDependency,
) -> TranscriptionResponse:
    """Transcribe a recording, which is not stored. The app then sends the text as `user_turn`."""
    await database.run_in_session(mark_upload_pending, user.id, session_id, clock.get_time())
    try:
        text = await transcribe_recording(transcriber, await file.read())
    except AppError:
        await database.run_in_session(clear_pending_upload, session_id)
        raise
    return TranscriptionResponse(text=text)


def mark_upload_pending(
    db_session: Session, user_id: UUID, session_id: UUID, now: datetime
) -> None:
    """Keep the session open at its limit until the upload's `user_turn` has been answered."""
    practice_session = get_user_session(db_session, user_id, session_id, for_update=True)
    state, mode = practice_session.state, practice_session.mode
    if state is not SessionState.LIVE or mode is SessionMode.TEXT:
        raise AudioNotAcceptedError(f"a session with state={state} and mode={mode} takes no audio")
    practice_session.transcription_started_at = now
    db_session.commit()


def clear_pending_upload(db_session: Session, session_id: UUID) -> None:
    db_session.exec(
        update(PracticeSession)
        .where(col(PracticeSession.id) == session_id)
        .values(transcription_started_at=None)
    )
    db_session.commit()
