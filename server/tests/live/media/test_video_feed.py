from io import BytesIO
from threading import Event

import av
import pytest

from dev.processes import wait_until
from sitwith.core.enums import Expression
from sitwith.live.media import router, session_media


@pytest.fixture
def video_session(account, start_audio_session):
    return start_audio_session(account, "video")


@pytest.fixture
def block_render():
    """A side effect that blocks a render until the test ends."""
    release_event = Event()
    yield lambda *arguments: release_event.wait() and b"late"
    release_event.set()


def get_initial_listening_url(session):
    return session.get_events("session_started")[0]["listeningVideoUrl"]


def test_a_reply_is_a_video_with_sound(video_session, http_client):
    response = http_client.get(video_session.take_turn()["clips"][0]["url"])

    with av.open(BytesIO(response.content)) as container:
        assert {stream.codec_context.name for stream in container.streams} == {"h264", "aac"}


def test_the_listening_video_is_longer_than_the_session(video_session, http_client):
    response = http_client.get(get_initial_listening_url(video_session))

    with av.open(BytesIO(response.content)) as container:
        assert container.duration / av.time_base > 10 * 60


def test_ranges_from_two_processes_form_one_clip(video_session, http_client, second_http_client):
    url = video_session.take_turn()["clips"][0]["url"]

    first_part = http_client.get(url, headers={"Range": "bytes=0-999"}).content
    second_part = second_http_client.get(url, headers={"Range": "bytes=1000-"}).content

    assert first_part + second_part == http_client.get(url).content


@pytest.mark.usefixtures("render_reply_clip", "render_listening_video")
class TestWithFakeRenderer:
    def test_the_listening_url_is_stable_while_the_expression_is(self, video_session):
        video_session.advance_time(5)

        reply = video_session.take_turn()

        assert reply["listeningVideoUrl"] == get_initial_listening_url(video_session)

    def test_the_listening_video_follows_the_emotion(
        self, video_session, reply_fields, http_client, render_listening_video
    ):
        reply_fields["emotion"] = Expression.WITHDRAWN

        http_client.get(video_session.take_turn()["listeningVideoUrl"])

        render_listening_video.assert_any_call("priya", Expression.WITHDRAWN)

    def test_a_resumed_session_keeps_the_expression(
        self, video_session, reply_fields, account, open_socket
    ):
        reply_fields["emotion"] = Expression.SAD
        reply = video_session.take_turn()

        event = open_socket(account).resume_session(video_session.session_id)

        assert event["listeningVideoUrl"] == reply["listeningVideoUrl"]

    @pytest.mark.parametrize(("pause_ms", "initial_expression"), [(0, "neutral"), (1200, "sad")])
    def test_clips_are_rendered_ahead_from_the_expression_on_screen(
        self, video_session, reply_fields, render_reply_clip, pause_ms, initial_expression
    ):
        reply_fields.update(emotion=Expression.SAD, pause_ms=pause_ms)

        video_session.take_turn()

        wait_until(lambda: len(render_reply_clip.call_args_list) == 2)
        initial_expressions = [call.args[-1] for call in render_reply_clip.call_args_list]
        assert initial_expressions == [initial_expression, "sad"]

    @pytest.fixture
    def failed_clip(self, video_session, render_reply_clip):
        render_reply_clip.side_effect = RuntimeError
        return video_session.take_turn()["clips"][0]

    def test_a_failed_render_is_reported(self, failed_clip, http_client):
        assert http_client.get(failed_clip["url"]).json()["code"] == "video_unavailable"

    def test_a_failed_render_leaves_the_audio(self, failed_clip, http_client):
        assert http_client.get(failed_clip["audioUrl"]).status_code == 200

    def test_the_session_continues_after_a_failed_render(
        self, failed_clip, video_session, http_client
    ):
        http_client.get(failed_clip["url"])

        assert video_session.send_heartbeat()["type"] == "heartbeat"

    def test_a_slow_render_leaves_the_audio(
        self, video_session, http_client, render_reply_clip, block_render, monkeypatch
    ):
        render_reply_clip.side_effect = block_render
        monkeypatch.setattr(router, "VIDEO_TIMEOUT_SECONDS", 0)

        clip = video_session.take_turn()["clips"][0]

        assert http_client.get(clip["url"]).json()["code"] == "video_unavailable"
        assert http_client.get(clip["audioUrl"]).status_code == 200

    def test_a_feed_that_cannot_start_is_a_refunded_server_error(
        self, account, start_audio_session, render_listening_video
    ):
        render_listening_video.side_effect = RuntimeError

        event = start_audio_session(account, "video").receive_until("ended")

        assert (event["reason"], event["detail"]) == ("error", "server_error")
        assert account.get_ledger_deltas() == [10, -3, 3]

    def test_a_feed_that_times_out_is_a_server_error(
        self, account, start_audio_session, render_listening_video, block_render, monkeypatch
    ):
        render_listening_video.side_effect = block_render
        monkeypatch.setattr(session_media, "FEED_START_TIMEOUT_SECONDS", 0)

        event = start_audio_session(account, "video").receive_until("ended")

        assert event["detail"] == "server_error"
