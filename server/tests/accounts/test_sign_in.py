from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlmodel import select

from sitwith.accounts import sign_in_codes
from sitwith.accounts.models import SignInCode

EMAIL = "sam@example.com"


@pytest.fixture
def request_code(http_client, smtp_receiver):
    def send_request(email=EMAIL):
        http_client.post("/auth/codes", json={"email": email}).raise_for_status()
        return smtp_receiver.codes_by_email[EMAIL]

    return send_request


@pytest.fixture
def submit_code(http_client):
    return lambda code, email=EMAIL: http_client.post(
        "/auth/tokens", json={"email": email, "code": code}
    ).json()


def build_incorrect_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def test_emailed_code_gives_a_working_token(http_client, request_code, submit_code):
    token = submit_code(request_code())["token"]

    response = http_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["email"] == EMAIL


def test_address_is_compared_trimmed_and_in_lower_case(request_code, submit_code):
    first_user_id = submit_code(request_code())["userId"]

    code = request_code("  Sam@Example.COM ")

    assert submit_code(code, "SAM@example.com\n")["userId"] == first_user_id


def test_curly_apostrophe_in_an_address_is_straightened(http_client, smtp_receiver):
    http_client.post("/auth/codes", json={"email": "sam.o’brien@example.com"})

    assert "sam.o'brien@example.com" in smtp_receiver.codes_by_email


@pytest.mark.parametrize("template", ["{} {}", " {}{}\n", "{}-{}", "{}\u00a0{}"])
def test_pasted_code_can_hold_separators(request_code, submit_code, template):
    code = request_code()

    assert "token" in submit_code(template.format(code[:3], code[3:]))


def test_incorrect_code_is_refused(request_code, submit_code):
    assert submit_code(build_incorrect_code(request_code()))["code"] == "code_incorrect"


def test_code_of_another_address_is_refused(request_code, submit_code):
    assert submit_code(request_code(), "alex@example.com")["code"] == "code_expired"


def test_code_works_at_ten_minutes(request_code, submit_code, clock):
    code = request_code()
    clock.advance_time(minutes=10)

    assert "token" in submit_code(code)


def test_code_expires_after_ten_minutes(request_code, submit_code, clock):
    code = request_code()
    clock.advance_time(minutes=10, seconds=1)

    assert submit_code(code)["code"] == "code_expired"


def test_code_works_once(request_code, submit_code):
    code = request_code()
    submit_code(code)

    assert submit_code(code)["code"] == "code_expired"


def test_new_code_voids_the_previous_code(request_code, submit_code, monkeypatch):
    monkeypatch.setattr(sign_in_codes, "generate_code", iter(["111111", "222222"]).__next__)
    previous_code = request_code()
    request_code()

    assert submit_code(previous_code)["code"] == "code_incorrect"


def test_fifth_attempt_can_succeed(request_code, submit_code):
    code = request_code()
    for _ in range(4):
        submit_code(build_incorrect_code(code))

    assert "token" in submit_code(code)


def test_sixth_attempt_is_refused_even_when_correct(request_code, submit_code):
    code = request_code()
    for _ in range(5):
        submit_code(build_incorrect_code(code))

    assert submit_code(code)["code"] == "code_attempts_exceeded"


def test_concurrent_guesses_share_five_attempts(request_code, submit_code):
    incorrect_code = build_incorrect_code(request_code())

    with ThreadPoolExecutor(20) as executor:
        errors = list(executor.map(submit_code, [incorrect_code] * 20))

    assert [error["code"] for error in errors].count("code_incorrect") == 5


def test_stored_code_row_holds_neither_code_nor_address(request_code, db_session):
    code = request_code()

    stored_values = db_session.exec(select(SignInCode)).one().model_dump().values()

    assert {code, EMAIL}.isdisjoint(stored_values)


def test_sixth_code_for_an_address_in_an_hour_is_refused(http_client, request_code):
    for _ in range(5):
        request_code()

    response = http_client.post("/auth/codes", json={"email": EMAIL})

    assert (response.status_code, response.json()["code"]) == (429, "code_rate_limited")


def test_address_limit_resets_after_an_hour(request_code, submit_code, clock):
    for _ in range(5):
        request_code()
    clock.advance_time(hours=1)

    assert "token" in submit_code(request_code())


def test_ip_address_gets_300_codes_in_an_hour(http_client, db_session, settings, clock):
    for index in range(300):
        email = f"student{index}@example.com"
        sign_in_codes.store_code(
            db_session, settings.jwt_secret, email, "testclient", "123456", clock.get_time()
        )

    response = http_client.post("/auth/codes", json={"email": EMAIL})

    assert "300 codes per IP address" in response.json()["message"]


@pytest.mark.parametrize(
    "email",
    ["", "sam", "sam@", "a@example.com\r\nBcc: b@example.com", "=?utf-8?q?=0A?=@example.com"],
)
def test_invalid_address_is_refused(http_client, email):
    response = http_client.post("/auth/codes", json={"email": email})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


def test_periodic_task_deletes_codes_older_than_an_hour(
    request_code, clock, celery_app, db_session
):
    request_code()
    clock.advance_time(minutes=61)

    celery_app.tasks["accounts.delete_expired_credentials"]()

    assert db_session.exec(select(SignInCode)).all() == []
