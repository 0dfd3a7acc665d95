import pytest

from tests.support.billing import create_bill, settle_bill, void_bill
from tests.support.client import read_error, read_success
from tests.support.dates import FRIDAY, format_ist_time


@pytest.fixture(autouse=True)
def printer(outlet):
    outlet.create_printer("Kitchen", role="kitchen")
    return outlet.create_printer("Counter", role="counter")


def report_result(client, bill, outcome):
    result = {"printerId": bill["printJobs"][0]["printerId"], "outcome": outcome}
    return read_success(client.post(f"/bills/{bill['id']}/print-results", {"results": [result]}))


def reprint_bill(client, bill):
    return read_success(client.post(f"/bills/{bill['id']}/reprint"))


def test_bill_prints_only_at_counter_printers(printer, bill):
    assert [job["printerId"] for job in bill["printJobs"]] == [str(printer.id)]


def test_generating_device_can_claim_with_the_save(waiter, dosa):
    bill = create_bill(waiter, dosa, claimPrint=True)

    assert bill["printJobs"][0]["claim"]["deviceId"] == waiter.device_id


def test_second_claim_is_refused(waiter, counter, bill):
    read_success(counter.post(f"/bills/{bill['id']}/claim-print"))

    response = waiter.post(f"/bills/{bill['id']}/claim-print")

    assert read_error(response) == (409, "print_not_claimable")


@pytest.mark.parametrize("outcome", ["printed", "failed"])
def test_result_sets_print_status(counter, bill, outcome):
    assert report_result(counter, bill, outcome)["printStatus"] == outcome


@pytest.mark.parametrize(("outcome", "is_reprint"), [("printed", True), ("failed", False)])
def test_only_a_second_copy_is_marked_as_reprint(counter, bill, outcome, is_reprint):
    report_result(counter, bill, outcome)

    [job] = reprint_bill(counter, bill)["printJobs"]

    assert (job["status"], job["isReprint"]) == ("pending", is_reprint)


def test_void_discards_unprinted_jobs(owner, bill):
    report_result(owner, bill, "failed")

    assert void_bill(owner, bill)["printJobs"] == []


@pytest.mark.parametrize("action", ["claim-print", "print-results", "reprint"])
def test_waiter_cannot_read_an_earlier_bill_by_printing_it(
    time_machine, waiter, settled_bill, action
):
    time_machine.move_to(format_ist_time(FRIDAY))

    response = waiter.post(f"/bills/{settled_bill['id']}/{action}", {"results": []})

    assert read_error(response) == (403, "role_forbidden")


def test_waiter_can_report_own_attempt_on_a_later_date(time_machine, waiter, dosa):
    bill = settle_bill(waiter, create_bill(waiter, dosa, claimPrint=True))
    time_machine.move_to(format_ist_time(FRIDAY))

    assert report_result(waiter, bill, "printed")["printStatus"] == "printed"


def test_reprint_returns_an_old_bill_to_the_snapshot(time_machine, counter, settled_bill):
    time_machine.move_to(format_ist_time(FRIDAY))

    reprinted_bill = reprint_bill(counter, settled_bill)

    assert read_success(counter.get("/sync"))["bills"] == [reprinted_bill]
