import logging
from dataclasses import dataclass
from email.message import EmailMessage
from pathlib import Path
from urllib.parse import quote

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class FakeMailer:
    """Logs each message, and keeps a recipient's latest one in `<address>.txt`."""

    outbox_directory: Path

    def send_message(self, message: EmailMessage) -> None:
        text = f"{message['Subject']}\n\n{message.get_content()}"
        self.outbox_directory.mkdir(parents=True, exist_ok=True)
        path = self.outbox_directory / f"{quote(message['To'], safe='@')}.txt"
        path.write_text(text, encoding="utf-8")
        logger.warning("Mail to %s was not sent:\n%s", message["To"], text)
