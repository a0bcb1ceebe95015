from collections.abc import Mapping, Sequence
from typing import cast

from psycopg import Connection, sql
from sqlalchemy.orm import Session

from dawnleaf.database import Base


def copy_rows(
    session: Session,
    model: type[Base],
    rows: Sequence[Mapping[str, object]],
    **shared_values: object,
) -> None:
    """Insert `rows` with COPY, in the session's transaction.

    A row and `shared_values` together must give every column of `model`.
    """
    column_names = model.__table__.columns.keys()
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(model.__tablename__), sql.SQL(", ").join(map(sql.Identifier, column_names))
    )
    connection = cast(Connection, session.connection().connection.driver_connection)
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for row in rows:
            values = {**row, **shared_values}
            copy.write_row([values[name] for name in column_names])
