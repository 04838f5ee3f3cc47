"""Everything about one case that ranking can compute before a turn."""

from collections.abc import Sequence

from sitwith.clients.case_schema import Case
from sitwith.clients.labelled_sessions import LabelledSession
from sitwith.simulation.ranking.entry_table import EntryTable
from sitwith.simulation.ranking.precedents import Precedents
from sitwith.simulation.ranking.term_index import TermIndex
from sitwith.simulation.ranking.terms import extract_terms
from sitwith.simulation.ranking.text_encoder import TextEncoder, list_entry_fields
from sitwith.turn_analysis.normalization import extract_content_stems


class RankingIndex:
    def __init__(
        self, case: Case, sessions: Sequence[LabelledSession], encoder: TextEncoder
    ) -> None:
        self.table = table = EntryTable(case)
        self.encoder = encoder
        self.precedents = Precedents(sessions, table, encoder)
        fields, subjects, phrases = [], [], []
        # One pass reads each text's terms while they are still in the text caches.
        for entry in table.entries:
            fields.append(list_entry_fields(entry))
            terms = extract_terms(entry.utterance.text)
            subjects.append(terms.subject)
            phrases.append(terms.phrases)
        self.vectors = encoder.encode_unit_vectors(fields)
        self.subjects, self.phrases = TermIndex(subjects), TermIndex(phrases)
        self.prompts = TermIndex(
            [frozenset(extract_content_stems(" ".join(texts))) for texts in table.load_prompts()]
        )
