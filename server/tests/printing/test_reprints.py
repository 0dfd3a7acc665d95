from tests.printing.calls import report_result, request_reprint


def test_reprint_of_printed_kot_is_marked(waiter, kitchen, claimed_kot):
    report_result(waiter, claimed_kot, "printed")

    [job] = request_reprint(kitchen, claimed_kot)["printJobs"]

    assert (job["status"], job["isReprint"]) == ("pending", True)


def test_reprint_keeps_the_kot_number(kitchen, claimed_kot, send_kot):
    send_kot()

    assert request_reprint(kitchen, claimed_kot)["number"] == 1


def test_reprint_retries_only_the_failed_job(outlet, waiter, printer, send_kot):
    outlet.create_printer("Pass")
    kot = send_kot(claimPrint=True)
    report_result(waiter, kot, "printed", job_index=0)
    report_result(waiter, kot, "failed", job_index=1)

    jobs = request_reprint(waiter, kot)["printJobs"]

    assert [(job["status"], job["isReprint"]) for job in jobs] == [
        ("printed", False),
        ("pending", False),
    ]


def test_reprint_after_uncertain_result_is_a_possible_duplicate(waiter, claimed_kot):
    report_result(waiter, claimed_kot, "uncertain")

    assert request_reprint(waiter, claimed_kot)["printJobs"][0]["mayHavePrinted"] is True


def test_reprint_does_not_take_over_a_live_lease(kitchen, claimed_kot):
    kot = request_reprint(kitchen, claimed_kot, claimPrint=True)

    assert kot["printJobs"] == claimed_kot["printJobs"]


def test_reprint_uses_the_replacement_of_a_deleted_printer(outlet, owner, printer, claimed_kot):
    owner.delete(f"/printers/{printer.id}")
    replacement = outlet.create_printer("Replacement")

    jobs = request_reprint(owner, claimed_kot)["printJobs"]

    assert [job["printerId"] for job in jobs] == [str(replacement.id)]
