from dataclasses import dataclass
from datetime import timedelta
from email.message import EmailMessage

from celery import Celery

from akilda.database import Database
from akilda.editors.authentication import issue_password_token, lock_active_editor
from akilda.editors.mail import Mailer

PASSWORD_LINK_TASK_NAME = "editors.send_password_link"  # noqa: S105 - a name, not a password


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


def send_password_link(database: Database, mailer: Mailer, admin_url: str, email: str) -> None:
    """Create the token here, so that it never enters the broker. Ignore an unknown `email`."""
    with database.begin() as session:
        editor = lock_active_editor(session, email)
        if editor is None:
            return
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
    mailer.send_message(message)


def register_editor_tasks(
    celery: Celery, database: Database, mailer: Mailer, admin_url: str
) -> None:
    @celery.task(
        name=PASSWORD_LINK_TASK_NAME,
        shared=False,
        autoretry_for=(OSError,),
        retry_backoff=30,
        max_retries=5,
    )
    def run_password_link(email: str) -> None:
        send_password_link(database, mailer, admin_url, email)


def enqueue_password_link(celery: Celery, email: str) -> None:
    celery.send_task(PASSWORD_LINK_TASK_NAME, args=[email], retry=False)
