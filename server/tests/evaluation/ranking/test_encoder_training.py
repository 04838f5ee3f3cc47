from evaluation.ranking.encoder_examples import Query, vectorize_examples
from evaluation.ranking.encoder_training import train_encoder


def test_encoder_learns_which_reply_a_word_calls_for():
    entries = [{"id:sleep": 1.0}, {"id:money": 1.0}]
    queries = [Query({"night": 1.0}, [0]), Query({"wage": 1.0}, [1])] * 20
    encoder = train_encoder([vectorize_examples(entries, queries)])
    sleep_score, money_score = (
        encoder.encode(item) @ encoder.encode({"night": 1.0}) for item in entries
    )
    assert sleep_score > money_score
