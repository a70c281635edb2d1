from sqlalchemy import text

from candeia.database import commit_transaction, db, run_after_commit


def test_failed_callback_does_not_stop_the_next(app):
    calls = []

    with app.app_context():
        run_after_commit(lambda: 1 / 0)
        run_after_commit(lambda: calls.append("second"))
        commit_transaction()

    assert calls == ["second"]


def test_statements_have_a_timeout(app):
    with app.app_context():
        assert db.session.scalar(text("SHOW statement_timeout")) == "20s"
