import io

from openpyxl import Workbook

HEADER = ["Name", "Price", "Category"]


def build_csv(*lines, header="Name,Price,Category"):
    return "\n".join([header, *lines]).encode()


def build_workbook(**rows_by_sheet_name):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for sheet_name, rows in rows_by_sheet_name.items():
        worksheet = workbook.create_sheet(sheet_name)
        for row in rows:
            worksheet.append(row)
    return workbook


def save_workbook(workbook):
    buffer = io.BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def build_xlsx(**rows_by_sheet_name):
    return save_workbook(build_workbook(**rows_by_sheet_name))
