import secrets
import string
from decimal import Decimal
from uuid import uuid4

from sqlalchemy import select

from parchi.auth.models import DeviceSession, User
from parchi.auth.sessions import create_token
from parchi.extensions import db
from parchi.menu.models import Category, MenuItem, OptionGroup, Station
from parchi.menu.schemas import MenuOption
from parchi.outlets.models import Member, Outlet
from parchi.outlets.roles import Role
from parchi.outlets.schemas import MemberStatus
from parchi.outlets.write_log import WriteLogEntry
from parchi.printing.models import Printer
from parchi.printing.schemas import PrinterRole
from parchi.tables.models import Table
from tests.support.client import DeviceClient


class OutletFactory:
    """Creates one outlet, and stores and reads its rows without going through the API."""

    def __init__(self, app, **fields):
        self.app = app
        join_code = "".join(secrets.choice(string.ascii_uppercase) for _ in range(6))
        defaults = {"name": "Spice Route", "tax_rate": Decimal("5.00"), "join_code": join_code}
        self.record = self.insert_row(Outlet(**defaults | fields))
        self.id = self.record.id
        self.category = self.create_category("Mains")

    def insert_row(self, row):
        with self.app.app_context():
            db.session.add(row)
            db.session.commit()
            db.session.refresh(row)
        return row

    def get_row(self, model, row_id):
        with self.app.app_context():
            return db.session.get_one(model, row_id)

    def list_rows(self, model):
        with self.app.app_context():
            return db.session.scalars(select(model).where(model.outlet_id == self.id)).all()

    def update_row(self, model, row_id, **fields):
        with self.app.app_context():
            row = db.session.get_one(model, row_id)
            for name, value in fields.items():
                setattr(row, name, value)
            db.session.commit()

    def update_settings(self, **fields):
        self.update_row(Outlet, self.id, **fields)

    def get_cursor(self):
        return self.get_row(Outlet, self.id).cursor

    def get_last_events(self):
        return self.get_row(WriteLogEntry, (self.id, self.get_cursor())).events

    def get_table_state(self, table):
        return self.get_row(Table, table.id).state

    def create_client(self, role, status="active", display_name=None):
        user = self.insert_row(User(email=f"{uuid4().hex}@example.com"))
        member = Member(
            outlet_id=self.id,
            user_id=user.id,
            email=user.email,
            display_name=display_name or role.title(),
            role=Role(role),
            status=MemberStatus(status),
        )
        session = self.insert_row(DeviceSession(user_id=user.id, device_id=uuid4()))
        with self.app.app_context():
            token = create_token(session)
        return DeviceClient(self.app, self.insert_row(member), session.device_id, token)

    def create_station(self, name):
        return self.insert_row(Station(outlet_id=self.id, name=name))

    def create_category(self, name, sort_order=0, **fields):
        return self.insert_row(
            Category(outlet_id=self.id, name=name, sort_order=sort_order, **fields)
        )

    def create_item(self, name="Masala Dosa", price="120.00", **fields):
        fields = {"category_id": self.category.id, "is_veg": True} | fields
        return self.insert_row(
            MenuItem(outlet_id=self.id, name=name, price=Decimal(price), **fields)
        )

    def create_option_group(self, name, prices_by_name, min_choices=0, max_choices=1):
        options = [
            MenuOption(id=uuid4(), name=option_name, price=Decimal(price))
            for option_name, price in prices_by_name.items()
        ]
        group = OptionGroup(
            outlet_id=self.id,
            name=name,
            min_choices=min_choices,
            max_choices=max_choices,
            options=options,
        )
        return self.insert_row(group)

    def create_table(self, label="T1", **fields):
        return self.insert_row(Table(outlet_id=self.id, label=label, seats=4, **fields))

    def create_printer(self, name="Kitchen", role="kitchen", **fields):
        printer = Printer(
            outlet_id=self.id,
            name=name,
            host="127.0.0.1",
            port=9100,
            role=PrinterRole(role),
            column_count=48,
            **fields,
        )
        return self.insert_row(printer)
