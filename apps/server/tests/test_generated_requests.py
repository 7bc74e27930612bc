"""Requests that Schemathesis generates from the OpenAPI documents, valid and invalid."""

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given
from hypothesis import settings as configure_hypothesis
from hypothesis import strategies as st
from requests import Request

from akilda.admin import ADMIN_PATH, create_admin_api
from akilda.app import create_api
from dev.api_client import Device
from dev.editors import create_editor_if_missing, sign_in_editor
from dev.server_process import UNREACHABLE_RATE_LIMIT

EXAMPLE_COUNT = 25


def list_operations(api, prefix):
    schema = schemathesis.openapi.from_dict(api.openapi())
    operations = [result.ok() for result in schema.get_all_operations()]
    return [
        pytest.param(item, prefix, id=f"{item.method} {prefix}{item.path}") for item in operations
    ]


def send_case(client, case, prefix):
    """Send `case` with the credentials of `client` instead of the generated ones."""
    arguments = case.as_transport_kwargs(base_url=f"{client.base_url}{prefix}")
    del arguments["cookies"]
    arguments["headers"].pop("Authorization", None)
    # Schemathesis builds arguments for Requests, which also encodes the invalid ones.
    request = Request(**arguments).prepare()
    return client.request(
        request.method, request.url, headers=request.headers, content=request.body
    )


@pytest.fixture
def settings(settings):
    limit_names = [name for name in type(settings).model_fields if name.endswith("_rate_limit")]
    limits = dict.fromkeys(limit_names, UNREACHABLE_RATE_LIMIT)
    return settings.model_copy(update={**limits, "celery_broker_url": "memory://"})


@pytest.mark.parametrize(
    ("operation", "prefix"),
    [*list_operations(create_api(), ""), *list_operations(create_admin_api(), ADMIN_PATH)],
)
def test_generated_request_causes_no_server_error(
    client, database, import_files, operation, prefix
):
    import_files()
    create_editor_if_missing(database)
    sign_in_editor(client)
    client.headers.update(Device(client, "ayse").headers)

    @configure_hypothesis(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(st.one_of([operation.as_strategy(mode) for mode in schemathesis.GenerationMode]))
    def send_request(case):
        assert send_case(client, case, prefix).status_code < 500

    send_request()
