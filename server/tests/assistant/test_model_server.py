"""Runs against a local HTTP fake of the chat-completions protocol, not against a model."""

import json
from contextlib import suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event, Thread

import pytest

from tests.support.assistant import ask_question, describe_day, get_cited_titles, get_history
from tests.support.library import SEEDS_TEXT, build_lesson, grant_lessons, import_owned_files

QUESTION = "When does a seed sprout?"
ACCOUNT = "we planted beans in cups and watered them"
MODEL_DRAFT = {"title": "Beans", "subject": "science", "body": "We planted and watered beans."}


class CompletionHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        fake = self.server
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        fake.requests.append({"path": self.path, "body": body})
        fake.stopped.wait(fake.delay_seconds)
        with suppress(ConnectionError):
            self.send_response(fake.status)
            self.end_headers()
            for byte in fake.body:
                self.wfile.write(bytes([byte]))
                fake.stopped.wait(fake.byte_delay_seconds)

    def log_message(self, *_arguments):
        pass


def build_completion(content):
    text = content if isinstance(content, str) else json.dumps(content)
    return json.dumps({"choices": [{"message": {"role": "assistant", "content": text}}]}).encode()


@pytest.fixture
def model_server(app, member, monkeypatch):
    import_owned_files(member, {"a.md": build_lesson()})
    fake = ThreadingHTTPServer(("127.0.0.1", 0), CompletionHandler)
    fake.requests, fake.stopped = [], Event()
    fake.status, fake.delay_seconds, fake.byte_delay_seconds = 200, 0, 0
    fake.body = build_completion({"answer": "Give it water, and watch together."})
    Thread(target=fake.serve_forever, args=(0.01,)).start()
    url = f"http://127.0.0.1:{fake.server_port}"
    monkeypatch.setattr(app.extensions["settings"], "assistant_model_url", url)
    yield fake
    fake.stopped.set()
    fake.shutdown()
    fake.server_close()


def test_model_writes_the_answer_and_retrieval_cites(member, model_server):
    output = {"answer": "Give it water.", "citations": [{"lessonTitle": "Invented"}]}
    model_server.body = build_completion(output)

    reply = ask_question(member, QUESTION).json

    assert (reply["text"], get_cited_titles(reply)) == ("Give it water.", ["How seeds grow"])


def test_model_gets_passages_of_owned_lessons_only(member, model_server):
    import_owned_files(member, {"b.md": build_lesson("A seed sprouts in secret.", title="Seeds")})
    grant_lessons(member, "How seeds grow")

    ask_question(member, QUESTION)

    prompt = json.loads(model_server.requests[0]["body"]["messages"][1]["content"])
    assert [passage["lesson"] for passage in prompt["passages"]] == ["How seeds grow"]


def test_model_is_not_asked_when_no_lesson_applies(member, model_server):
    ask_question(member, "Who won the World Cup?")

    assert model_server.requests == []


@pytest.mark.parametrize("suffix", ["/", "/v1", "/v1/chat/completions"])
def test_each_form_of_the_url_reaches_the_endpoint(app, member, model_server, suffix):
    app.extensions["settings"].assistant_model_url += suffix

    ask_question(member, QUESTION)

    assert model_server.requests[0]["path"] == "/v1/chat/completions"


def test_model_writes_the_draft_even_inside_a_code_fence(member, model_server):
    model_server.body = build_completion(f"<think>…</think>```json\n{json.dumps(MODEL_DRAFT)}\n```")

    assert describe_day(member, ACCOUNT).json["draft"] == MODEL_DRAFT


@pytest.mark.parametrize(
    "body",
    [
        b"<html>",
        b'{"choices": []}',
        build_completion('{"answer": "cut off'),
        build_completion({"answer": " "}),
        build_completion({"answer": "It takes 12 days."}),
        build_completion({"answer": "See https://example.com"}),
    ],
    ids=["not JSON", "no choice", "truncated", "empty", "invented number", "invented link"],
)
def test_invalid_answer_is_replaced_by_the_built_in_one(member, model_server, body):
    model_server.body = body

    assert ask_question(member, QUESTION).json["text"] == SEEDS_TEXT


@pytest.mark.parametrize(
    "fields",
    [{"subject": "botany"}, {"title": "a" * 121}, {"body": "We sang songs at the lovely zoo."}],
)
def test_invalid_draft_is_replaced_by_the_built_in_one(member, model_server, fields):
    model_server.body = build_completion(MODEL_DRAFT | fields)

    draft = describe_day(member, ACCOUNT).json["draft"]

    assert draft["body"] == "We planted beans in cups and watered them."


@pytest.mark.parametrize(
    ("behaviour", "code"),
    [
        ({"status": 500}, "assistant_unavailable"),
        ({"delay_seconds": 30}, "assistant_timeout"),
        ({"byte_delay_seconds": 0.1}, "assistant_timeout"),
    ],
    ids=["failing", "slow", "trickling"],
)
def test_failure_is_an_error_that_stores_and_counts_nothing(
    app, member, model_server, monkeypatch, behaviour, code
):
    monkeypatch.setattr(app.extensions["settings"], "assistant_model_timeout_seconds", 1)
    vars(model_server).update(behaviour)

    response = ask_question(member, QUESTION)

    assert response.json["code"] == code
    assert get_history(member) == {"items": [], "nextCursor": None, "remainingRequestCount": 50}
