def get_printer_ids(kot):
    return {job["printerId"] for job in kot["printJobs"]}


def test_kot_without_station_prints_on_every_kitchen_printer(outlet, send_kot):
    printers = [outlet.create_printer("Hot line"), outlet.create_printer("Pass")]
    outlet.create_printer("Counter", role="counter")

    assert get_printer_ids(send_kot()) == {str(printer.id) for printer in printers}


def test_station_kot_prints_only_at_its_station(outlet, bar, send_kot):
    outlet.create_printer("Kitchen")
    bar_printer = outlet.create_printer("Bar", station_id=bar.id)

    assert get_printer_ids(send_kot(stationId=bar.id)) == {str(bar_printer.id)}


def test_station_without_printer_uses_unassigned_printers(outlet, bar, send_kot):
    kitchen_printer = outlet.create_printer("Kitchen")
    outlet.create_printer("Tandoor", station_id=outlet.create_station("Tandoor").id)

    assert get_printer_ids(send_kot(stationId=bar.id)) == {str(kitchen_printer.id)}


def test_kot_without_matching_printer_uses_any_kitchen_printer(outlet, bar, send_kot):
    bar_printer = outlet.create_printer("Bar", station_id=bar.id)

    assert get_printer_ids(send_kot()) == {str(bar_printer.id)}


def test_cancel_kot_goes_to_the_original_station(waiter, bar, send_kot):
    kot = send_kot(stationId=bar.id)

    cancel_kot = waiter.cancel_line({"id": kot["orderId"]}, kot["lines"][0], 1)

    assert (cancel_kot["stationId"], cancel_kot["header"]["stationName"]) == (str(bar.id), "Bar")
