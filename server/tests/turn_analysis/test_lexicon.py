from sitwith.turn_analysis.cues import Cue
from sitwith.turn_analysis.enums import EmotionFamily
from sitwith.turn_analysis.lexicon import load_lexicon


def test_every_cue_has_phrases():
    assert set(Cue) <= set(load_lexicon("cues"))


def test_implied_emotions_belong_to_known_topics_and_concepts():
    known_keys = {*load_lexicon("topics"), *load_lexicon("concepts")}

    assert set(load_lexicon("implied_emotions")) <= known_keys


def test_implied_emotions_are_emotion_families():
    names = {name for names in load_lexicon("implied_emotions").values() for name in names}

    assert names <= set(EmotionFamily)
