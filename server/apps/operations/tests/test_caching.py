from apps.accounts.sessions import create_session


def test_response_with_tokens_is_not_cacheable(client, user):
    body = {"refresh_token": create_session(user).refresh_token}

    response = client.post("/auth/refresh", body, content_type="application/json")

    assert (response.status_code, response["Cache-Control"]) == (200, "no-store")


def test_response_with_user_data_is_not_cacheable(api_client):
    response = api_client.get("/strategies")

    assert (response.status_code, response["Cache-Control"]) == (200, "no-store")
