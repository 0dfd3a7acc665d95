from datetime import timedelta

import pytest

from tests.printing.calls import post_claim, report_result


@pytest.mark.parametrize(
    ("outcome", "expected_status"),
    [("printed", "printed"), ("failed", "failed"), ("uncertain", "failed")],
)
def test_outcome_sets_print_status(waiter, claimed_kot, outcome, expected_status):
    assert report_result(waiter, claimed_kot, outcome)["printStatus"] == expected_status


def test_print_status_is_pending_until_every_printer_reports(outlet, waiter, printer, send_kot):
    outlet.create_printer("Pass")

    assert report_result(waiter, send_kot(claimPrint=True), "printed")["printStatus"] == "pending"


def test_printed_is_terminal(waiter, claimed_kot):
    report_result(waiter, claimed_kot, "printed")

    assert report_result(waiter, claimed_kot, "failed")["printStatus"] == "printed"


def test_failure_of_superseded_attempt_is_ignored(waiter, kitchen, claimed_kot, time_machine):
    time_machine.move_to(timedelta(seconds=31))
    post_claim(kitchen, claimed_kot)

    [job] = report_result(waiter, claimed_kot, "failed")["printJobs"]

    assert (job["status"], job["claim"]["deviceId"]) == ("pending", kitchen.device_id)


def test_result_updates_printer_status(waiter, claimed_kot):
    report_result(waiter, claimed_kot, "failed", printerStatus="paperOut")

    assert waiter.get("/printers").json["items"][0]["lastStatus"] == "paperOut"


def test_offline_print_is_committed_with_the_kot(printer, send_kot):
    results = [{"printerId": printer.id, "outcome": "printed"}]

    [job] = send_kot(claimPrint=True, offlinePrintResults=results)["printJobs"]

    assert (job["status"], job["claim"]) == ("printed", None)


def test_failed_offline_print_is_claimed_again_with_the_save(waiter, printer, send_kot):
    results = [{"printerId": printer.id, "outcome": "failed"}]

    [job] = send_kot(claimPrint=True, offlinePrintResults=results)["printJobs"]

    assert job["claim"]["deviceId"] == waiter.device_id
