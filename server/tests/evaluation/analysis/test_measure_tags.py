from evaluation.analysis.measure_tags import Mismatch, find_mismatches, load_labelled_turns
from sitwith.core.enums import SkillTag


def test_find_mismatches_lists_only_wrongly_tagged_turns(tmp_path):
    path = tmp_path / "turns.jsonl"
    path.write_text(
        '{"text": "", "skillTag": "silence"}\n'
        '{"text": "How did that feel?", "skillTag": "open_question"}\n'
        '{"text": "Mm.", "skillTag": "advice", "previousClientText": "I left."}\n'
    )

    mismatches = find_mismatches(load_labelled_turns(path))

    assert mismatches["As typed"] == [Mismatch("Mm.", SkillTag.ADVICE, SkillTag.MINIMAL_ENCOURAGER)]
