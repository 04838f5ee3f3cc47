"""Plays sessions through the real simulation, without a database."""

from itertools import cycle
from uuid import uuid4

from sitwith.clients.case_loader import load_cases
from sitwith.core.enums import Approach
from sitwith.feedback.generator import RubricFeedbackGenerator
from sitwith.feedback.session_record import ClientTurn, SessionRecord
from sitwith.simulation.pipeline import simulate_silence, simulate_turn, start_simulation

SILENCE = ""
OPENING = "Hello, it's good to see you. Where would you like to start?"
ADVICE_AND_PLATITUDES = [
    "Have you tried talking to someone about it?",
    "Don't worry, I'm sure it will all be fine.",
    "You should get more exercise and go to bed earlier.",
    "Everything happens for a reason.",
    "If I were you I'd just take a week off.",
    "Time is a great healer. Things will get better.",
]
PROMPTS = ["Go on.", SILENCE, "Tell me more.", "Mm.", SILENCE, "What else is on your mind?"]
MAX_TURN_COUNT = 60


class SessionPlayer:
    def __init__(self, client_id="priya", approach=Approach.PERSON_CENTRED, focus_skill=None):
        case = load_cases()[client_id]
        step = start_simulation(case, approach, focus_skill, seed=1)
        self.record = SessionRecord(case, approach, focus_skill, step.state)
        self._prompts = cycle(PROMPTS)
        if step.plan:
            self.record = self.record.append_client_turn(self._build_client_turn(step))

    def take_turns(self, *texts):
        for text in texts:
            case, state = self.record.case, self.record.final_state
            step = simulate_turn(case, state, text) if text else simulate_silence(case, state, 8000)
            reply = self._build_client_turn(step)
            self.record = self.record.append_exchange(uuid4(), text, step.analysis, reply)
        return self

    def take_skilled_turns(self, turn_count):
        """Answer each disclosure with the reflection that the case's author wrote for it."""
        for _ in range(turn_count):
            client_turns = self.record.client_turns
            disclosure = client_turns[-1].plan.disclosure if client_turns else None
            if disclosure and disclosure.example_responses:
                self.take_turns(disclosure.example_responses.reflection)
            else:
                self.take_turns(next(self._prompts) if client_turns else OPENING)
        return self

    def play_until(self, condition):
        """Take skilled turns until `condition` holds for the client's last turn."""
        while not (self.record.client_turns and condition(self.record.client_turns[-1])):
            assert len(self.record.exchanges) < MAX_TURN_COUNT
            self.take_skilled_turns(1)
        return self

    def play_until_scene_event(self):
        return self.play_until(lambda client_turn: client_turn.plan.scene_event)

    def generate_feedback(self):
        return RubricFeedbackGenerator().generate_feedback(self.record)

    def write_last_card(self):
        return self.generate_feedback().cards[-1]

    def write_summary(self):
        return self.generate_feedback().summary

    def _build_client_turn(self, step):
        return ClientTurn(uuid4(), step.plan.text, step.plan, self.record.final_state, step.state)
