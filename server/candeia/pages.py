"""Helpers for the few HTML pages that the server renders."""

from flask import Response, render_template, request

from candeia.schemas import Language


def get_request_language() -> Language:
    best_match = request.accept_languages.best_match(["en", "pt-BR", "pt"], "en")
    return Language.ENGLISH if best_match == "en" else Language.PORTUGUESE


def render_page(template_name: str, status: int = 200, **context: object) -> Response:
    return Response(
        render_template(template_name, **context),
        status,
        headers={
            "Content-Security-Policy": (
                "default-src 'none'; style-src 'self'; img-src 'self'; font-src 'self'; "
                "form-action 'self'; frame-ancestors 'none'"
            ),
            "Referrer-Policy": "no-referrer",
        },
    )
