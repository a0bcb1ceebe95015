"""The fields that the server reads from the Play Developer API's SubscriptionPurchaseV2."""

from uuid import UUID

from pydantic import AliasChoices, AliasPath, AwareDatetime, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel


class PlayResource(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


class PlayLineItem(PlayResource):
    product_id: str
    expiry_time: AwareDatetime | None = None
    offer_phase: dict[str, object] = Field(default_factory=dict)
    auto_renew_enabled: bool = Field(
        default=False, validation_alias=AliasPath("autoRenewingPlan", "autoRenewEnabled")
    )


class PlaySubscription(PlayResource):
    subscription_state: str
    acknowledgement_state: str | None = None
    line_items: list[PlayLineItem] = Field(min_length=1)
    linked_purchase_token: str | None = None
    test_purchase: dict[str, object] | None = None
    # A resubscription made in the Play Store app carries the id of the expired subscription.
    account_id: UUID | None = Field(
        default=None,
        validation_alias=AliasChoices(
            AliasPath("externalAccountIdentifiers", "obfuscatedExternalAccountId"),
            AliasPath(
                "outOfAppPurchaseContext",
                "expiredExternalAccountIdentifiers",
                "obfuscatedExternalAccountId",
            ),
        ),
    )
