from flask_openapi3.openapi import OpenAPI

from candeia import health
from candeia.accounts import commands as account_commands
from candeia.accounts import reset_page
from candeia.accounts import routes as accounts
from candeia.accounts import staff_routes as account_administration
from candeia.achievements import routes as achievements
from candeia.assistant import routes as assistant
from candeia.children import routes as children
from candeia.community import routes as community
from candeia.library import commands as library_commands
from candeia.library import routes as library
from candeia.media import routes as media
from candeia.messaging import routes as messaging
from candeia.moderation import routes as moderation
from candeia.moderation import staff_routes as report_review
from candeia.notifications import routes as notifications
from candeia.plans import routes as plans
from candeia.privacy import deletion_page
from candeia.privacy import routes as privacy
from candeia.records import routes as records
from candeia.regions import routes as regions
from candeia.staff import routes as staff
from candeia.support import routes as support
from candeia.sync import commands as sync_commands
from candeia.sync import routes as sync
from candeia.villas import routes as villas

API_MODULES = (
    account_administration,
    accounts,
    achievements,
    assistant,
    children,
    community,
    health,
    library,
    media,
    messaging,
    moderation,
    notifications,
    plans,
    privacy,
    records,
    regions,
    report_review,
    staff,
    support,
    sync,
    villas,
)


def register_blueprints(app: OpenAPI) -> None:
    for module in API_MODULES:
        app.register_api(module.blueprint.flask_blueprint)
    app.register_blueprint(reset_page.blueprint)
    app.register_blueprint(deletion_page.blueprint)
    app.cli.add_command(account_commands.staff_group)
    app.cli.add_command(library_commands.library_group)
    app.cli.add_command(sync_commands.sync_group)
