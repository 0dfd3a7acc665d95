from apiflask import APIFlask

from parchi.audit.routes import blueprint as audit_blueprint
from parchi.auth.routes import blueprint as auth_blueprint
from parchi.billing.routes import blueprint as billing_blueprint
from parchi.day_close.routes import blueprint as day_close_blueprint
from parchi.health import blueprint as health_blueprint
from parchi.kots.routes import blueprint as kots_blueprint
from parchi.members.routes import blueprint as members_blueprint
from parchi.menu.routes import blueprint as menu_blueprint
from parchi.menu_import.routes import blueprint as menu_import_blueprint
from parchi.orders.routes import blueprint as orders_blueprint
from parchi.outlets.routes import blueprint as outlets_blueprint
from parchi.printing.routes import blueprint as printing_blueprint
from parchi.reports.routes import blueprint as reports_blueprint
from parchi.stations.routes import blueprint as stations_blueprint
from parchi.sync.routes import blueprint as sync_blueprint
from parchi.tables.routes import blueprint as tables_blueprint
from parchi.transfers.routes import blueprint as transfers_blueprint


def register_blueprints(app: APIFlask) -> None:
    app.register_blueprint(health_blueprint)
    app.register_blueprint(auth_blueprint)
    app.register_blueprint(outlets_blueprint)
    app.register_blueprint(members_blueprint)
    app.register_blueprint(menu_blueprint)
    app.register_blueprint(stations_blueprint)
    app.register_blueprint(menu_import_blueprint)
    app.register_blueprint(tables_blueprint)
    app.register_blueprint(printing_blueprint)
    app.register_blueprint(orders_blueprint)
    app.register_blueprint(kots_blueprint)
    app.register_blueprint(transfers_blueprint)
    app.register_blueprint(billing_blueprint)
    app.register_blueprint(reports_blueprint)
    app.register_blueprint(day_close_blueprint)
    app.register_blueprint(audit_blueprint)
    app.register_blueprint(sync_blueprint)
