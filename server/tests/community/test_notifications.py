from tests.support.notifications import get_unread_counts, list_notifications, notify


def test_notification_holds_data_and_the_public_summary_of_its_actor(member, other_member):
    notify(member, actor=other_member)

    [notification] = list_notifications(member)

    assert notification["data"] == {"event": "join_approved", "villaName": "Villa Ipê"}
    assert notification["actor"] == {
        "id": other_member.id,
        "displayName": "Marina Costa",
        "region": "Londrina, PR",
        "role": "member",
    }


def test_own_action_notifies_nobody(member):
    notify(member, actor=member)

    assert list_notifications(member) == []


def test_block_stops_notifications_both_ways(member, other_member):
    member.put(f"/members/{other_member.id}/block")

    notify(member, actor=other_member)
    notify(other_member, actor=member)

    assert list_notifications(member) == list_notifications(other_member) == []


def test_block_deletes_earlier_notifications_from_that_member(member, other_member):
    notify(member, actor=other_member)

    member.put(f"/members/{other_member.id}/block")

    assert list_notifications(member) == []


def test_disabled_type_is_not_stored(member):
    member.put("/me/notification-settings", {"disabledTypes": ["villa"]})

    notify(member)

    assert list_notifications(member) == []


def test_settings_replace_the_disabled_types(member):
    member.put("/me/notification-settings", {"disabledTypes": ["villa"]})

    member.put("/me/notification-settings", {"disabledTypes": ["like", "comment", "like"]})

    assert member.get("/me/notification-settings").json == {"disabledTypes": ["comment", "like"]}


def test_marking_one_read_leaves_the_others_unread(member):
    notify(member)
    notify(member)

    member.put(f"/notifications/{list_notifications(member)[0]['id']}/read")

    assert [item["read"] for item in list_notifications(member)] == [True, False]


def test_marking_all_read_affects_only_the_caller(member, other_member):
    notify(member)
    notify(other_member)

    member.put("/notifications/read")

    assert get_unread_counts(member)["notificationCount"] == 0
    assert get_unread_counts(other_member)["notificationCount"] == 1
