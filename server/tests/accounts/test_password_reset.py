import re
from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from tests.support.clients import create_member


@pytest.fixture
def reset_url(anonymous, member, sent_mail):
    anonymous.post("/auth/reset", {"email": member.email})
    return re.search(r"http://\S+", sent_mail[0].body).group()


def submit_password(client, url, password="a new password", confirmation=None):
    return client.post(url, data={"password": password, "confirmation": confirmation or password})


def test_link_sets_a_new_password(anonymous, member, reset_url):
    submit_password(anonymous, reset_url)

    credentials = {"email": member.email, "password": "a new password"}
    assert anonymous.post("/auth/signin", credentials).status_code == 200


def test_reset_signs_every_device_out(anonymous, member, reset_url):
    submit_password(anonymous, reset_url)

    assert member.get("/me").status_code == 401


def test_link_works_once(anonymous, reset_url):
    assert [submit_password(anonymous, reset_url).status_code for _ in range(2)] == [200, 410]


def test_opening_the_link_does_not_consume_it(anonymous, reset_url):
    assert [anonymous.get(reset_url).status_code for _ in range(2)] == [200, 200]


def test_link_expires_after_an_hour(anonymous, reset_url):
    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=61)):
        assert "This link no longer works" in anonymous.get(reset_url).text


def test_page_reports_different_passwords(anonymous, reset_url):
    response = submit_password(anonymous, reset_url, confirmation="another password")

    assert "The two passwords are different." in response.text


def test_page_reports_a_short_password(anonymous, reset_url):
    assert "Use between 8 and 128" in submit_password(anonymous, reset_url, "short").text


def test_unknown_address_gets_the_same_answer_and_no_mail(anonymous, member, sent_mail):
    known = anonymous.post("/auth/reset", {"email": member.email})
    unknown = anonymous.post("/auth/reset", {"email": "nobody@example.com"})

    assert (known.status_code, known.data) == (unknown.status_code, unknown.data)
    assert [message.recipients for message in sent_mail] == [[member.email]]


def test_mail_is_in_the_members_language(app, anonymous, sent_mail):
    anonymous.post("/auth/reset", {"email": create_member(app, language="pt-BR").email})

    assert sent_mail[0].subject == "Redefina sua senha do Candeia"


def test_sixth_request_within_an_hour_is_refused(anonymous):
    body = {"email": "nobody@example.com"}

    statuses = [anonymous.post("/auth/reset", body).status_code for _ in range(6)]

    assert statuses == [204] * 5 + [429]


def test_page_after_a_reset_links_to_the_app(anonymous, reset_url):
    assert 'href="candeia://">Open Candeia</a>' in submit_password(anonymous, reset_url).text
