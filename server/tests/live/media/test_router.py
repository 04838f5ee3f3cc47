import re

import pytest

from sitwith.live.media.urls import URL_LIFETIME


@pytest.fixture
def clip_url(voice_session):
    return voice_session.take_turn()["clips"][0]["url"]


def test_a_clip_is_served_without_a_bearer_token(clip_url, http_client):
    response = http_client.get(clip_url)

    assert (response.status_code, response.headers["Content-Type"]) == (200, "audio/wav")


def test_a_url_holds_only_identifiers(voice_session):
    reply = voice_session.take_turn()

    assert re.fullmatch(
        rf"/media/turns/{reply['turnId']}/clips/0/audio\.wav\?expires=\d+&signature=[0-9a-f]{{64}}",
        reply["clips"][0]["url"],
    )


def test_another_process_serves_the_same_audio(clip_url, http_client, second_http_client):
    content = second_http_client.get(clip_url).raise_for_status().content

    assert content == http_client.get(clip_url).content


def test_a_clip_can_be_played_after_the_session_ends(clip_url, voice_session, second_http_client):
    voice_session.end_session()

    assert second_http_client.get(clip_url).status_code == 200


def test_a_cached_clip_of_a_deleted_session_is_not_found(clip_url, voice_session, account):
    voice_session.end_session()

    account.delete(f"/sessions/{voice_session.session_id}")

    assert account.get(clip_url).status_code == 404


def test_a_url_expires(clip_url, http_client, clock):
    clock.advance_time(seconds=URL_LIFETIME.seconds)

    assert http_client.get(clip_url).json()["code"] == "media_url_invalid"


@pytest.mark.parametrize(
    ("part", "replacement"),
    [("clips/0", "clips/1"), ("expires=", "expires=9"), ("signature=", "signature=é")],
)
def test_an_altered_url_is_refused(clip_url, http_client, part, replacement):
    assert http_client.get(clip_url.replace(part, replacement)).status_code == 403


@pytest.mark.parametrize(
    ("byte_range", "expected_slice"),
    [
        ("0-1", slice(0, 2)),
        ("100-", slice(100, None)),
        ("-50", slice(-50, None)),
        ("100-99999999", slice(100, None)),
        ("-99999999", slice(None)),
    ],
)
def test_a_range_is_served(clip_url, http_client, byte_range, expected_slice):
    content = http_client.get(clip_url).content
    offsets = range(len(content))[expected_slice]

    response = http_client.get(clip_url, headers={"Range": f"bytes={byte_range}"})

    assert (response.status_code, response.content) == (206, content[expected_slice])
    assert response.headers["Content-Range"] == f"bytes {offsets[0]}-{offsets[-1]}/{len(content)}"


@pytest.mark.parametrize("byte_range", ["99999999-", "-0"])
def test_a_range_outside_the_clip_is_unsatisfiable(clip_url, http_client, byte_range):
    assert http_client.get(clip_url, headers={"Range": f"bytes={byte_range}"}).status_code == 416


@pytest.mark.parametrize(
    "headers",
    [{"Range": "bytes=0-1,5-6"}, {"Range": "bytes=-"}, {"Range": "bytes=0-1", "If-Range": '"old"'}],
)
def test_an_unsupported_or_outdated_range_gets_the_whole_clip(clip_url, http_client, headers):
    assert http_client.get(clip_url, headers=headers).status_code == 200
