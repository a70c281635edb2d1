from tests.support.notifications import list_notifications
from tests.support.tickets import build_message, build_ticket, create_ticket


def list_messages(client, ticket_url):
    return [(entry["from"], entry["text"]) for entry in client.get(ticket_url).json["messages"]]


def test_staff_see_the_app_version_and_the_unsent_change_count(member, staff):
    ticket = staff.get(f"/staff{create_ticket(member)}").json

    assert (ticket["appVersion"], ticket["unsentChangeCount"]) == ("1.0.0", 2)


def test_retried_ticket_is_stored_once(member):
    ticket = build_ticket()

    for _ in range(2):
        member.post("/tickets", ticket)

    assert list_messages(member, f"/tickets/{ticket['id']}") == [("user", ticket["text"])]


def test_status_follows_who_wrote_last(member, staff):
    url = create_ticket(member)

    staff.post(f"/staff{url}/messages", build_message("Try now."))
    status_after_reply = member.get(url).json["status"]
    member.post(f"{url}/messages", build_message("Still closed."))

    assert (status_after_reply, member.get(url).json["status"]) == ("answered", "open")


def test_reply_is_notified_and_mailed_as_text(member, staff, sent_mail):
    url = create_ticket(member)

    staff.post(f"/staff{url}/messages", build_message("Tap <Refresh> & wait."))

    assert [item["targetPath"] for item in list_notifications(member)] == [url]
    assert "Tap &lt;Refresh&gt; &amp; wait." in sent_mail[0].html


def test_reply_written_before_a_colleagues_is_refused(member, staff):
    url = create_ticket(member)
    last_message_id = member.get(url).json["messages"][-1]["id"]
    staff.post(f"/staff{url}/messages", build_message("First.", lastMessageId=last_message_id))

    response = staff.post(f"/staff{url}/messages", build_message(lastMessageId=last_message_id))

    assert (response.status_code, len(list_messages(member, url))) == (409, 2)


def test_closed_ticket_takes_no_message(member, staff):
    url = create_ticket(member)
    member.post(f"{url}/close")

    assert staff.post(f"/staff{url}/messages", build_message()).json["code"] == "ticket_closed"


def test_queue_is_oldest_first_and_filtered(member, staff):
    for text, topic in (("First", "plan"), ("Other topic", "other"), ("Second", "plan")):
        create_ticket(member, text=text, topic=topic)
    member.post(f"{create_ticket(member, topic='plan')}/close")

    items = staff.get("/staff/tickets?topic=plan&status=open").json["items"]

    assert [ticket["excerpt"] for ticket in items] == ["First", "Second"]
