import pytest


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("sao paulo", "São Paulo"),
        ("  LONDRINA ", "Londrina"),
        ("santa barbara doeste", "Santa Bárbara d'Oeste"),
        ("Santa Bárbara d’Oeste", "Santa Bárbara d'Oeste"),
        ("santa barbara d oeste", "Santa Bárbara d'Oeste"),
        ("Brasi\u0301lia", "Brasília"),
    ],
)
def test_search_ignores_case_accents_and_apostrophes(member, query, expected_name):
    response = member.get("/regions", query_string={"query": query})

    assert response.json["items"][0]["name"] == expected_name


def test_state_narrows_a_name_that_several_states_have(member):
    items = member.get("/regions", query_string={"query": "Bom Jesus, RS"}).json["items"]

    assert [(item["name"], item["state"]) for item in items] == [("Bom Jesus", "RS")]


def test_query_without_letters_matches_nothing(member):
    assert member.get("/regions?query=%25").json["items"] == []
