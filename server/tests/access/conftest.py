import pytest

from tests.access.records import OutletRecords


@pytest.fixture
def records(outlet):
    return OutletRecords(outlet)
