"""Schemathesis sends seeded valid and invalid requests to each route, with real ids in its path."""

import pytest
import schemathesis
from hypothesis import HealthCheck, given, seed, settings
from schemathesis import GenerationMode

from daycatch.api.app import declare_api

SCHEMA = schemathesis.openapi.from_dict(declare_api().openapi())
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
DELETIONS = [operation for operation in OPERATIONS if operation.method == "delete"]
# A deletion removes what other routes need, so each one starts with new resources.
OPERATION_GROUPS = [
    [operation for operation in OPERATIONS if operation.method != "delete"],
    *([operation] for operation in DELETIONS),
]
EXAMPLE_COUNT = 25


def send_generated_requests(parent, operation, resource_ids):
    strategy = operation.as_strategy()
    if operation.body or operation.query:
        strategy |= operation.as_strategy(generation_mode=GenerationMode.NEGATIVE)

    @seed(1)
    @settings(
        max_examples=EXAMPLE_COUNT,
        deadline=None,
        database=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(strategy)
    def send_case(case):
        parameters = case.path_parameters or {}
        case.path_parameters = {
            name: resource_ids.get(name, parameters[name]) for name in parameters
        }
        request = case.as_transport_kwargs(base_url="http://testserver")
        options = {name: request.get(name) for name in ("params", "json", "files")}

        response = parent.send_request(request["method"], request["url"], **options)

        assert response.status_code < 500, operation.label

    send_case()


@pytest.mark.parametrize("operations", OPERATION_GROUPS, ids=lambda group: group[0].label)
def test_generated_requests_cause_no_server_error(dana, resource_ids, operations):
    for operation in operations:
        send_generated_requests(dana, operation, resource_ids)
