import schemathesis
from hypothesis import HealthCheck, settings

from dev.export_openapi import OPENAPI_PATH

schema = schemathesis.openapi.from_path(OPENAPI_PATH)


@schema.parametrize()
@settings(max_examples=30, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))
def test_generated_request_causes_no_server_error(case, account, api_url, path_parameters):
    # A generated id never exists, so each case is sent again with the ids of a real session.
    real_parameters = {name: path_parameters[name] for name in path_parameters if name in case.path}
    for parameters in (case.path_parameters, {**case.path_parameters, **real_parameters}):
        case.path_parameters = parameters

        response = case.call(base_url=api_url, headers=account.headers)

        assert response.status_code < 500, case.as_curl_command()
