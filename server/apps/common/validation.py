from typing import Any

from rest_framework.serializers import BaseSerializer


def validate_input(serializer_class: type[BaseSerializer], data: object) -> Any:
    """Return the validated form of a request body or query, or raise the ValidationError that becomes a 400."""
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return serializer.validated_data
