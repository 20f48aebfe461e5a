from typing import Any

import psycopg
from django.db import connection


def execute_binary(sql: str, **params: Any) -> list[Any]:
    """Run `sql` in Django's current transaction over PostgreSQL's binary protocol, and return its rows.

    Django's own cursor transfers `bytea` as hexadecimal text, which is twice the size and must be parsed.
    """
    connection.ensure_connection()
    with connection.wrap_database_errors, psycopg.Cursor(connection.connection) as cursor:
        cursor.execute(sql, params, binary=True)
        return cursor.fetchall() if cursor.description else []
