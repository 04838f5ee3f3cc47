"""Matches the regular expressions of `data/risk_patterns.yaml` against normalised text."""

import re
from collections import defaultdict
from collections.abc import Iterable, Iterator, Mapping
from dataclasses import dataclass
from functools import cache, lru_cache

import yaml

from sitwith.turn_analysis.lexicon import DATA_DIRECTORY
from sitwith.turn_analysis.normalization import TEXT_CACHE_SIZE, normalize_text
from sitwith.turn_analysis.phrases import PhraseMatch

TERM_PATTERN = re.compile(r"<(\w+)>")
# Matches the name in "ending it with Sam", which only its capital letter identifies.
PARTNER_NAME_PATTERN = re.compile(r"(\b(?:it|things) with )[A-Z][a-z]+")
# The normaliser corrects "kys" to "keys".
ABBREVIATION_PATTERN = re.compile(r"\bk[my]s\b", re.IGNORECASE)
FILLER_PATTERN = re.compile(r"\bum |(?<=ing )you know |(?<=about )you know |(?<=\bof )you know ")
REPEATED_WORD_PATTERN = re.compile(r"\b(\w+)(?: \1\b)+")
# The normaliser corrects "urself" to "ourself".
REFLEXIVE_PATTERN = re.compile(
    r"\b(?:ourself|y(?:e?r|a|o|or)sel[fl]?|yoursel"
    r"|your self(?! \w*(?:esteem|worth|confidence|image)))\b"
)
# A word that is in no phrase list.
MASK = "omitted"


@dataclass(frozen=True)
class _RiskPatterns:
    subjects: dict[str, re.Pattern[str]]
    accidents: re.Pattern[str]
    deliberate: re.Pattern[str]
    other_senses: re.Pattern[str]


@lru_cache(maxsize=TEXT_CACHE_SIZE)
def mask_other_senses(text: str) -> str:
    """Return `text` normalised, without disfluencies and with `MASK` for each harmless phrase."""
    patterns = _load_patterns()
    text = ABBREVIATION_PATTERN.sub("kill yourself", text)
    text = normalize_text(PARTNER_NAME_PATTERN.sub(r"\1them", text))
    text = REPEATED_WORD_PATTERN.sub(r"\1", FILLER_PATTERN.sub("", text))
    text = REFLEXIVE_PATTERN.sub("yourself", text)
    if not patterns.deliberate.search(text):
        text = patterns.accidents.sub(MASK, text)
    return patterns.other_senses.sub(MASK, text)


def has_other_sense(text: str) -> bool:
    return MASK in mask_other_senses(text).split()


def find_pattern_matches(masked_text: str) -> Iterator[PhraseMatch]:
    """Yield the subjects in a result of `mask_other_senses`, with word indices."""
    for key, pattern in _load_patterns().subjects.items():
        for match in pattern.finditer(masked_text):
            start_index = masked_text.count(" ", 0, match.start())
            yield PhraseMatch(key, match[0], start_index, start_index + len(match[0].split()))


@cache
def _load_patterns() -> _RiskPatterns:
    source = (DATA_DIRECTORY / "risk_patterns.yaml").read_text(encoding="utf-8")
    data = yaml.load(source, Loader=yaml.CBaseLoader)
    terms = data["terms"]
    return _RiskPatterns(
        subjects={key: _compile_patterns(items, terms) for key, items in data["subjects"].items()},
        accidents=_compile_patterns(data["accidents"], terms),
        deliberate=_compile_patterns(data["deliberate"], terms),
        other_senses=_compile_patterns(data["other_senses"], terms),
    )


def _compile_patterns(sources: Iterable[str], terms: Mapping[str, str]) -> re.Pattern[str]:
    """Sources that start with the same term share one match of it, which saves time."""
    suffixes_by_prefix: defaultdict[str, list[str]] = defaultdict(list)
    for source in sources:
        match = TERM_PATTERN.match(source)
        prefix = match[0] if match else ""
        suffixes_by_prefix[prefix].append(source.removeprefix(prefix))
    branches = (f"{prefix}(?:{'|'.join(items)})" for prefix, items in suffixes_by_prefix.items())
    return re.compile(rf"\b(?=\w)(?:{_expand_terms('|'.join(branches), terms)})\b")


def _expand_terms(source: str, terms: Mapping[str, str]) -> str:
    joined_source = source.replace("\n", "")
    return TERM_PATTERN.sub(lambda match: _expand_terms(terms[match[1]], terms), joined_source)
