"""Walks every route as each kind of caller. Each area states its rules in a `rules_*.py`."""

import re
from importlib import import_module
from pathlib import Path
from uuid import uuid4

import pytest

from candeia.accounts.access import Access
from tests.support.clients import ApiClient, create_member

RULES = {
    route: rule
    for file in sorted(Path(__file__).parent.glob("rules_*.py"))
    for route, rule in import_module(f"tests.access.{file.stem}").RULES.items()
}
EXPECTED_DENIALS = {
    Access.PUBLIC: {},
    Access.SIGNED_IN: {"anonymous": "unauthorized"},
    Access.ACTIVE_PLAN: {"anonymous": "unauthorized", "inactive": "plan_inactive"},
    Access.STAFF: {"anonymous": "unauthorized", "inactive": "staff_only", "member": "staff_only"},
}


def get_denial_code(client, route):
    method, url_pattern = route.split()
    if url_pattern == "/auth/refresh":
        client = ApiClient(client.app, client.refresh_token)
    response = client.request(method, re.sub("<[^>]+>", str(uuid4()), url_pattern))
    assert response.status_code < 500
    return response.json["code"] if response.status_code in (401, 403) else None


def test_every_route_has_a_stated_rule(app):
    routes = {
        f"{method} {url_rule.rule}"
        for url_rule in app.url_map.iter_rules()
        for method in url_rule.methods - {"HEAD", "OPTIONS"}
    }

    assert routes == set(RULES)


def test_every_member_resource_is_stated_private_or_shared():
    unstated_routes = [
        route
        for route, rule in RULES.items()
        if "<" in route
        and rule.access in (Access.SIGNED_IN, Access.ACTIVE_PLAN)
        and not (rule.build_private_url or rule.shared_because)
    ]

    assert unstated_routes == []


@pytest.mark.parametrize("route", RULES)
def test_route_denies_exactly_the_callers_that_its_rule_excludes(
    app, route, anonymous, member, staff
):
    inactive = create_member(app, plan_status="expired")
    callers = {"anonymous": anonymous, "inactive": inactive, "member": member, "staff": staff}

    codes = {name: get_denial_code(client, route) for name, client in callers.items()}

    denials = {name: code for name, code in codes.items() if code}
    assert denials == EXPECTED_DENIALS[RULES[route].access]


@pytest.mark.parametrize("route", [route for route in RULES if RULES[route].build_private_url])
def test_private_resource_answers_404_to_another_member(route, member, other_member):
    rule = RULES[route]
    url = rule.build_private_url(member)

    response = other_member.request(route.split()[0], url, rule.body)

    assert response.status_code == 404
