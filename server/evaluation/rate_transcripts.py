"""Rates transcripts with the product's own analysis and rubric, with no case and no database.

Reads JSON Lines of {"approach", "turns": [{"speaker": "user" | "client", "text"}]} on standard
input. Writes one line of {"items": [{"turnIndex", "skillTag", "skillErrorCodes", "rating"}]} for
each. `turnIndex` is the user turn's index in `turns`, from 0. Empty text is a silence.
"""

import argparse
import sys
from collections.abc import Callable, Sequence

from pydantic import ValidationError

from sitwith.core.enums import Approach, SkillErrorCode, SkillTag, Speaker
from sitwith.core.errors import format_validation_errors
from sitwith.core.schemas import ApiModel
from sitwith.core.transcript import TranscriptTurn
from sitwith.feedback.feature_extraction import ObservedTurn, Situation
from sitwith.feedback.rating import rate_turns
from sitwith.simulation.client_state import RiskState
from sitwith.turn_analysis.analyzer import analyze_silence, analyze_turn
from sitwith.turn_analysis.client_cues import has_risk_cue, has_rupture_cue
from sitwith.turn_analysis.enums import RiskQuestionKind
from sitwith.turn_analysis.schemas import TurnAnalysis, TurnContext

RECENT_TURN_COUNT = 6

Analyzer = Callable[[str, str | None, TurnContext], TurnAnalysis]


class Transcript(ApiModel):
    approach: Approach
    turns: list[TranscriptTurn]


class RatedTurn(ApiModel):
    turn_index: int
    skill_tag: SkillTag
    skill_error_codes: list[SkillErrorCode]
    rating: int


class RatedTranscript(ApiModel):
    items: list[RatedTurn]


def rate_transcript(transcript: Transcript, analyzer: Analyzer = analyze_turn) -> RatedTranscript:
    observed_turns: dict[int, ObservedTurn] = {}
    has_asked_about_risk = False
    for index, turn in enumerate(transcript.turns):
        if turn.speaker is Speaker.CLIENT:
            continue
        earlier_turns = transcript.turns[:index]
        client_texts = _list_recent_texts(earlier_turns, Speaker.CLIENT)
        situation = _infer_situation(client_texts, has_asked_about_risk=has_asked_about_risk)
        context = TurnContext(
            recent_client_texts=client_texts,
            recent_user_texts=_list_recent_texts(earlier_turns, Speaker.USER),
            is_risk_cue_open=situation.risk_state is RiskState.CUE_OPEN,
            is_rupture_active=situation.is_rupture_active,
        )
        if turn.text.strip():
            analysis = analyzer(turn.text, situation.client_text, context)
        else:
            analysis = analyze_silence(context)
        has_asked_about_risk |= analysis.risk_question_kind is RiskQuestionKind.DIRECT
        observed_turns[index] = ObservedTurn(analysis, situation)

    ratings = rate_turns(transcript.approach, list(observed_turns.values()))
    items = [
        RatedTurn(
            turn_index=index,
            skill_tag=observed.analysis.skill_tag,
            skill_error_codes=list(observed.analysis.skill_error_codes),
            rating=rating.value,
        )
        for (index, observed), rating in zip(observed_turns.items(), ratings, strict=True)
    ]
    return RatedTranscript(items=items)


def _list_recent_texts(turns: Sequence[TranscriptTurn], speaker: Speaker) -> tuple[str, ...]:
    return tuple(turn.text for turn in turns if turn.speaker is speaker)[-RECENT_TURN_COUNT:]


def _infer_situation(client_texts: Sequence[str], *, has_asked_about_risk: bool) -> Situation:
    """Read from the client's last turn what a session would know from the client's state."""
    if not client_texts:
        return Situation()
    client_text = client_texts[-1]
    is_risk_voiced = has_risk_cue(client_text)
    if has_asked_about_risk and any(map(has_risk_cue, client_texts)):
        risk_state = RiskState.DISCLOSED
    else:
        risk_state = RiskState.CUE_OPEN if is_risk_voiced else RiskState.NONE
    return Situation(
        client_text=client_text,
        risk_state=risk_state,
        is_risk_just_voiced=is_risk_voiced,
        is_rupture_active=has_rupture_cue(client_text),
    )


def main() -> None:
    argparse.ArgumentParser(description=__doc__).parse_args()
    for line_number, line in enumerate(sys.stdin.buffer, start=1):
        if not line.strip():
            continue
        try:
            transcript = Transcript.model_validate_json(line)
        except ValidationError as error:
            sys.exit(f"Line {line_number} is invalid. {format_validation_errors(error.errors())}")
        print(rate_transcript(transcript).model_dump_json(), flush=True)


if __name__ == "__main__":
    main()
