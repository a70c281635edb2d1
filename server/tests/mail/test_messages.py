import socket
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller
from flask_mail import Message

from candeia.mail.messages import MailContent, send_mail
from candeia.mail.smtp import SmtpMailer


def test_user_text_stays_text_in_html_mail(app, sent_mail):
    text = '<img src=x onerror=alert(1)> & "aspas"\n🌱'

    with app.app_context():
        send_mail("ana@example.com", "en", MailContent(subject="Hi", paragraphs=[text]))

    assert "&lt;img src=x onerror=alert(1)&gt; &amp; &#34;aspas&#34;\n🌱" in sent_mail[0].html
    assert text in sent_mail[0].body


def test_line_break_in_a_subject_adds_no_header(app, sent_mail):
    with app.app_context():
        send_mail("ana@example.com", "en", MailContent("Hi\r\nBcc: x@example.com", []))

    assert sent_mail[0].subject == "Hi Bcc: x@example.com"


def test_smtp_mailer_delivers_to_an_smtp_server(app):
    received = []

    class Handler:
        async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
            received.append(message_from_bytes(envelope.content, policy=policy.default))
            return "250 OK"

    with socket.create_server(("127.0.0.1", 0)) as probe:
        port = probe.getsockname()[1]
    server = Controller(Handler(), hostname="127.0.0.1", port=port)
    mailer = SmtpMailer(host="127.0.0.1", port=port, use_tls=False, username=None, password=None)

    server.start()
    try:
        with app.app_context():
            mailer.send(Message("Lição", ["ana@example.com"], "Olá", sender="app@example.com"))
    finally:
        server.stop()

    assert [message["Subject"] for message in received] == ["Lição"]
