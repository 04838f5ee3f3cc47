from collections import deque

from celery import Celery


class FakeTaskQueue:
    """Holds enqueued tasks until `run_tasks` executes them in the calling process."""

    def __init__(self) -> None:
        self.pending_tasks: deque[tuple[str, tuple[str, ...]]] = deque()

    def enqueue_task(self, task_name: str, *arguments: str) -> None:
        self.pending_tasks.append((task_name, arguments))

    def run_tasks(self, celery_app: Celery) -> None:
        while self.pending_tasks:
            task_name, arguments = self.pending_tasks.popleft()
            celery_app.tasks[task_name](*arguments)
