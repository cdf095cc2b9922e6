"""Decides which network addresses a user's link may reach."""

import socket
from ipaddress import IPv4Address, IPv6Address, IPv6Network, ip_address

IPAddress = IPv4Address | IPv6Address

# The IPv4-mapped and NAT64 ranges, which can embed a private IPv4 address, lie outside this one.
_GLOBAL_UNICAST_NETWORK = IPv6Network("2000::/3")


def resolve_host(host: str) -> list[IPAddress]:
    records = socket.getaddrinfo(host, None, type=socket.SOCK_STREAM)
    return [ip_address(socket_address[0]) for *_, socket_address in records]


def is_public_address(address: IPAddress) -> bool:
    if isinstance(address, IPv6Address):
        return address in _GLOBAL_UNICAST_NETWORK and address.is_global and not address.sixtofour
    return address.is_global and not address.is_multicast
