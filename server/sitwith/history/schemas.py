from sitwith.sessions.schemas import PracticeSessionResponse


class HistoryItem(PracticeSessionResponse):
    has_reflection: bool
    mean_rating: float | None
    """Null unless the feedback is ready."""
