from uuid import uuid4


def build_message(text="The lesson does not open.", **fields):
    return {"id": str(uuid4()), "text": text} | fields


def build_ticket(**fields):
    return build_message(topic="materials", appVersion="1.0.0", unsentChangeCount=2) | fields


def create_ticket(member, **fields):
    """Return the URL of a new ticket."""
    return f"/tickets/{member.post('/tickets', build_ticket(**fields)).json['id']}"
