from uuid import UUID, uuid4

from sqlalchemy import BigInteger, select
from sqlalchemy.orm import Mapped, Session, mapped_column

from akilda.database import Base, Database
from akilda.notifications import Notification, publish_notification


class ServerStateRow(Base):
    """The single row that the first migration inserts."""

    __tablename__ = "server_state"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    epoch: Mapped[UUID]
    content_revision: Mapped[int] = mapped_column(BigInteger)


def get_server_state(session: Session) -> ServerStateRow:
    return session.scalars(select(ServerStateRow)).one()


def lock_server_state(session: Session) -> ServerStateRow:
    """Serialise content writers until commit, so that revisions become visible in order."""
    query = select(ServerStateRow).with_for_update().execution_options(populate_existing=True)
    return session.scalars(query).one()


def renew_epoch(database: Database) -> UUID:
    with database.begin() as session:
        state = lock_server_state(session)
        state.epoch = uuid4()
        publish_notification(session, Notification(type="reset"))
        return state.epoch
