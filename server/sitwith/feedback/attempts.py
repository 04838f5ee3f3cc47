"""Trying a turn again. The client is rewound to that turn, and the session is left unchanged."""

from collections.abc import Sequence
from itertools import takewhile
from uuid import UUID

from anyio import to_thread
from sqlmodel import Session, select

from sitwith.core.database import Database
from sitwith.core.enums import Speaker
from sitwith.core.transcript import TranscriptTurn
from sitwith.feedback.cards import CardWriter
from sitwith.feedback.errors import AttemptLimitReachedError
from sitwith.feedback.models import TurnAttempt
from sitwith.feedback.schemas import FeedbackCard, TurnAttemptRequest
from sitwith.feedback.service import ATTEMPT_LIMIT, get_item
from sitwith.feedback.session_record import ClientTurn, SessionRecord, build_session_record
from sitwith.sessions.models import PracticeSession
from sitwith.sessions.service import get_user_session, list_turns
from sitwith.simulation.pipeline import simulate_turn
from sitwith.simulation.reply_generator import ReplyGenerator


async def create_attempt(
    database: Database,
    reply_generator: ReplyGenerator,
    practice_session: PracticeSession,
    turn_id: UUID,
    request: TurnAttemptRequest,
) -> TurnAttempt:
    """Rate `request.text` in place of a turn. No connection is held while the client replies."""
    attempts = await database.run_in_session(_list_attempts, practice_session.id, turn_id)
    if stored_attempt := _find_or_admit_attempt(attempts, request.attempt_id):
        return stored_attempt

    turns = await database.run_in_session(list_turns, practice_session.id)
    earlier_turns = list(takewhile(lambda turn: turn.id != turn_id, turns))
    record = await to_thread.run_sync(build_session_record, practice_session, earlier_turns)
    step = await to_thread.run_sync(simulate_turn, record.case, record.final_state, request.text)
    if step.analysis is None or step.plan is None:
        raise ValueError("simulate_turn returned a step without an analysis or a plan")
    transcript = [
        *(TranscriptTurn(turn.speaker, turn.text) for turn in earlier_turns),
        TranscriptTurn(Speaker.USER, request.text),
    ]
    reply = await reply_generator.generate_reply(record.case, step, transcript)

    # The card's quotations cite the attempt's text by `turn_id`, and its reply by `attempt_id`.
    reply_turn = ClientTurn(
        request.attempt_id, reply.text, step.plan, record.final_state, step.state
    )
    record = record.append_exchange(turn_id, request.text, step.analysis, reply_turn)
    card = await to_thread.run_sync(_write_last_card, record)
    attempt = TurnAttempt(
        id=request.attempt_id,
        turn_id=turn_id,
        attempt_number=len(attempts) + 1,
        text=request.text,
        card=card.model_dump(mode="json", by_alias=False),
        reply_text=reply.text,
        reply_nonverbal_cue=reply.nonverbal_cue,
        is_user_at_risk=step.analysis.is_user_at_risk,
    )
    return await database.run_in_session(_save_attempt, practice_session, attempt)


def _write_last_card(record: SessionRecord) -> FeedbackCard:
    return CardWriter(record).write_card(record.rated_exchanges[-1])


def _list_attempts(db_session: Session, session_id: UUID, turn_id: UUID) -> Sequence[TurnAttempt]:
    item = get_item(db_session, session_id, turn_id)
    return db_session.exec(select(TurnAttempt).where(TurnAttempt.turn_id == item.turn_id)).all()


def _find_or_admit_attempt(attempts: Sequence[TurnAttempt], attempt_id: UUID) -> TurnAttempt | None:
    """Return the attempt if it is a resend, or None if there is room for a new one."""
    stored_attempt = next((attempt for attempt in attempts if attempt.id == attempt_id), None)
    if stored_attempt is None and len(attempts) >= ATTEMPT_LIMIT:
        raise AttemptLimitReachedError(attempts[0].turn_id, ATTEMPT_LIMIT)
    return stored_attempt


def _save_attempt(
    db_session: Session, practice_session: PracticeSession, attempt: TurnAttempt
) -> TurnAttempt:
    """Check the limit again under the session's lock, because requests can be concurrent."""
    get_user_session(db_session, practice_session.user_id, practice_session.id, for_update=True)
    attempts = _list_attempts(db_session, practice_session.id, attempt.turn_id)
    if stored_attempt := _find_or_admit_attempt(attempts, attempt.id):
        return stored_attempt
    attempt.attempt_number = len(attempts) + 1
    db_session.add(attempt)
    db_session.commit()
    return attempt
