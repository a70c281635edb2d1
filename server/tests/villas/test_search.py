import math

import pytest
from hypothesis import given
from hypothesis import strategies as st

from candeia.regions.schemas import GeoPoint
from candeia.villas.search import calculate_bounding_box
from tests.support.clients import create_member
from tests.support.villas import LONDRINA, create_villa, join_villa

APUCARANA, MARINGA, CURITIBA, RECIFE = "4101408", "4115200", "4106902", "2611606"
CAMBE, CORNELIO_PROCOPIO, UMUARAMA, CIANORTE = "4103701", "4106407", "4128104", "4105508"


def search_villas(client, **parameters):
    return client.get("/villas", query_string=parameters).json


def calculate_chord_distance_km(first, second):
    """A reference that shares no formula with the server: the chord between unit vectors."""

    def convert_to_vector(point):
        lat, lng = math.radians(point["lat"]), math.radians(point["lng"])
        return math.cos(lat) * math.cos(lng), math.cos(lat) * math.sin(lng), math.sin(lat)

    return 2 * 6371 * math.asin(math.dist(convert_to_vector(first), convert_to_vector(second)) / 2)


@pytest.mark.parametrize(
    ("region_id", "radius", "expected_distances"),
    [
        (APUCARANA, 50, [41]),
        (CORNELIO_PROCOPIO, 50, []),
        (CORNELIO_PROCOPIO, 100, [54]),
        (MARINGA, 100, [80]),
        (CIANORTE, 200, [152]),
        (UMUARAMA, 200, []),
    ],
)
def test_distance_from_londrina(member, coordinator, region_id, radius, expected_distances):
    create_villa(coordinator, regionId=region_id)

    page = search_villas(member, radius=radius)

    distances = [villa["distanceKm"] for villa in page["items"]]
    references = [
        calculate_chord_distance_km(page["center"], item["geo"]) for item in page["items"]
    ]
    assert distances == pytest.approx(expected_distances, abs=1)
    assert distances == pytest.approx(references, abs=0.06)


def test_pages_are_nearest_first(member, coordinator):
    for region_id in (APUCARANA, LONDRINA, CAMBE, CAMBE):
        create_villa(coordinator, regionId=region_id)

    first_page = search_villas(member, limit=2)
    second_page = search_villas(member, limit=2, cursor=first_page["nextCursor"])

    regions = [villa["region"] for villa in first_page["items"] + second_page["items"]]
    assert regions == ["Londrina, PR", "Cambé, PR", "Cambé, PR", "Apucarana, PR"]


def test_device_position_is_rounded_and_replaces_the_region(member, coordinator):
    create_villa(coordinator, regionId=RECIFE)

    page = search_villas(member, lat=-8.051234, lng=-34.884321)

    assert (page["center"], len(page["items"])) == ({"lat": -8.05, "lng": -34.88}, 1)


def test_own_villa_is_listed_at_any_distance(member, coordinator):
    join_villa(member, coordinator, create_villa(coordinator, regionId=RECIFE))

    assert [villa["region"] for villa in member.get("/me/villas").json["items"]] == ["Recife, PE"]


def test_member_without_a_region_is_asked_for_one(app):
    page = search_villas(create_member(app, region_id=None))

    assert page["fieldErrors"] == {"lat": "region_required"}


@pytest.mark.parametrize(
    ("parameters", "expected_field"),
    [
        ({"lat": 91, "lng": 0}, "lat"),
        ({"lat": 0, "lng": -181}, "lng"),
        ({"lat": "north", "lng": 0}, "lat"),
        ({"lat": "nan", "lng": 0}, "lat"),
        ({"lat": 0}, "lng"),
        ({"radius": 201}, "radius"),
        ({"radius": "nan"}, "radius"),
    ],
)
def test_invalid_search_names_the_field(member, parameters, expected_field):
    assert list(search_villas(member, **parameters)["fieldErrors"]) == [expected_field]


def test_query_count_does_not_grow_with_the_page(member, coordinator, record_queries):
    query_counts = []
    for _ in range(3):
        create_villa(coordinator)
        with record_queries() as statements:
            search_villas(member)
        query_counts.append(len(statements))

    assert len(set(query_counts)) == 1


@given(
    lat=st.floats(-90, 90),
    lng=st.floats(-180, 180),
    lat_offset=st.floats(-2, 2),
    lng_offset=st.floats(-6, 6),
)
def test_bounding_box_contains_every_point_of_the_circle(lat, lng, lat_offset, lng_offset):
    point = {
        "lat": min(90, max(-90, lat + lat_offset)),
        "lng": (lng + lng_offset + 180) % 360 - 180,
    }
    radius_km = calculate_chord_distance_km({"lat": lat, "lng": lng}, point) + 0.01

    box = calculate_bounding_box(GeoPoint(lat=lat, lng=lng), radius_km)

    assert box["south"] <= point["lat"] <= box["north"]
    assert box["west"] <= point["lng"] <= box["east"]
