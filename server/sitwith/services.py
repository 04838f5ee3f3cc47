"""The services that the API and the worker depend on, and their production implementations."""

from dataclasses import dataclass

from threadpoolctl import threadpool_limits

from sitwith.accounts.mail import Mailer, SmtpMailer
from sitwith.billing.stores.configuration import build_store_verifiers
from sitwith.billing.stores.verifier import StoreVerifiers
from sitwith.core.clock import Clock, SystemClock
from sitwith.core.database import Database
from sitwith.core.settings import Settings
from sitwith.core.task_queue import CeleryTaskQueue, TaskQueue, create_celery_app
from sitwith.feedback.generator import FeedbackGenerator, RubricFeedbackGenerator
from sitwith.feedback.language_model_generator import LanguageModelFeedbackGenerator
from sitwith.language_model.adapter import LanguageModel
from sitwith.simulation.language_model_reply_generator import LanguageModelReplyGenerator
from sitwith.simulation.reply_generator import AuthoredReplyGenerator, ReplyGenerator
from sitwith.speech.flite import FliteSynthesizer
from sitwith.speech.moonshine import MoonshineTranscriber
from sitwith.speech.speech_server import SpeechServerSynthesizer
from sitwith.speech.synthesis import SpeechSynthesizer
from sitwith.speech.transcription import Transcriber


@dataclass(frozen=True)
class Services:
    clock: Clock
    database: Database
    task_queue: TaskQueue
    mailer: Mailer
    store_verifiers: StoreVerifiers
    reply_generator: ReplyGenerator
    feedback_generator: FeedbackGenerator
    transcriber: Transcriber
    speech_synthesizer: SpeechSynthesizer


def build_language_model(settings: Settings) -> LanguageModel | None:
    if settings.language_model_url is None or settings.language_model_name is None:
        return None
    api_key = settings.language_model_api_key
    return LanguageModel(
        str(settings.language_model_url),
        settings.language_model_name,
        api_key.get_secret_value() if api_key else None,
    )


def build_services(settings: Settings) -> Services:
    # The models' matrices are small, and OpenBLAS's other threads busy-wait after each product.
    threadpool_limits(limits=1, user_api="blas")
    clock = SystemClock()
    language_model = build_language_model(settings)
    return Services(
        clock=clock,
        database=Database(str(settings.database_url)),
        task_queue=CeleryTaskQueue(create_celery_app(settings)),
        mailer=SmtpMailer(settings.smtp_url, settings.mail_from),
        store_verifiers=build_store_verifiers(settings, clock),
        reply_generator=(
            LanguageModelReplyGenerator(language_model)
            if language_model
            else AuthoredReplyGenerator()
        ),
        feedback_generator=(
            LanguageModelFeedbackGenerator(language_model)
            if language_model
            else RubricFeedbackGenerator()
        ),
        transcriber=MoonshineTranscriber(settings.transcription_model_directory),
        speech_synthesizer=(
            SpeechServerSynthesizer(str(settings.speech_synthesis_url))
            if settings.speech_synthesis_url
            else FliteSynthesizer()
        ),
    )
