import math
import time

import limits
from limits.storage import storage_from_string
from limits.strategies import FixedWindowRateLimiter

from akilda.errors import RateLimitError


class RateLimiter:
    def __init__(self, storage_url: str) -> None:
        self._strategy = FixedWindowRateLimiter(storage_from_string(storage_url))

    def count_request(self, limit: str, *keys: str) -> None:
        """Raise `RateLimitError` if the requests under `keys` exceed `limit`, such as 5/minute."""
        item = limits.parse(limit)
        if not self._strategy.hit(item, *keys):
            reset_time = self._strategy.get_window_stats(item, *keys).reset_time
            retry_after = max(1, math.ceil(reset_time - time.time()))
            raise RateLimitError(f"Rate limit {limit} exceeded", {"Retry-After": str(retry_after)})
