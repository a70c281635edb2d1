from flask import Response, request


def forbid_caching(response: Response) -> Response:
    """A phone's HTTP cache is on disk and outlives a sign-out. The app has caches of its own."""
    if request.endpoint != "static":
        response.headers["Cache-Control"] = "no-store"
    return response
