import smtplib
import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

from akilda.settings import ProductionWorkerSettings

SMTP_TIMEOUT_SECONDS = 30


class Mailer(Protocol):
    def send_message(self, message: EmailMessage) -> None:
        """Deliver `message`, or raise `OSError`."""


@dataclass(frozen=True)
class SmtpMailer:
    settings: ProductionWorkerSettings

    def send_message(self, message: EmailMessage) -> None:
        settings = self.settings
        message["From"] = settings.mail_from
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        with smtplib.SMTP(
            settings.smtp_host, settings.smtp_port, timeout=SMTP_TIMEOUT_SECONDS
        ) as smtp:
            if settings.smtp_starttls:
                smtp.starttls(context=ssl.create_default_context())
            if settings.smtp_username:
                smtp.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            smtp.send_message(message)
