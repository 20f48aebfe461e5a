def test_database_outage_is_a_503_in_the_error_shape(api_client, database_outage):
    response = api_client.get("/strategies")

    assert response.status_code == 503
    assert response.json() == {
        "code": "service_unavailable",
        "message": "Niyam is unavailable for a moment. Try again shortly.",
        "field_errors": {},
    }


def test_code_is_not_sent_while_redis_cannot_count_it(anonymous_client, redis_outage, mailoutbox):
    response = anonymous_client.post("/auth/email/request", {"email": "asha@example.com"})

    assert (response.status_code, response.data["code"]) == (503, "service_unavailable")
    assert mailoutbox == []


def test_order_book_loads_during_a_redis_outage(api_client, redis_outage):
    assert api_client.get("/orders").status_code == 200


def test_unknown_path_has_the_error_shape(anonymous_client):
    assert anonymous_client.get("/orders/not-an-id").json()["code"] == "not_found"


def test_unhandled_exception_has_the_error_shape(api_client, monkeypatch):
    monkeypatch.setattr("apps.operations.views.build_health_report", lambda: 1 / 0)
    api_client.raise_request_exception = False

    response = api_client.get("/health")

    assert (response.status_code, response.json()["code"]) == (500, "server_error")
