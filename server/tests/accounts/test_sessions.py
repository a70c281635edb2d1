from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from tests.support.clients import PASSWORD, ApiClient, create_member, run_concurrently


def sign_up(client, **fields):
    body = {"email": "maria@example.com", "password": PASSWORD, "acceptsTerms": True}
    return client.post("/auth/signup", body | fields)


def sign_in(client, email, password=PASSWORD):
    return client.post("/auth/signin", {"email": email, "password": password})


def refresh_tokens(client):
    return ApiClient(client.app, client.refresh_token).post("/auth/refresh")


def test_new_account_has_no_plan(app, anonymous):
    access_token = sign_up(anonymous).json["accessToken"]

    assert ApiClient(app, access_token).get("/me").json["planStatus"] == "none"


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"email": "maria"}, {"email": "invalid_email"}),
        ({"email": "ma\x00ria@example.com"}, {"email": "invalid_character"}),
        ({"password": "short"}, {"password": "too_short"}),
        ({"password": "x" * 129}, {"password": "too_long"}),
        ({"password": "surrogate \ud800"}, {"password": "invalid_character"}),
        ({"acceptsTerms": False}, {"acceptsTerms": "terms_not_accepted"}),
        ({"role": "staff"}, {"role": "unknown_field"}),
    ],
)
def test_invalid_sign_up_names_the_field(anonymous, fields, expected_errors):
    response = sign_up(anonymous, **fields)

    assert (response.status_code, response.json["fieldErrors"]) == (422, expected_errors)


def test_email_cannot_be_registered_again_in_another_case(anonymous):
    sign_up(anonymous)

    response = sign_up(anonymous, email="MARIA@example.com")

    assert (response.status_code, response.json["code"]) == (409, "email_taken")


def test_sign_in_ignores_case_and_spaces_around_the_email(anonymous):
    sign_up(anonymous)

    assert sign_in(anonymous, " Maria@Example.com ").status_code == 200


def test_password_matches_in_either_unicode_form(anonymous):
    sign_up(anonymous, password="coração de mãe")

    response = sign_in(anonymous, "maria@example.com", "corac\u0327a\u0303o de ma\u0303e")

    assert response.status_code == 200


def test_wrong_password_and_unknown_email_answer_the_same(anonymous, member):
    wrong_password = sign_in(anonymous, member.email, "not the password")
    unknown_email = sign_in(anonymous, "nobody@example.com")

    assert (wrong_password.status_code, wrong_password.json) == (401, unknown_email.json)


def test_eleventh_sign_in_within_a_minute_is_refused(anonymous, member):
    statuses = [sign_in(anonymous, member.email, "guess").status_code for _ in range(11)]

    assert statuses == [401] * 10 + [429]


def test_sign_in_limit_of_one_email_leaves_others_unaffected(anonymous, member, other_member):
    for _ in range(11):
        sign_in(anonymous, member.email, "guess")

    assert sign_in(anonymous, other_member.email).status_code == 200


def test_suspended_account_cannot_sign_in(app, anonymous):
    suspended = create_member(app, suspended_at=datetime.now(UTC))

    response = sign_in(anonymous, suspended.email)

    assert (response.status_code, response.json["code"]) == (403, "account_suspended")


def test_access_token_expires(member):
    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=16)):
        assert member.get("/me").status_code == 401


def test_refresh_token_can_be_used_again(member):
    assert [refresh_tokens(member).status_code for _ in range(2)] == [200, 200]


def test_sign_out_revokes_both_tokens(member):
    member.post("/auth/signout")

    assert (member.get("/me").status_code, refresh_tokens(member).status_code) == (401, 401)


def test_sign_out_leaves_another_device_signed_in(app, anonymous, member):
    other_device = ApiClient(app, sign_in(anonymous, member.email).json["accessToken"])

    member.post("/auth/signout")

    assert other_device.get("/me").status_code == 200


@pytest.mark.parametrize("token", ["garbage", "a.b.c", "two words"])
def test_malformed_token_answers_401(app, token):
    response = ApiClient(app, token).get("/me")

    assert (response.status_code, response.json["code"]) == (401, "unauthorized")


def test_refresh_token_is_not_an_access_token(app, member):
    assert ApiClient(app, member.refresh_token).get("/me").status_code == 401


def test_malformed_json_is_a_validation_error(anonymous):
    response = anonymous.post("/auth/signin", data="{", content_type="application/json")

    assert (response.status_code, response.json["code"]) == (422, "validation_failed")


def test_sign_in_fails_when_the_password_changes_during_its_check(monkeypatch, anonymous, member):
    body = {"currentPassword": PASSWORD, "newPassword": "a new password"}

    def accept_after_change(_password_hash, _password):
        run_concurrently([lambda: member.put("/me/password", body)])
        return True

    monkeypatch.setattr("candeia.accounts.sessions.verify_password", accept_after_change)

    assert sign_in(anonymous, member.email).status_code == 401
