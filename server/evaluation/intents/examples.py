"""Expands the example templates of the intent taxonomy into training sentences."""

import random
import re
from functools import cache
from pathlib import Path

import yaml

from evaluation.analysis.datasets import load_examples
from sitwith.core.enums import SkillTag
from sitwith.turn_analysis.enums import TechniqueKind
from sitwith.turn_analysis.intents.taxonomy import Intent, IntentGroup

FILLERS_PATH = Path(__file__).parent / "fillers.yaml"
ALTERNATIVES_PATTERN = re.compile(r"\(([^()]*)\)")
PLACEHOLDER_PATTERN = re.compile(r"\{(\w+)\}")
SAMPLES_PER_ALTERNATIVE = 4
SAMPLES_PER_PLACEHOLDER = 8
MINIMUM_SAMPLES_PER_TEMPLATE = 8
# Reflections are the commonest turns and the most varied, so they need the most samples.
REFLECTION_SAMPLE_MULTIPLIER = 2
PREFIX_PROBABILITY = 0.4
SUFFIX_PROBABILITY = 0.25
NOISE_PROBABILITY = 0.3
MISSPELLING_PROBABILITY = 0.1
MAXIMUM_NOISE_LENGTH = 4
REFLECTION_TAGS = (SkillTag.PARAPHRASE, SkillTag.EMPATHIC_REFLECTION, SkillTag.SUMMARY)
INTENT_BY_SKILL: dict[tuple[SkillTag, str], str] = {
    (SkillTag.INTERPRETATION, TechniqueKind.PAST_LINK): "link_to_past",
    (SkillTag.INTERPRETATION, TechniqueKind.TRANSFERENCE): "link_to_counsellor",
    (SkillTag.INTERPRETATION, TechniqueKind.DEFENCE): "protection",
    (SkillTag.INTERPRETATION, TechniqueKind.PATTERN): "pattern",
}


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
            sentence = expand_template(f"{prefix} {template} {suffix}", generator)
            sentences.add(_add_noise(sentence, generator))
    return sorted(sentences.union(_load_skill_examples().get(intent.id, ())))


def expand_template(template: str, generator: random.Random) -> str:
    """Choose one of each `(a|b)` and fill each `{placeholder}`."""
    text = ALTERNATIVES_PATTERN.sub(lambda match: generator.choice(match[1].split("|")), template)
    text = PLACEHOLDER_PATTERN.sub(
        lambda match: expand_template(generator.choice(_load_fillers()[match[1]]), generator), text
    )
    return " ".join(text.split())


def _add_noise(sentence: str, generator: random.Random) -> str:
    """Insert or append a few words of a reflection, as a real question has words of its own."""
    is_misspelt = generator.random() < MISSPELLING_PROBABILITY
    words = (sentence.replace("you're", "your") if is_misspelt else sentence).split()
    for position in (len(words), generator.randrange(len(words) + 1)):
        if generator.random() < NOISE_PROBABILITY:
            noise_words = generator.choice(_load_skill_examples()["reflection"]).split()
            words[position:position] = noise_words[-generator.randint(1, MAXIMUM_NOISE_LENGTH) :]
    return " ".join(words)


@cache
def _load_skill_examples() -> dict[str, list[str]]:
    """Return, by intent id, the skill classifier's examples whose labels imply an intent."""
    texts_by_intent: dict[str, list[str]] = {}
    for example in load_examples():
        is_reflection = example.skill_tag in REFLECTION_TAGS
        intent_id = INTENT_BY_SKILL.get((example.skill_tag, example.kind))
        if is_reflection or intent_id:
            texts_by_intent.setdefault(intent_id or "reflection", []).append(example.text)
    return texts_by_intent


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
