"""Expands the example templates of the intent taxonomy into training sentences."""

import random
import re
from functools import cache
from pathlib import Path

import yaml

from sitwith.turn_analysis.intents.taxonomy import Intent, IntentGroup

FILLERS_PATH = Path(__file__).parent / "fillers.yaml"
ALTERNATIVES_PATTERN = re.compile(r"\(([^()]*)\)")
PLACEHOLDER_PATTERN = re.compile(r"\{(\w+)\}")
SAMPLES_PER_ALTERNATIVE = 4
SAMPLES_PER_PLACEHOLDER = 8
MINIMUM_SAMPLES_PER_TEMPLATE = 8
# Reflections are the commonest turns and the most varied, so they need the most samples.
REFLECTION_SAMPLE_MULTIPLIER = 4
PREFIX_PROBABILITY = 0.4
SUFFIX_PROBABILITY = 0.25


def generate_sentences(intent: Intent) -> list[str]:
    """Return the same sentences on every call, whatever other intents there are."""
    generator = random.Random(intent.id)
    is_reflection = intent.id == "reflection"
    kind = "statement" if is_reflection or intent.group is IntentGroup.REMARK else "question"
    multiplier = REFLECTION_SAMPLE_MULTIPLIER if is_reflection else 1
    sentences = set()
    for template in intent.examples:
        for _ in range(_count_samples(template) * multiplier):
            prefix = f"{{{kind}_prefix}}" if generator.random() < PREFIX_PROBABILITY else ""
            suffix = f"{{{kind}_suffix}}" if generator.random() < SUFFIX_PROBABILITY else ""
            sentences.add(expand_template(f"{prefix} {template} {suffix}", generator))
    return sorted(sentences)


def expand_template(template: str, generator: random.Random) -> str:
    """Choose one of each `(a|b)` and fill each `{placeholder}`."""
    text = ALTERNATIVES_PATTERN.sub(lambda match: generator.choice(match[1].split("|")), template)
    text = PLACEHOLDER_PATTERN.sub(
        lambda match: expand_template(generator.choice(_load_fillers()[match[1]]), generator), text
    )
    return " ".join(text.split())


def _count_samples(template: str) -> int:
    return (
        MINIMUM_SAMPLES_PER_TEMPLATE
        + template.count("|") * SAMPLES_PER_ALTERNATIVE
        + template.count("{") * SAMPLES_PER_PLACEHOLDER
    )


@cache
def _load_fillers() -> dict[str, list[str]]:
    fillers = yaml.safe_load(FILLERS_PATH.read_text(encoding="utf-8"))
    return {name: templates.splitlines() for name, templates in fillers.items()}
