import jwt


def test_sign_out_revokes_the_token(account):
    account.delete("/auth/tokens/current")

    assert account.get("/me").status_code == 401


def test_token_expires_after_180_days(account, clock):
    clock.advance_time(days=180)

    assert account.get("/me").status_code == 401


def test_token_with_another_signature_is_refused(account):
    claims = jwt.decode(account.token, options={"verify_signature": False})
    token = jwt.encode(
        claims, jwt.Key.from_secret("another-secret-0123456789-abcdefghijk", "HS256")
    )

    response = account.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")
