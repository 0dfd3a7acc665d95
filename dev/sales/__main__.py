"""Fills a new outlet with past sales. Run it with the server's settings in the environment."""

from argparse import ArgumentParser
from uuid import UUID

from parchi import create_app
from sales.generator import generate_sales

parser = ArgumentParser(prog="python -m sales", description=__doc__)
parser.add_argument("outlet_id", type=UUID)
parser.add_argument("--days", type=int, default=30, help="number of days, ending today")
parser.add_argument("--bills-per-day", type=int, default=60, help="average over a week")
arguments = parser.parse_args()

with create_app().app_context():
    generate_sales(arguments.outlet_id, arguments.days, arguments.bills_per_day)
