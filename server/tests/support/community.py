from uuid import uuid4

from candeia.realtime.events import socketio


def send_post(client, **fields):
    return client.post("/posts", {"id": str(uuid4()), "text": "Fractions clicked."} | fields)


def create_post(client, **fields):
    response = send_post(client, **fields)
    assert response.status_code == 201, response.json
    return response.json["id"]


def get_group(client, index=0):
    return client.get("/groups").json["items"][index]


def create_question(client, text="Should I correct b and d?", group_index=0):
    return create_post(client, text=text, groupId=get_group(client, group_index)["id"])


def send_comment(client, post_id, **fields):
    return client.post(f"/posts/{post_id}/comments", {"id": str(uuid4()), "text": "Nice!"} | fields)


def create_comment(client, post_id, **fields):
    return send_comment(client, post_id, **fields).json["id"]


def list_texts(client, url, **query):
    return [item["text"] for item in client.get(url, query_string=query).json["items"]]


def send_report(client, target_id, target_type="post", reason="spam"):
    body = {"targetType": target_type, "targetId": target_id, "reason": reason}
    return client.post("/reports", body)


def open_conversation(client, other_client):
    return client.post("/conversations", {"memberId": other_client.id}).json["id"]


def connect_socket(client, token=None):
    return socketio.test_client(client.app, auth={"token": token or client.access_token})


def send_message(socket, conversation_id, **fields):
    payload = {"id": str(uuid4()), "conversationId": conversation_id, "text": "Hello"} | fields
    return socket.emit("message:send", payload, callback=True)


def take_events(socket, name):
    """Return the payloads of `name`, and discard every event received so far."""
    return [event["args"][0] for event in socket.get_received() if event["name"] == name]
