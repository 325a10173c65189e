from datetime import timedelta

from margent.core.clock import get_current_time
from margent.sync.device_clocks import advance_device_clock, read_device_clock


def test_earlier_time_does_not_lower_the_bound(user):
    now = get_current_time()

    advance_device_clock(user.id, "phone", now)
    advance_device_clock(user.id, "phone", now - timedelta(seconds=1))

    assert read_device_clock(user.id, "phone") == now
