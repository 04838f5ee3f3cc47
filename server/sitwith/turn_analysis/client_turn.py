"""What is known about the client's last turn, from the case or else from its words."""

from dataclasses import dataclass
from functools import cached_property

from sitwith.turn_analysis.client_cues import has_risk_cue, has_rupture_cue
from sitwith.turn_analysis.emotions import find_emotions, parse_emotion_labels
from sitwith.turn_analysis.history import digest_text
from sitwith.turn_analysis.normalization import extract_specific_words
from sitwith.turn_analysis.schemas import NamedEmotion, TurnContext

MIN_SUBSTANTIVE_WORD_COUNT = 3


@dataclass(frozen=True)
class ClientTurn:
    text: str
    context: TurnContext

    @cached_property
    def earlier_texts(self) -> tuple[str, ...]:
        return tuple(text for text in self.context.recent_client_texts if text != self.text)

    @cached_property
    def topics(self) -> frozenset[str]:
        """The topics of this turn and the recent ones."""
        texts = (*self.earlier_texts, self.text)
        return frozenset(topic for text in texts for topic in digest_text(text).topics)

    @cached_property
    def substantive_text(self) -> str:
        """The turn, after the one before it when it says as little as "Yeah, I suppose"."""
        if len(extract_specific_words(self.text)) >= MIN_SUBSTANTIVE_WORD_COUNT:
            return self.text
        return " ".join((*self.earlier_texts[-1:], self.text))

    @cached_property
    def emotions(self) -> tuple[NamedEmotion, ...]:
        case_emotions = parse_emotion_labels(self.context.client_emotions)
        return tuple(dict.fromkeys((*case_emotions, *find_emotions(self.substantive_text))))

    @property
    def is_risk_cue_open(self) -> bool:
        is_open = self.context.is_risk_cue_open
        return has_risk_cue(self.text) if is_open is None else is_open

    @property
    def is_rupture_active(self) -> bool:
        is_active = self.context.is_rupture_active
        return has_rupture_cue(self.text) if is_active is None else is_active
