import pytest

from tests.support.clients import ApiClient


def test_region_sets_the_label_and_the_centre(member):
    account = member.patch("/me", {"regionId": "2611606"}).json

    assert (account["region"], account["geo"]) == (
        "Recife, PE",
        {"lat": -8.05389, "lng": -34.88111},
    )


def test_omitted_fields_keep_their_values(member):
    account = member.patch("/me", {"displayName": "  Ana   Maria "}).json

    assert (account["displayName"], account["region"]) == ("Ana Maria", "Londrina, PR")


@pytest.mark.parametrize(
    ("body", "expected_errors"),
    [
        ({"displayName": "  "}, {"displayName": "required"}),
        ({"displayName": None}, {"displayName": "required"}),
        ({"regionId": "0"}, {"regionId": "unknown_region"}),
        ({"planStatus": "active"}, {"planStatus": "unknown_field"}),
    ],
)
def test_invalid_update_names_the_field(member, body, expected_errors):
    assert member.patch("/me", body).json["fieldErrors"] == expected_errors


def test_command_creates_a_staff_account(app, anonymous):
    arguments = ["staff", "create", "--email", "Rita@Example.com", "--password", "long enough"]
    app.test_cli_runner().invoke(args=arguments)

    credentials = {"email": "rita@example.com", "password": "long enough"}
    access_token = anonymous.post("/auth/signin", credentials).json["accessToken"]
    assert ApiClient(app, access_token).get("/me").json["role"] == "staff"


def test_command_reports_a_registered_email(app, member):
    arguments = ["staff", "create", "--email", member.email, "--password", "long enough"]

    result = app.test_cli_runner().invoke(args=arguments)

    assert (result.exit_code, result.output) == (1, "Error: email is already registered\n")
