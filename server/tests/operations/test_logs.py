import json
import logging
import sys

from candeia.logs import RedactingFormatter

PRIVATE_TEXT = "Bento cried today"


def format_log(message, arguments=(), exc_info=None, **extra):
    record = logging.LogRecord("test", logging.ERROR, "", 0, message, arguments, exc_info)
    record.__dict__.update(extra)
    return RedactingFormatter().format(record)


def test_log_holds_the_type_of_an_exception_but_not_its_message():
    try:
        raise ValueError(PRIVATE_TEXT)
    except ValueError:
        line = format_log("failed", exc_info=sys.exc_info())

    assert json.loads(line)["exc_info"].endswith("ValueError")
    assert PRIVATE_TEXT not in line


def test_log_holds_no_query_string():
    line = format_log("Error handling request %s", ("/villas?lat=-23.31&lng=-51.16",))

    assert json.loads(line)["message"] == "Error handling request /villas"


def test_log_of_a_failed_task_holds_neither_its_arguments_nor_its_error():
    context = {"exc": PRIVATE_TEXT, "args": PRIVATE_TEXT}

    assert PRIVATE_TEXT not in format_log("Task raised: %(exc)s", (context,), data=context)
