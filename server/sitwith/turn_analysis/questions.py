"""Finds the questions in a turn and their form."""

import re

from sitwith.core.enums import SkillTag
from sitwith.turn_analysis.cues import Cue, has_cue
from sitwith.turn_analysis.enums import QuestionForm
from sitwith.turn_analysis.normalization import normalize_text, tokenize_text
from sitwith.turn_analysis.sentence_features import strip_discourse_markers
from sitwith.turn_analysis.tagging import TaggedSentence, TaggedTurn

PLAIN_QUESTION_TAGS = (SkillTag.OPEN_QUESTION, SkillTag.CLOSED_QUESTION)
CHECKING_TAGS = (
    SkillTag.PARAPHRASE,
    SkillTag.EMPATHIC_REFLECTION,
    SkillTag.SUMMARY,
    SkillTag.INTERPRETATION,
)
# A second question in the same sentence: "... and how did you feel?"
JOINED_QUESTION_PATTERN = re.compile(
    r"\w (?:and|or) (?:(?:what|how|why|when|where|who) (?:do|does|did|is|are|was|were|has|have)"
    r"|(?<=and )(?:do|did|are|were|have) you)\b"
)
OPEN_QUESTION_WORDS = ("what", "where", "who", "which")
MAX_AFTERTHOUGHT_WORD_COUNT = 4


def find_last_question(turn: TaggedTurn) -> TaggedSentence | None:
    """Return the last complete question, passing over an afterthought such as "Or not?"."""
    questions = [sentence for sentence in turn.sentences if sentence.source.is_question]
    complete_questions = [question for question in questions if not _is_afterthought(question)]
    return next(reversed(complete_questions or questions), None)


def get_question_form(question: TaggedSentence) -> QuestionForm:
    if question.kind in (QuestionForm.CHECK, QuestionForm.PROPOSAL):
        return QuestionForm(question.kind)
    if question.skill_tag in CHECKING_TAGS:
        return QuestionForm.CHECK
    if question.skill_tag is SkillTag.CLOSED_QUESTION:
        return QuestionForm.CLOSED
    if question.skill_tag is SkillTag.OPEN_QUESTION:
        return QuestionForm.WHY if has_cue(question.text, Cue.WHY) else QuestionForm.OPEN
    first_word = " ".join(strip_discourse_markers(tokenize_text(question.text))[:1])
    if question.skill_tag is not SkillTag.ADVICE and first_word in OPEN_QUESTION_WORDS:
        return QuestionForm.OPEN
    if question.skill_tag is SkillTag.ADVICE or has_cue(question.text, Cue.CONSENT):
        return QuestionForm.PROPOSAL
    return QuestionForm.OPEN if has_cue(question.text, Cue.OPEN_WORD) else QuestionForm.CLOSED


def count_plain_questions(turn: TaggedTurn) -> int:
    """Count the open and closed questions that each expect an answer of their own."""
    return sum(
        1 + len(JOINED_QUESTION_PATTERN.findall(normalize_text(sentence.text)))
        for sentence in turn.select_sentences(*PLAIN_QUESTION_TAGS)
        if sentence.source.is_question
        # "Tell me more. What happened?" is one invitation.
        and not sentence.text.endswith(".")
        and sentence.kind not in (QuestionForm.CHECK, QuestionForm.PROPOSAL)
        and not _is_afterthought(sentence)
    )


def _is_afterthought(question: TaggedSentence) -> bool:
    words = tokenize_text(question.text)
    is_trailing_clause = words[0] in ("or", "if") and len(words) <= MAX_AFTERTHOUGHT_WORD_COUNT
    return is_trailing_clause or question.skill_tag is SkillTag.MINIMAL_ENCOURAGER
