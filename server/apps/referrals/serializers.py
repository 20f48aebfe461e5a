from rest_framework import serializers

from apps.accounts.models import REFERRAL_CODE_LENGTH
from apps.referrals.models import ReferralStatus

CODE_MESSAGE = f"Enter the {REFERRAL_CODE_LENGTH} letters and digits of your friend's code."


class ReferralCodeSerializer(serializers.Serializer):
    code = serializers.RegexField(
        rf"^[A-Za-z0-9]{{{REFERRAL_CODE_LENGTH}}}$", error_messages={"blank": CODE_MESSAGE, "invalid": CODE_MESSAGE}
    )

    def validate_code(self, code: str) -> str:
        return code.upper()


class ReferralSummarySerializer(serializers.Serializer):
    code = serializers.CharField()
    reward_day_count = serializers.IntegerField()
    rewarded_count = serializers.IntegerField()
    pending_count = serializers.IntegerField(help_text="Referees who have not linked a broker yet.")
    can_enter_code = serializers.BooleanField()
    entered_code_status = serializers.ChoiceField(
        choices=ReferralStatus.choices, allow_null=True, help_text="Null if the user has entered no code."
    )
