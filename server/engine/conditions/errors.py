from collections.abc import Iterator
from contextlib import contextmanager


class ConditionError(ValueError):
    """Invalid input. `message` is shown to the trader, and `path` locates the field in the JSON format."""

    def __init__(self, message: str, *path: str | int) -> None:
        super().__init__(message)
        self.message = message
        self.path = path

    @property
    def dotted_path(self) -> str:
        return ".".join(map(str, self.path))

    def __str__(self) -> str:
        return f"{self.dotted_path}: {self.message}" if self.path else self.message


@contextmanager
def prefix_error_path(*prefix: str | int) -> Iterator[None]:
    """Prepend `prefix` to the path of a `ConditionError` raised in the block."""
    try:
        yield
    except ConditionError as error:
        error.path = (*prefix, *error.path)
        raise
