def ask_question(member, text, **fields):
    return member.post("/assistant", {"mode": "question", "text": text, **fields})


def describe_day(member, text, **fields):
    return member.post("/assistant", {"mode": "record", "text": text, **fields})


def get_history(member, query=""):
    return member.get(f"/assistant/history?{query}").json


def get_cited_titles(reply):
    return [citation["lessonTitle"] for citation in reply["citations"]]
