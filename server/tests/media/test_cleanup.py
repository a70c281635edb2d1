from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from candeia.media import tasks
from tests.support.community import create_post, send_report
from tests.support.entities import create_record
from tests.support.photos import upload_photo


def run_cleanup_on_days(*day_offsets):
    for day_offset in day_offsets:
        with time_machine.travel(datetime.now(UTC) + timedelta(days=day_offset)):
            tasks.remove_unreferenced_media.delay()


def is_stored(member, path):
    return member.get(f"/media/{path}").status_code == 200


@pytest.mark.parametrize(("day_offset", "expected"), [(29, True), (31, False)])
def test_unreferenced_photo_is_kept_for_30_days(member, day_offset, expected):
    path = upload_photo(member)

    run_cleanup_on_days(0, day_offset)

    assert is_stored(member, path) is expected


def test_cleanup_removes_the_files_of_every_batch(member, media_directory, monkeypatch):
    monkeypatch.setattr(tasks, "BATCH_SIZE", 2)
    for color in ("red", "green", "blue"):
        upload_photo(member, color=color)

    run_cleanup_on_days(0, 31)

    assert list(media_directory.rglob("*.jpg")) == []


@pytest.mark.parametrize("create_reference", [create_record, create_post])
def test_referenced_photo_is_kept(member, create_reference):
    path = upload_photo(member)
    create_reference(member, photoPath=path)

    run_cleanup_on_days(0, 31)

    assert is_stored(member, path)


def test_photo_of_an_open_report_outlives_its_post(member, other_member):
    path = upload_photo(member)
    post_id = create_post(member, photoPath=path)
    send_report(other_member, post_id)
    member.delete(f"/posts/{post_id}")

    run_cleanup_on_days(0, 31)

    assert is_stored(member, path)


def test_reference_between_two_runs_restarts_the_period(member):
    path = upload_photo(member)
    run_cleanup_on_days(0)
    member.delete(f"/records/{create_record(member, photoPath=path)}")

    run_cleanup_on_days(31)

    assert is_stored(member, path)


def test_second_upload_restarts_the_period(member):
    path = upload_photo(member)
    run_cleanup_on_days(0)
    upload_photo(member)

    run_cleanup_on_days(31)

    assert is_stored(member, path)
