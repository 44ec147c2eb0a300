import hmac

from rowbeam.services import get_settings


def compute_keyed_hash(purpose: str, text: str) -> str:
    """Returns the hexadecimal HMAC-SHA256 of `text`. Hashes for each `purpose` are unrelated."""
    key = get_settings().secret_key.get_secret_value()
    return hmac.new(key.encode(), f"{purpose}:{text}".encode(), "sha256").hexdigest()
