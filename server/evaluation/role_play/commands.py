"""The role-play commands. Their output holds only what a user of the app would see."""

import zlib
from pathlib import Path

from evaluation.role_play.records import (
    Exchange,
    PlayStyle,
    ReplyLabel,
    RolePlay,
    load_role_play,
    save_role_play,
)
from sitwith.clients.case_loader import CASES_DIRECTORY, load_case
from sitwith.core.enums import Approach, FocusSkill
from sitwith.simulation.pipeline import (
    SimulationStep,
    simulate_silence,
    simulate_turn,
    start_simulation,
)

SILENCE_TEXT = "..."
SILENCE_MS = 8000


def start_role_play(
    directory: Path, name: str, client_id: str, style: PlayStyle, focus_skill: FocusSkill | None
) -> str:
    """Start a session and return the public brief."""
    if (directory / f"{name}.json").exists():
        raise FileExistsError(f"session {name=} already exists in {directory}")
    case = load_case(CASES_DIRECTORY / client_id)
    approach = Approach.INTEGRATIVE if style is PlayStyle.BEGINNER else Approach(style)
    step = start_simulation(case, approach, focus_skill, seed=zlib.crc32(name.encode()))
    save_role_play(
        directory, RolePlay(name=name, client_id=client_id, style=style, first_step=step)
    )
    profile = case.profile
    lines = (
        f"{profile.name}, {profile.age}. {profile.topic}. Session {profile.session_number}.",
        profile.presenting_issue,
        profile.background,
        profile.earlier_session_notes,
        profile.content_note,
        f"{name} 0 {_format_reply(step)}",
    )
    return "\n".join(filter(None, lines))


def play_turn(directory: Path, line: str) -> str:
    """Play `<session>: <text>` and return the numbered reply."""
    name, _, text = (part.strip() for part in line.partition(":"))
    if not text:
        raise ValueError(f"expected '<session>: <text>', got {line=}")
    role_play = load_role_play(directory, name)
    case = load_case(CASES_DIRECTORY / role_play.client_id)
    if text == SILENCE_TEXT:
        exchange = Exchange(user_text="", step=simulate_silence(case, role_play.state, SILENCE_MS))
    else:
        exchange = Exchange(user_text=text, step=simulate_turn(case, role_play.state, text))
    role_play.exchanges.append(exchange)
    save_role_play(directory, role_play)
    return f"{name} {len(role_play.exchanges)} {_format_reply(exchange.step)}"


def label_replies(directory: Path, line: str) -> str:
    """Apply `<session> <turn or first-last> <label> [note]`."""
    name, turn_range, label, *note_words = line.split()
    first_turn, _, last_turn = turn_range.partition("-")
    role_play = load_role_play(directory, name)
    for exchange in role_play.exchanges[int(first_turn) - 1 : int(last_turn or first_turn)]:
        exchange.label = ReplyLabel(label)
        exchange.note = " ".join(note_words)
    save_role_play(directory, role_play)
    unlabelled_count = sum(exchange.label is None for exchange in role_play.exchanges)
    return f"{name}: {unlabelled_count} unlabelled"


def format_transcript(role_play: RolePlay) -> str:
    lines = [f"# {role_play.name}: {role_play.client_id}, {role_play.style}"]
    lines.append(f"0 {_format_reply(role_play.first_step)}")
    for number, exchange in enumerate(role_play.exchanges, start=1):
        lines.append(f"{number} Counsellor: {exchange.user_text or '(stays silent)'}")
        lines.append(f"{number} {_format_reply(exchange.step)}")
    return "\n".join(lines)


def _format_reply(step: SimulationStep) -> str:
    if step.plan is None:
        return "The counsellor speaks first."
    cue = f"({step.plan.nonverbal_cue}) " if step.plan.nonverbal_cue else ""
    return f"Client: {cue}{step.plan.text}"
