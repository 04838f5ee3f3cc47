from datetime import datetime, timedelta


class FakeClock:
    """A clock that moves only when it is told to."""

    def __init__(self, time: datetime) -> None:
        self._time = time

    def get_time(self) -> datetime:
        return self._time

    def set_time(self, time: datetime) -> None:
        self._time = time

    def advance_time(self, **duration: float) -> None:
        """Move forward by `timedelta(**duration)`."""
        self._time += timedelta(**duration)
