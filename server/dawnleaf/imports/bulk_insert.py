from collections.abc import Callable, Iterable, Iterator
from contextlib import contextmanager
from typing import cast

from psycopg import Connection, sql
from sqlalchemy.orm import Session

from dawnleaf.database import Base

Row = dict[str, object]


@contextmanager
def open_row_writer(
    session: Session, model: type[Base], **shared_values: object
) -> Iterator[Callable[[Row], None]]:
    """Yield a function that inserts a row with COPY, in the session's transaction.

    A row and `shared_values` together must give every column of `model`.
    """
    column_names = model.__table__.columns.keys()
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(model.__tablename__), sql.SQL(", ").join(map(sql.Identifier, column_names))
    )
    connection = cast(Connection, session.connection().connection.driver_connection)
    with connection.cursor() as cursor, cursor.copy(statement) as copy:

        def write_row(row: Row) -> None:
            values = row | shared_values
            copy.write_row([values[name] for name in column_names])

        yield write_row


def copy_rows(
    session: Session, model: type[Base], rows: Iterable[Row], **shared_values: object
) -> None:
    with open_row_writer(session, model, **shared_values) as write_row:
        for row in rows:
            write_row(row)
