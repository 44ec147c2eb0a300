from dataclasses import dataclass


@dataclass(frozen=True)
class Pack:
    """A consumable product. Its price is set in App Store Connect and the Play Console."""

    id: str
    product_id: str
    credit_count: int


PACKS = [
    Pack(id="credits_50", product_id="credits_50", credit_count=50),
    Pack(id="credits_200", product_id="credits_200", credit_count=200),
    Pack(id="credits_1000", product_id="credits_1000", credit_count=1000),
]
PACK_BY_ID = {pack.id: pack for pack in PACKS}
