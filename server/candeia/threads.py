from collections.abc import Callable
from typing import Any, ParamSpec, TypeVar

from gevent import get_hub

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def run_in_thread(
    function: Callable[Parameters, Result], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> Result:
    """Run CPU-bound work in gevent's thread pool, so that the process serves other requests."""

    def capture_outcome() -> Any:
        # gevent prints the traceback of an exception that leaves a pool thread, even a handled one.
        try:
            return function(*args, **kwargs)
        except Exception as error:
            return error

    outcome: Result | Exception = get_hub().threadpool.apply(capture_outcome)
    if isinstance(outcome, Exception):
        raise outcome
    return outcome
