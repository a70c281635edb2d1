import pytest

from tests.support.clients import create_member
from tests.support.villas import create_villa


@pytest.fixture
def coordinator(app):
    return create_member(app, display_name="Helena Lima")


@pytest.fixture
def villa_url(coordinator):
    return create_villa(coordinator)
