"""The services that a socket needs, as one FastAPI dependency."""

from dataclasses import dataclass
from typing import Annotated

from sitwith.core.dependencies import (
    ClockDependency,
    DatabaseDependency,
    SettingsDependency,
    TaskQueueDependency,
    inject_service,
)
from sitwith.simulation.reply_generator import ReplyGenerator


@dataclass(frozen=True)
class LiveServices:
    settings: SettingsDependency
    database: DatabaseDependency
    clock: ClockDependency
    task_queue: TaskQueueDependency
    reply_generator: Annotated[ReplyGenerator, inject_service("reply_generator")]
