"""The guard is a pure function; these tests open no connection."""

import pytest
from hypothesis import given
from hypothesis import strategies as st

from margent.content.address_guard import is_allowed_address

NON_PUBLIC_NETWORKS = [
    *("0.0.0.0/8", "10.0.0.0/8", "100.64.0.0/10", "169.254.0.0/16", "172.16.0.0/12"),
    *("192.0.0.0/24", "192.168.0.0/16", "198.18.0.0/15", "224.0.0.0/4", "240.0.0.0/4"),
    *("::/128", "::ffff:10.0.0.0/104", "64:ff9b::/96", "2001::/32", "2002::/16"),
    *("fc00::/7", "fe80::/10", "fec0::/10", "ff00::/8"),
]
LOOPBACK_ADDRESSES = ["127.0.0.1", "127.8.9.10", "::1", "::ffff:127.0.0.1"]


@pytest.mark.parametrize("address", ["93.184.216.34", "2606:2800:220:1::1", "::ffff:93.184.216.34"])
def test_allows_a_public_address(address):
    assert is_allowed_address(address, allows_loopback=False)


@given(st.one_of(st.ip_addresses(network=network) for network in NON_PUBLIC_NETWORKS))
def test_refuses_a_non_public_address_even_when_loopback_is_allowed(address):
    assert not is_allowed_address(str(address), allows_loopback=True)


@pytest.mark.parametrize("address", LOOPBACK_ADDRESSES)
def test_refuses_loopback_by_default(address):
    assert not is_allowed_address(address, allows_loopback=False)


@pytest.mark.parametrize("address", LOOPBACK_ADDRESSES)
def test_allows_loopback_on_request(address):
    assert is_allowed_address(address, allows_loopback=True)
