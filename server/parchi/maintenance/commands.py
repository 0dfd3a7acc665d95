import click
from flask.cli import with_appcontext
from sqlalchemy import func, update

from parchi.clock import get_current_time
from parchi.extensions import db
from parchi.outlets.models import Outlet


@click.command("reset-sync")
@with_appcontext
def reset_sync() -> None:
    """Make every device reload its data. Run it after a restore, before starting the API."""
    # Devices hold cursors from after the backup, in record versions and in queued writes. An
    # outlet commits less than one write per millisecond, so the Unix time in milliseconds is
    # higher than all of them, even if the same backup has been restored before.
    timestamp_ms = int(get_current_time().timestamp() * 1000)
    statement = update(Outlet).values(
        epoch=func.gen_random_uuid(), cursor=func.greatest(Outlet.cursor + 1, timestamp_ms)
    )
    with db.engine.begin() as connection:
        outlet_count = connection.execute(statement).rowcount
    click.echo(f"Started a new sync epoch: outlet_count={outlet_count}")
