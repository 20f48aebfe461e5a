"""Queries over PostgreSQL's binary protocol. Django's own cursor sends `bytea` as hex, at several times the cost."""

from collections.abc import Sequence
from typing import Any

import psycopg
from django.db import connection
from django.db.models import QuerySet


def execute_binary(sql: str, params: Sequence[Any]) -> list[tuple[Any, ...]]:
    """Run `sql` in Django's current transaction and return its rows."""
    connection.ensure_connection()
    with connection.wrap_database_errors, psycopg.Cursor(connection.connection) as cursor:
        cursor.execute(sql, params, binary=True)
        return cursor.fetchall() if cursor.description else []


def fetch_binary_rows(queryset: QuerySet[Any, Any]) -> list[tuple[Any, ...]]:
    """Return the rows of a `values_list` queryset."""
    return execute_binary(*queryset.query.sql_with_params())
