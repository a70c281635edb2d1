from io import BytesIO

import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import ExifTags, Image

from tests.support.photos import build_jpeg, post_photo, upload_photo


def download_image(client, path, size="full"):
    return Image.open(BytesIO(client.get(f"/media/{path}?size={size}").data))


def build_camera_exif():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "S"}
    return exif


def test_rotated_camera_photo_is_stored_upright_and_resized(member):
    path = upload_photo(member, size=(4000, 3000), exif=build_camera_exif())

    assert download_image(member, path).size == (1200, 1600)


@pytest.mark.parametrize("size", ["full", "thumbnail"])
def test_all_metadata_is_removed(member, size):
    path = upload_photo(
        member, exif=build_camera_exif(), comment="home", xmp=b"<x/>", icc_profile=b"profile"
    )

    segment_names = [name for name, _ in download_image(member, path, size).applist]

    assert segment_names == ["APP0"]


def test_thumbnail_fits_320_pixels(member):
    path = upload_photo(member, size=(1600, 1200))

    assert download_image(member, path, "thumbnail").size == (320, 240)


def test_cmyk_photo_becomes_rgb(member):
    assert download_image(member, upload_photo(member, mode="CMYK", color=0)).mode == "RGB"


def test_repeated_upload_stores_one_photo(member, media_directory):
    paths = {upload_photo(member) for _ in range(4)}

    assert (len(paths), len(list(media_directory.rglob("full-*")))) == (1, 1)


def test_same_bytes_from_two_owners_get_different_paths(member, other_member):
    assert upload_photo(member) != upload_photo(other_member)


@pytest.mark.parametrize(
    ("build_content", "expected_code"),
    [
        (lambda: b"plain text", "not_a_jpeg"),
        (lambda: build_jpeg(size=(800, 600))[:-2000], "image_truncated"),
        (lambda: build_jpeg(size=(4000, 3000))[:-2000], "image_truncated"),
        (lambda: build_jpeg().ljust(5 * 1024 * 1024 + 1), "file_too_large"),
        (lambda: build_jpeg().ljust(20 * 1024 * 1024), "file_too_large"),
        (lambda: build_jpeg(size=(7100, 7100), mode="L"), "image_too_many_pixels"),
    ],
)
def test_unacceptable_file_is_refused_with_its_own_code(member, build_content, expected_code):
    assert post_photo(member, build_content()).json["code"] == expected_code


def test_missing_file_part_is_a_field_error(member):
    assert member.post("/media", data={}).json["fieldErrors"] == {"file": "required"}


def test_text_in_the_file_part_is_a_field_error(member):
    assert list(member.post("/media", data={"file": "text"}).json["fieldErrors"]) == ["file"]


@given(index=st.integers(0, 700), replacement=st.binary(min_size=1, max_size=8))
def test_corrupt_jpeg_never_causes_a_server_error(member, index, replacement):
    content = bytearray(build_jpeg(exif=build_camera_exif()))
    content[index : index + len(replacement)] = replacement

    assert post_photo(member, bytes(content)).status_code in (201, 422)


def test_upload_past_the_rate_limit_is_refused(monkeypatch, member):
    monkeypatch.setattr("candeia.media.routes.UPLOAD_LIMIT", "1/day")
    upload_photo(member)

    assert post_photo(member, build_jpeg(color="red")).json["code"] == "rate_limited"
