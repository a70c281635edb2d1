from flask_mail import Message


class RecordingMailer:
    """Keeps each message and prints its text, so that a link in it can be opened."""

    def __init__(self) -> None:
        self.messages: list[Message] = []

    def send(self, message: Message) -> None:
        self.messages.append(message)
        print(f"Mail to {message.recipients[0]}: {message.subject}\n{message.body}", flush=True)
