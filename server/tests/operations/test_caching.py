from tests.support.photos import upload_photo


def test_json_is_not_cached(member):
    assert member.get("/sync?cursor=0").headers["Cache-Control"] == "no-store"


def test_photo_is_not_cached(member):
    with member.get(f"/media/{upload_photo(member)}") as response:
        assert response.headers["Cache-Control"] == "no-store"
