"""Importing this module registers every table with `SQLModel.metadata`."""

# ruff: noqa: F401
import sitwith.accounts.models
import sitwith.billing.models
import sitwith.clients.models
import sitwith.feedback.models
import sitwith.reflections.models
import sitwith.sessions.models
