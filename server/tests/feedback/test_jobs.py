from dataclasses import replace

import pytest

from sitwith.feedback.generator import RubricFeedbackGenerator
from sitwith.feedback.jobs import GENERATE_TASK_NAME, MAX_RUN_COUNT


class FakeFeedbackGenerator(RubricFeedbackGenerator):
    """Calls `on_run` before it generates."""

    def __init__(self):
        self.run_count = 0
        self.on_run = lambda: None

    def generate_feedback(self, record):
        self.run_count += 1
        self.on_run()
        return super().generate_feedback(record)


def raise_error():
    raise RuntimeError("generation failed")


def kill_worker():
    raise SystemExit


@pytest.fixture
def generator():
    return FakeFeedbackGenerator()


@pytest.fixture
def services(services, generator):
    return replace(services, feedback_generator=generator)


@pytest.fixture
def failed_review(pending_review, generator, run_tasks):
    generator.on_run = raise_error
    run_tasks()
    return pending_review


@pytest.fixture
def enqueue_stale_jobs(celery_app, clock):
    def advance_and_enqueue(seconds):
        clock.advance_time(seconds=seconds)
        celery_app.tasks["feedback.enqueue_stale_jobs"]()

    return advance_and_enqueue


def test_ending_session_enqueues_task_with_only_its_id(pending_review, task_queue):
    assert list(task_queue.pending_tasks) == [(GENERATE_TASK_NAME, (pending_review.session_id,))]


def test_polling_enqueues_nothing_more(pending_review, task_queue):
    pending_review.poll_feedback()
    pending_review.poll_feedback(retry=True)

    assert len(task_queue.pending_tasks) == 1


def test_duplicate_task_after_completion_does_nothing(review, celery_app, generator):
    celery_app.tasks[GENERATE_TASK_NAME](review.session_id)

    assert generator.run_count == 1


def test_duplicate_task_during_run_does_nothing(pending_review, celery_app, generator, run_tasks):
    generator.on_run = lambda: celery_app.tasks[GENERATE_TASK_NAME](pending_review.session_id)

    run_tasks()

    assert generator.run_count == 1


def test_session_deleted_during_run_stays_deleted(pending_review, account, generator, run_tasks):
    generator.on_run = lambda: account.delete(pending_review.path)

    run_tasks()

    assert account.get(pending_review.path).status_code == 404


def test_generator_error_sets_feedback_failed(failed_review):
    assert failed_review.get_session_state() == "feedback_failed"


def test_polling_failed_feedback_uses_no_retry(failed_review):
    feedback = failed_review.poll_feedback()

    assert (feedback["status"], feedback["retriesRemaining"]) == ("failed", 3)


def test_retry_generates_feedback(failed_review, generator, run_tasks):
    generator.on_run = lambda: None

    failed_review.poll_feedback(retry=True)
    run_tasks()

    assert failed_review.poll_feedback()["status"] == "ready"


def test_repeated_retry_request_uses_one_retry(failed_review):
    failed_review.poll_feedback(retry=True)

    assert failed_review.poll_feedback(retry=True)["retriesRemaining"] == 2


def test_retry_is_free(failed_review, account, run_tasks):
    balance = account.get_balance()

    failed_review.poll_feedback(retry=True)
    run_tasks()

    assert account.get_balance() == balance


def test_fourth_retry_is_refused(failed_review, run_tasks):
    for _ in range(3):
        failed_review.poll_feedback(retry=True)
        run_tasks()

    feedback = failed_review.poll_feedback(retry=True)

    assert (feedback["status"], feedback["retriesRemaining"]) == ("failed", 0)


def test_lost_message_is_enqueued_again(pending_review, task_queue, enqueue_stale_jobs, run_tasks):
    task_queue.pending_tasks.clear()

    enqueue_stale_jobs(seconds=60)
    run_tasks()

    assert pending_review.get_session_state() == "feedback_ready"


def test_recent_job_is_not_enqueued_again(pending_review, task_queue, enqueue_stale_jobs):
    enqueue_stale_jobs(seconds=5)

    assert len(task_queue.pending_tasks) == 1


def test_finished_job_is_not_enqueued_again(review, task_queue, enqueue_stale_jobs):
    enqueue_stale_jobs(seconds=3600)

    assert len(task_queue.pending_tasks) == 0


def test_job_of_dead_worker_completes_without_using_retry(
    pending_review, generator, enqueue_stale_jobs, run_tasks
):
    generator.on_run = kill_worker
    with pytest.raises(SystemExit):
        run_tasks()
    generator.on_run = lambda: None

    enqueue_stale_jobs(seconds=60)
    run_tasks()

    feedback = pending_review.poll_feedback()
    assert (feedback["status"], feedback["retriesRemaining"]) == ("ready", 3)


def test_job_that_kills_every_worker_fails(
    pending_review, generator, enqueue_stale_jobs, run_tasks
):
    generator.on_run = kill_worker
    for _ in range(MAX_RUN_COUNT):
        with pytest.raises(SystemExit):
            run_tasks()
        enqueue_stale_jobs(seconds=60)

    run_tasks()

    assert pending_review.get_session_state() == "feedback_failed"
