import pytest


@pytest.fixture
def printer(outlet):
    return outlet.create_printer("Kitchen")


@pytest.fixture
def claimed_kot(printer, send_kot):
    return send_kot(claimPrint=True)
