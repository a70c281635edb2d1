from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from candeia.mail.tasks import drain_outbox, send_queued_mail
from tests.support.clients import run_concurrently
from tests.support.outages import simulate_outage
from tests.support.tickets import build_message, create_ticket
from tests.support.villas import create_villa

REPLY_SUBJECT = "Candeia support replied to you"


def send_reply(member, staff):
    assert staff.post(f"/staff{create_ticket(member)}/messages", build_message()).status_code == 204


def list_subjects(sent_mail):
    return [message.subject for message in sent_mail]


@pytest.fixture
def queued_reply(member, staff):
    with simulate_outage(send_queued_mail, "delay"):
        send_reply(member, staff)


def test_reply_written_while_the_broker_is_down_is_mailed_later(queued_reply, sent_mail):
    drain_outbox.delay()

    assert list_subjects(sent_mail) == [REPLY_SUBJECT]


def test_decision_that_smtp_refused_is_mailed_later(app, member, sent_mail):
    with simulate_outage(app.extensions["services"].mailer, "send"):
        create_villa(member)

    drain_outbox.delay()

    assert list_subjects(sent_mail) == ["You are now the coordinator of Villa Ipê"]


def test_sent_mail_is_not_sent_again(member, staff, sent_mail):
    send_reply(member, staff)

    drain_outbox.delay()

    assert list_subjects(sent_mail) == [REPLY_SUBJECT]


def test_concurrent_drains_send_a_mail_once(queued_reply, sent_mail):
    run_concurrently([drain_outbox.delay] * 6)

    assert list_subjects(sent_mail) == [REPLY_SUBJECT]


@pytest.mark.parametrize(("day_count", "expected_count"), [(6, 1), (8, 0)])
def test_mail_is_kept_for_seven_days(queued_reply, sent_mail, day_count, expected_count):
    with time_machine.travel(datetime.now(UTC) + timedelta(days=day_count)):
        drain_outbox.delay()

    assert len(sent_mail) == expected_count
