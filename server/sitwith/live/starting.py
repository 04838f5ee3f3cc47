"""Starting and resuming a session. A refused start changes nothing."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlmodel import Session

from sitwith.accounts.service import lock_user
from sitwith.billing.entitlements import lock_entitlement
from sitwith.billing.ledger import InsufficientCreditsError, can_afford_minute
from sitwith.billing.plans import PLAN_TERMS, is_client_locked
from sitwith.clients.case_loader import load_cases
from sitwith.clients.service import get_active_client
from sitwith.core.enums import EndReason, SessionMode, SessionState
from sitwith.core.task_queue import TaskQueue
from sitwith.live import ending, metering
from sitwith.live.errors import (
    ClientLockedError,
    OnboardingIncompleteError,
    SessionAlreadyLiveError,
)
from sitwith.live.protocol import EndedEvent, ServerEvent, SessionStartedEvent, StartEvent
from sitwith.sessions import service as sessions
from sitwith.sessions.models import PracticeSession, Turn
from sitwith.simulation.pipeline import SimulationStep, start_simulation

SEED_MODULUS = 2**31


@dataclass(frozen=True)
class OpenedSession:
    practice_session: PracticeSession
    turns: list[Turn]
    started_event: SessionStartedEvent
    timer_events: list[ServerEvent]


def simulate_opening(session_id: UUID, options: StartEvent | PracticeSession) -> SimulationStep:
    """Return the client's first state and, when the client speaks first, the plan of that turn."""
    case = load_cases()[options.client_id]
    seed = session_id.int % SEED_MODULUS
    return start_simulation(case, options.approach, options.focus_skill, seed)


def start_session(
    db_session: Session, task_queue: TaskQueue, user_id: UUID, event: StartEvent, now: datetime
) -> OpenedSession | EndedEvent:
    # The lock serialises one user's starts.
    user = lock_user(db_session, user_id)
    if db_session.get(PracticeSession, event.session_id):
        return resume_session(db_session, task_queue, user_id, event.session_id, now)
    if not user.is_onboarded:
        raise OnboardingIncompleteError("the notice is not accepted or the profile is incomplete")

    previous_session = sessions.lock_active_session(db_session, user_id)
    if previous_session:
        end_previous_session(db_session, previous_session, event, now)
    practice_session = create_session(db_session, user_id, event, now)
    if event.mode is not SessionMode.TEXT:
        metering.start_clock(practice_session, now)
    timer_events = metering.apply_time_rules(
        db_session, practice_session, now, has_pending_turn=False
    )
    opened_session = build_opened_session(db_session, practice_session, timer_events)
    ending.commit_session(db_session, task_queue, previous_session or practice_session, now)
    return opened_session


def end_previous_session(
    db_session: Session, previous_session: PracticeSession, event: StartEvent, now: datetime
) -> None:
    if ending.end_session_if_stale(db_session, previous_session, now):
        return
    if previous_session.state is SessionState.LIVE and not event.end_existing_session:
        raise SessionAlreadyLiveError(
            f"session_id={previous_session.id} is live; set endExistingSession to end it"
        )
    ending.end_session(db_session, previous_session, now, EndReason.USER)


def create_session(
    db_session: Session, user_id: UUID, event: StartEvent, now: datetime
) -> PracticeSession:
    client = get_active_client(db_session, event.client_id)
    entitlement = lock_entitlement(db_session, user_id, now)
    if is_client_locked(entitlement.plan, client.difficulty):
        raise ClientLockedError(f"client_id={client.id} is not included in plan={entitlement.plan}")
    if not can_afford_minute(entitlement, event.mode):
        raise InsufficientCreditsError(entitlement.balance, event.mode)

    plan_cap_minutes = PLAN_TERMS[entitlement.plan].cap_minutes[event.mode]
    practice_session = PracticeSession(
        id=event.session_id,
        user_id=user_id,
        client_id=client.id,
        approach=event.approach,
        mode=event.mode,
        focus_skill=event.focus_skill,
        initial_client_state=simulate_opening(event.session_id, event).state.model_dump(
            mode="json"
        ),
        state=SessionState.SETUP,
        cap_minutes=min(event.planned_minutes or plan_cap_minutes, plan_cap_minutes),
        started_at=now,
        last_activity_at=now,
        last_input_at=now,
    )
    db_session.add(practice_session)
    return practice_session


def resume_session(
    db_session: Session, task_queue: TaskQueue, user_id: UUID, session_id: UUID, now: datetime
) -> OpenedSession | EndedEvent:
    """Continue from the last frame that arrived, and supersede the previous socket."""
    practice_session = sessions.get_user_session(db_session, user_id, session_id, for_update=True)
    ended_event = ending.build_ended_event(practice_session) or ending.end_session_if_stale(
        db_session, practice_session, now
    )
    if ended_event:
        ending.commit_session(db_session, task_queue, practice_session, now)
        return ended_event

    practice_session.connection_generation += 1
    practice_session.paused_at = None
    practice_session.last_activity_at = now
    entitlement = lock_entitlement(db_session, user_id, now)
    warning_events = metering.build_warning_events(practice_session, entitlement)
    opened_session = build_opened_session(db_session, practice_session, [*warning_events])
    db_session.commit()
    return opened_session


def build_opened_session(
    db_session: Session, practice_session: PracticeSession, timer_events: list[ServerEvent]
) -> OpenedSession:
    turns = list(sessions.list_turns(db_session, practice_session.id))
    detail = sessions.build_session_detail(db_session, practice_session, turns)
    return OpenedSession(practice_session, turns, SessionStartedEvent(session=detail), timer_events)
