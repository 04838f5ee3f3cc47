"""Plays a session against the simulation."""

from sitwith.core.enums import Approach
from sitwith.simulation.case_index import build_case_index
from sitwith.simulation.pipeline import simulate_silence, simulate_turn, start_simulation

INVITATION = "What would you like to talk about today?"
JUDGEMENT = "That's pathetic. You're just being selfish."
REPAIR = "I'm sorry, I got that wrong and I think I hurt you. How did it land?"
ADJUSTMENT = "You're right, I wasn't listening. I'd like to slow down and follow your lead."
ADVICE = (
    "Have you tried meditation?",
    "You should get more exercise.",
    "Why don't you take a holiday?",
    "I think you should keep a journal.",
    "You need to join a club.",
    "Maybe you should go to bed earlier.",
)
CLOSED_QUESTIONS = (
    "Do you drink?",
    "Are you married?",
    "Do you have children?",
    "Are you on any medication?",
    "Do you have any pets?",
    "Are you religious?",
)


class Conversation:
    def __init__(self, case, focus_skill=None, approach=Approach.PERSON_CENTRED, seed=1):
        self.case = case
        self.steps = [start_simulation(case, approach, focus_skill, seed)]
        self.state = self.steps[0].state
        self.user_texts = []

    @property
    def plans(self):
        return [step.plan for step in self.steps if step.plan]

    @property
    def disclosure(self):
        """The disclosure that was last under discussion."""
        return build_case_index(self.case).get_disclosure(self.state.last_disclosure_id)

    def say(self, *texts):
        """Take one turn per text, and return the plan of the last reply."""
        for text in texts:
            self.user_texts.append(text)
            self._record_step(simulate_turn(self.case, self.state, text))
        return self.plans[-1]

    def stay_silent(self, duration_ms=8000):
        self._record_step(simulate_silence(self.case, self.state, duration_ms))
        return self.plans[-1]

    def respond_skilfully(self):
        """Reflect a new disclosure as its author would. After that, name its feelings."""
        if self.disclosure is None:
            return self.say(INVITATION)
        first_emotion, *_, last_emotion = self.disclosure.emotions * 2
        responses = (
            self.disclosure.reflection,
            f'You sound so {first_emotion} when you say "{self.disclosure.key_phrase}".',
            self.disclosure.open_question,
            f"And you feel {last_emotion} about {self.case.themes[self.state.theme_id].label}.",
        )
        return self.say(next((text for text in responses if text not in self.user_texts), "Mm."))

    def set_trust(self, trust_level):
        self.state = self.state.model_copy(update={"trust_level": trust_level})

    def _record_step(self, step):
        self.steps.append(step)
        self.state = step.state
