from datetime import timedelta
from functools import partial

from tests.printing.calls import get_attempt_id, post_claim, report_result
from tests.support.client import read_error
from tests.support.concurrency import run_concurrently

NOT_CLAIMABLE = (409, "print_not_claimable")


def test_outlet_without_printers_has_no_jobs(send_kot):
    assert send_kot(claimPrint=True)["printJobs"] == []


def test_sender_claims_with_the_save(waiter, claimed_kot):
    assert claimed_kot["printJobs"][0]["claim"]["deviceId"] == waiter.device_id


def test_one_of_several_concurrent_claims_succeeds(owner, kitchen, counter, printer, send_kot):
    kot = send_kot()

    responses = run_concurrently(
        [partial(post_claim, client, kot) for client in (owner, kitchen, counter)]
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


def test_claim_covers_only_the_requested_printers(outlet, kitchen, printer, send_kot):
    outlet.create_printer("Pass")

    kot = post_claim(kitchen, send_kot(), printerIds=[printer.id]).json

    assert [job["claim"] is not None for job in kot["printJobs"]] == [True, False]


def test_renewal_extends_the_lease(waiter, kitchen, claimed_kot, time_machine):
    time_machine.move_to(timedelta(seconds=25))
    post_claim(waiter, claimed_kot, attemptId=get_attempt_id(claimed_kot))
    time_machine.shift(timedelta(seconds=10))

    assert read_error(post_claim(kitchen, claimed_kot)) == NOT_CLAIMABLE


def test_late_renewal_is_not_a_possible_duplicate(waiter, claimed_kot, time_machine):
    time_machine.move_to(timedelta(seconds=31))

    kot = post_claim(waiter, claimed_kot, attemptId=get_attempt_id(claimed_kot)).json

    assert kot["printJobs"][0]["mayHavePrinted"] is False


def test_another_device_cannot_renew_a_claim(kitchen, claimed_kot):
    response = post_claim(kitchen, claimed_kot, attemptId=get_attempt_id(claimed_kot))

    assert read_error(response) == NOT_CLAIMABLE


def test_claim_after_expired_lease_is_a_possible_duplicate(kitchen, claimed_kot, time_machine):
    time_machine.move_to(timedelta(seconds=31))

    assert post_claim(kitchen, claimed_kot).json["printJobs"][0]["mayHavePrinted"] is True


def test_failure_before_first_byte_is_retried_unmarked(waiter, kitchen, claimed_kot):
    report_result(waiter, claimed_kot, "failed")

    assert post_claim(kitchen, claimed_kot).json["printJobs"][0]["mayHavePrinted"] is False


def test_automatic_retry_ends_after_ten_minutes(waiter, kitchen, claimed_kot, time_machine):
    report_result(waiter, claimed_kot, "failed")
    time_machine.move_to(timedelta(minutes=11))

    assert read_error(post_claim(kitchen, claimed_kot)) == NOT_CLAIMABLE


def test_uncertain_job_is_not_retried_automatically(waiter, kitchen, claimed_kot):
    report_result(waiter, claimed_kot, "uncertain")

    assert read_error(post_claim(kitchen, claimed_kot)) == NOT_CLAIMABLE


def test_printed_job_cannot_be_claimed(waiter, kitchen, claimed_kot):
    report_result(waiter, claimed_kot, "printed")

    assert read_error(post_claim(kitchen, claimed_kot)) == NOT_CLAIMABLE
