"""Fills the rubric's templates, and varies them across one Review."""

import random
import re
from collections import Counter
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from functools import cache
from string import Formatter

from sitwith.clients.case_schema import Profile
from sitwith.feedback.schemas import Quotation

PRONOUN_PLACEHOLDERS = ("they", "them", "their", "themselves", "were")
PRONOUN_FORMS = {
    "she": ("she", "her", "her", "herself", "was"),
    "he": ("he", "him", "his", "himself", "was"),
    "they": PRONOUN_PLACEHOLDERS,
}
# A quotation that ends in a question mark also ends its sentence.
REDUNDANT_FULL_STOP_PATTERN = re.compile(r"(?<=\?[”’])\.")

TemplateValues = Mapping[str, str | Quotation | None]


@dataclass(frozen=True)
class RenderedText:
    text: str = ""
    quotations: tuple[Quotation, ...] = ()

    def __bool__(self) -> bool:
        return bool(self.text)


class TemplateRenderer:
    def __init__(self, profile: Profile, seed: int) -> None:
        pronouns = dict(zip(PRONOUN_PLACEHOLDERS, PRONOUN_FORMS[profile.pronouns], strict=True))
        capitalized = {key.capitalize(): form.capitalize() for key, form in pronouns.items()}
        self._client_values = {"name": profile.name, **pronouns, **capitalized}
        self._random = random.Random(seed)
        self._template_counts: Counter[str] = Counter()
        self._text_counts: Counter[str] = Counter()

    def render_variant(self, templates: Iterable[str], values: TemplateValues) -> RenderedText:
        """Render the least used template whose placeholders all have values, or return no text."""
        known_values = {key: value for key, value in values.items() if value} | self._client_values
        variants = {
            template: _render_template(template, known_values)
            for template in templates
            if all(name in known_values for name in list_placeholders(template))
        }
        if not variants:
            return RenderedText()
        chosen_template = min(
            variants,
            key=lambda template: (
                self._text_counts[variants[template].text],
                self._template_counts[template],
                self._random.random(),
            ),
        )
        self._template_counts[chosen_template] += 1
        self._text_counts[variants[chosen_template].text] += 1
        return variants[chosen_template]

    def render_text(self, template: str, values: TemplateValues | None = None) -> str:
        return self.render_variant([template], values or {}).text


@cache
def list_placeholders(template: str) -> tuple[str, ...]:
    return tuple(name for _, name, _, _ in Formatter().parse(template) if name)


def join_texts(*parts: RenderedText) -> RenderedText:
    return RenderedText(
        text=" ".join(part.text for part in parts if part),
        quotations=tuple(quotation for part in parts for quotation in part.quotations),
    )


def _render_template(template: str, values: Mapping[str, str | Quotation]) -> RenderedText:
    used_values = {name: values[name] for name in list_placeholders(template)}
    text = template.format_map(
        {
            name: f"“{value.text}”" if isinstance(value, Quotation) else value
            for name, value in used_values.items()
        }
    )
    return RenderedText(
        text=REDUNDANT_FULL_STOP_PATTERN.sub("", text),
        quotations=tuple(value for value in used_values.values() if isinstance(value, Quotation)),
    )
