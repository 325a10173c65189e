"""Decides which IP addresses a user-supplied URL may reach."""

from ipaddress import IPv6Address, ip_address, ip_network

GLOBAL_UNICAST_NETWORK = ip_network("2000::/3")
# Special-purpose ranges that `is_global` accepts in some supported Python versions.
BLOCKED_NETWORKS = (
    ip_network("192.0.0.0/24"),  # IETF protocol assignments
    ip_network("192.88.99.0/24"),  # 6to4 relays
    ip_network("2001::/23"),  # IETF protocol assignments, including Teredo
    ip_network("2002::/16"),  # 6to4
    ip_network("3fff::/20"),  # Documentation
)


def is_allowed_address(address_text: str, *, allows_loopback: bool) -> bool:
    """Return whether `address_text` is a public unicast address or an allowed loopback one."""
    address = ip_address(address_text)
    if isinstance(address, IPv6Address) and address.ipv4_mapped:
        address = address.ipv4_mapped
    if address.is_loopback:
        return allows_loopback
    if address.version == 6 and address not in GLOBAL_UNICAST_NETWORK:
        return False
    is_blocked = any(address in network for network in BLOCKED_NETWORKS)
    return address.is_global and not address.is_multicast and not is_blocked
