import pytest

from tests.faults.generated_requests import (
    EXTREME_VALUES,
    generate_requests,
    replace_each_leaf,
    send_request,
)
from tests.privacy.route_cases import ROUTE_CASES


@pytest.fixture
def find_server_errors(app, populated_member, operator, create_caller):
    """Send a route generated requests, then one of them with each extreme value in each field."""
    document = app.openapi()
    values = populated_member.booking_values | populated_member.consultation_values
    known_ids = [str(value) for name, value in values.items() if name.endswith("_id")]
    callers = {
        "owner": populated_member,
        "operator": operator,
        "owners_professional": populated_member.professional,
    }

    async def find_route_errors(route):
        method, path = route.split()
        # A new session, because some routes revoke theirs.
        caller = await create_caller(callers[ROUTE_CASES[route].authorized_callers[0]].email)

        async def send_requests(requests):
            return [
                ((await send_request(caller.client, method, path, request)).status_code, request)
                for request in requests
            ]

        operation = document["paths"][path][method.lower()]
        requests = generate_requests(operation, document, known_ids)
        for request in requests:
            request["path"] = {name: values.get(name, id_) for name, id_ in request["path"].items()}
        results = await send_requests(requests)
        # An accepted request carries an extreme value furthest into the route.
        _, base_request = min(results, key=lambda result: (result[0], -len(str(result[1]))))
        for value in EXTREME_VALUES:
            results += await send_requests(replace_each_leaf(base_request, value))
        return [(route, request) for status, request in results if status >= 500]

    return find_route_errors


async def test_no_generated_request_causes_a_server_error(find_server_errors):
    # ROUTE_CASES lists every route. Deletion goes last, because it cancels the bookings.
    routes = sorted(ROUTE_CASES, key=lambda route: route == "POST /account/delete")

    assert [error for route in routes for error in await find_server_errors(route)] == []
