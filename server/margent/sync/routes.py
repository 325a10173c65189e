import click
from flask import Response

from margent.auth.access import create_session_blueprint, get_current_user
from margent.sync.schemas import SyncRequest, SyncResponse
from margent.sync.service import rotate_sync_epochs, synchronize_device

blueprint = create_session_blueprint("sync", tag="Sync")
BLUEPRINTS = [blueprint]


@blueprint.post("/sync", responses={200: SyncResponse})
def sync_device(body: SyncRequest) -> Response:
    """Push a device's changes and pull one page of records"""
    return Response(synchronize_device(get_current_user(), body), mimetype="application/json")


@blueprint.cli.command("rotate-epoch")
def rotate_epoch() -> None:
    """Make all devices resynchronize. Run it after restoring a backup."""
    rotate_sync_epochs()
    click.echo("Replaced the sync epoch of every user.")
