from ipaddress import ip_address

import pytest

from daycatch.readers.web.addresses import is_public_address


@pytest.mark.parametrize("address", ["93.184.216.34", "2606:2800:220:1::1"])
def test_accepts_public_address(address):
    assert is_public_address(ip_address(address))


@pytest.mark.parametrize(
    "address",
    [
        "0.0.0.0",
        "10.1.2.3",
        "100.64.0.1",
        "127.0.0.1",
        "169.254.1.1",
        "172.16.0.1",
        "192.168.1.1",
        "224.0.0.1",
        "::",
        "::1",
        "::ffff:10.1.2.3",
        "64:ff9b::a01:203",
        "2002:a01:203::1",
        "fd00::1",
        "fe80::1",
        "ff0e::1",
    ],
)
def test_rejects_non_public_address(address):
    assert not is_public_address(ip_address(address))
