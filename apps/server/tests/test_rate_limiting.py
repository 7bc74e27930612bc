import pytest


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"sign_in_rate_limit": "2/hour", "sync_rate_limit": "1/hour"})


def test_sign_in_over_the_limit_is_refused_with_retry_after(client):
    responses = [client.post("/auth/google", json={"idToken": "any"}) for _ in range(3)]
    assert [response.status_code for response in responses] == [200, 200, 429]
    assert 1 <= int(responses[-1].headers["Retry-After"]) <= 3600


def test_sync_over_the_limit_is_refused_with_retry_after(device):
    device.sync_page()
    response = device.post_sync()
    assert response.status_code == 429
    assert 1 <= int(response.headers["Retry-After"]) <= 3600


def test_sync_limit_is_per_account(device, other_user_device):
    device.sync_page()
    assert other_user_device.post_sync().status_code == 200
