import pytest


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


def test_update_without_a_body_changes_nothing(member):
    assert member.patch("/me").json["displayName"] == "Ana Souza"
