import pytest

from tests.support.community import connect_socket


@pytest.fixture
def socket(member):
    return connect_socket(member)
