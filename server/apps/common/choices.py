from enum import StrEnum


def get_enum_choices(enum_class: type[StrEnum]) -> list[tuple[str, str]]:
    """Return the `choices` of a model or serializer field for an enum that is declared outside Django."""
    return [(member.value, member.value) for member in enum_class]
