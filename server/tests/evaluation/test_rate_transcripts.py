import json
import subprocess
import sys

from dev.processes import SERVER_DIRECTORY

TRANSCRIPT = {
    "approach": "person_centred",
    "turns": [
        {"speaker": "client", "text": "I’m so tired of it all at work."},
        {"speaker": "user", "text": "You should ask for a week off."},
        {"speaker": "client", "text": "Maybe."},
        {"speaker": "user", "text": ""},
    ],
}


def run_command(*transcripts):
    return subprocess.run(
        [sys.executable, "-m", "evaluation.rate_transcripts"],
        input="\n".join(map(json.dumps, transcripts)),
        cwd=SERVER_DIRECTORY,
        capture_output=True,
        text=True,
    )


def test_command_writes_one_line_of_items_per_transcript():
    result = run_command(TRANSCRIPT, {"approach": "cbt", "turns": []})

    first_line, second_line = map(json.loads, result.stdout.splitlines())
    assert [
        (item["turnIndex"], item["skillTag"], item["rating"]) for item in first_line["items"]
    ] == [
        (1, "advice", 2),
        (3, "silence", 3),
    ]
    assert second_line == {"items": []}


def test_invalid_line_is_reported_with_its_number_and_field():
    result = run_command({"approach": "cbt", "turns": []}, {"approach": "unknown", "turns": []})

    assert (result.returncode, result.stderr[:28]) == (1, "Line 2 is invalid. approach:")
