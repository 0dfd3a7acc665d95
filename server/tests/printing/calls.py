from tests.support.client import read_success


def get_attempt_id(kot, job_index=0):
    return kot["printJobs"][job_index]["claim"]["attemptId"]


def post_claim(client, kot, **body):
    return client.post(f"/kots/{kot['id']}/claim-print", body or None)


def report_result(client, claimed_kot, outcome, job_index=0, **fields):
    """Report `outcome` for the attempt that holds the claim in `claimed_kot`."""
    result = {
        "printerId": claimed_kot["printJobs"][job_index]["printerId"],
        "attemptId": get_attempt_id(claimed_kot, job_index),
        "outcome": outcome,
        **fields,
    }
    path = f"/kots/{claimed_kot['id']}/print-results"
    return read_success(client.post(path, {"results": [result]}))


def request_reprint(client, kot, **body):
    return read_success(client.post(f"/kots/{kot['id']}/reprint", body))
