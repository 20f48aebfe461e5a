from rest_framework import serializers

from apps.accounts.email_codes import CODE_LENGTH
from apps.accounts.models import User

EMAIL_MAX_LENGTH = 254
TOKEN_MAX_LENGTH = 1000


class EmailAddressSerializer(serializers.Serializer):
    email = serializers.EmailField(max_length=EMAIL_MAX_LENGTH, error_messages={"blank": "Enter your email address."})

    def validate_email(self, email: str) -> str:
        return email.lower()


class EmailCodeSerializer(EmailAddressSerializer):
    code = serializers.RegexField(
        rf"^[0-9]{{{CODE_LENGTH}}}$", error_messages={"invalid": f"Enter the {CODE_LENGTH}-digit code from the email."}
    )


class RefreshTokenSerializer(serializers.Serializer):
    refresh_token = serializers.CharField(max_length=TOKEN_MAX_LENGTH)


class UserSerializer(serializers.ModelSerializer):
    class Meta:
        model = User
        fields = ["id", "email", "display_name", "created_at"]
        read_only_fields = fields


class SessionSerializer(serializers.Serializer):
    access_token = serializers.CharField()
    refresh_token = serializers.CharField()
    user = UserSerializer()
    is_new_user = serializers.BooleanField(help_text="True if this sign-in created the account.")
