"""Mails password links. The request is stored, because the broker does not redeliver."""

import logging
from dataclasses import dataclass
from datetime import timedelta
from email.message import EmailMessage

from celery import Celery
from sqlalchemy import func, select, update

from akilda.database import Database
from akilda.editors.authentication import issue_password_token
from akilda.editors.mail import Mailer
from akilda.editors.models import EditorRow

logger = logging.getLogger(__name__)

SEND_LINKS_TASK_NAME = "editors.send_password_links"
POLL_INTERVAL = timedelta(minutes=1)
RETRY_DELAY = timedelta(minutes=3)
MAX_ATTEMPT_COUNT = 10


@dataclass(frozen=True)
class LinkTemplate:
    subject: str
    introduction: str
    lifetime_hours: int


INVITATION = LinkTemplate(
    "Akılda editör daveti", "Akılda’ya editör olarak davet edildiniz.", lifetime_hours=72
)
PASSWORD_RESET = LinkTemplate(
    "Akılda parolanızı yenileyin",
    "Parolanızı yenileme isteği aldık. Siz istemediyseniz bu iletiyi yok sayın.",
    lifetime_hours=1,
)


def build_link_message(editor: EditorRow, admin_url: str) -> EmailMessage:
    """Replace the editor's password token, which only this message holds in plain text."""
    template = PASSWORD_RESET if editor.has_password else INVITATION
    token = issue_password_token(editor, timedelta(hours=template.lifetime_hours))
    message = EmailMessage()
    message["To"] = editor.email
    message["Subject"] = template.subject
    # Browsers do not send the fragment, so the token stays out of access logs.
    message.set_content(
        f"Merhaba {editor.name},\n\n{template.introduction}\n\n"
        f"Parolanızı belirlemek için bu bağlantıyı açın:\n"
        f"{admin_url.rstrip('/')}/set-password#{token}\n\n"
        f"Bağlantı {template.lifetime_hours} saat geçerlidir ve bir kez kullanılabilir.\n"
    )
    return message


def send_next_link(database: Database, mailer: Mailer, admin_url: str) -> bool:
    """Try to mail one due link, and return whether there was one."""
    with database.begin() as session:
        editor = session.scalar(
            select(EditorRow)
            .where(EditorRow.is_active, EditorRow.password_link_due_at <= func.now())
            .where(EditorRow.password_link_attempt_count < MAX_ATTEMPT_COUNT)
            .limit(1)
            .with_for_update(key_share=True)
        )
        if editor is None:
            return False
        # The retry is scheduled first, so that it also follows a worker that dies while sending.
        retry_at = session.scalar(select(func.now() + RETRY_DELAY))
        editor.password_link_due_at = retry_at
        editor.password_link_attempt_count += 1
        message = build_link_message(editor, admin_url)
    try:
        mailer.send_message(message)
    except OSError as error:
        logger.error(
            "Attempt %d of %d to mail editor %s failed: %s",
            editor.password_link_attempt_count,
            MAX_ATTEMPT_COUNT,
            editor.id,
            error,
        )
        return True
    with database.begin() as session:
        # A request made during the delivery has another due time, and stays.
        request = update(EditorRow).filter_by(id=editor.id, password_link_due_at=retry_at)
        session.execute(request.values(password_link_due_at=None))
    return True


def send_due_links(database: Database, mailer: Mailer, admin_url: str) -> None:
    while send_next_link(database, mailer, admin_url):
        pass


def register_editor_tasks(
    celery: Celery, database: Database, mailer: Mailer, admin_url: str
) -> None:
    @celery.task(name=SEND_LINKS_TASK_NAME, shared=False)
    def run_send_links() -> None:
        send_due_links(database, mailer, admin_url)

    celery.add_periodic_task(POLL_INTERVAL.total_seconds(), run_send_links.s())


def request_password_link(database: Database, celery: Celery, email: str) -> None:
    """Have a link mailed to `email`, unless no active editor has that address."""
    with database.begin() as session:
        session.execute(
            update(EditorRow)
            .filter_by(email=email, is_active=True)
            .values(password_link_due_at=func.now(), password_link_attempt_count=0)
        )
    celery.send_task(SEND_LINKS_TASK_NAME, retry=False)
