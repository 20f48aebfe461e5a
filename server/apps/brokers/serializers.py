from rest_framework import serializers

from apps.accounts.serializers import SessionSerializer
from apps.brokers.models import BrokerLink, LinkStatus
from apps.common.choices import get_enum_choices
from engine.markets import Broker, Segment

LOGIN_FIELD_MAX_LENGTH = 256


class BrokerChoiceSerializer(serializers.Serializer):
    broker = serializers.ChoiceField(get_enum_choices(Broker))


class BrokerLinkSerializer(serializers.ModelSerializer):
    status = serializers.ChoiceField(LinkStatus.choices, read_only=True)

    class Meta:
        model = BrokerLink
        fields = ["id", "broker_user_id", "broker_user_name", "status", "linked_at", "token_expires_at"]
        read_only_fields = fields


class PartnerBrokerSerializer(BrokerChoiceSerializer):
    segments = serializers.ListField(
        child=serializers.ChoiceField(get_enum_choices(Segment)), help_text="The segments in which it accepts orders."
    )
    link = BrokerLinkSerializer(allow_null=True)


class HostedPageSerializer(serializers.Serializer):
    url = serializers.CharField(help_text="The address to open in the web view.")
    redirect_url = serializers.CharField(help_text="The page ends by navigating to exactly this address plus a query.")


class StartedLoginSerializer(serializers.Serializer):
    page = HostedPageSerializer()
    code_parameter = serializers.CharField(help_text="The query parameter of the redirect that contains the code.")
    state = serializers.CharField(help_text="Single-use. The redirect must return it unchanged.")
    verifier = serializers.CharField(help_text="Stays in the app, and proves that this client started the login.")


class LoginGrantSerializer(serializers.Serializer):
    state = serializers.CharField(max_length=LOGIN_FIELD_MAX_LENGTH)
    verifier = serializers.CharField(max_length=LOGIN_FIELD_MAX_LENGTH)
    code = serializers.CharField(max_length=LOGIN_FIELD_MAX_LENGTH)


class BrokerTokenSerializer(serializers.Serializer):
    broker_token = serializers.CharField(help_text="For the phone's keychain and the `X-Broker-Token` header.")


class BrokerSignInSerializer(BrokerTokenSerializer):
    session = SessionSerializer()
