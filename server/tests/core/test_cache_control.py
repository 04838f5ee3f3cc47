def test_response_with_user_content_is_not_cacheable(account):
    assert account.get("/reflections").headers["Cache-Control"] == "no-store"


def test_portrait_stays_cacheable(http_client):
    assert "max-age" in http_client.get("/clients/priya/portrait").headers["Cache-Control"]
