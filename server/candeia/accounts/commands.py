import click
from flask.cli import AppGroup
from pydantic import ValidationError

from candeia.accounts.models import Role
from candeia.accounts.schemas import NewCredentials
from candeia.accounts.service import create_user
from candeia.database import commit_transaction
from candeia.errors import ApiError, convert_validation_error
from candeia.schemas import Language

staff_group = AppGroup("staff", help="Manage staff accounts.")


@staff_group.command("create")
@click.option("--email", prompt=True)
@click.password_option()
def create_staff_account(email: str, password: str) -> None:
    """Create a staff account."""
    try:
        credentials = NewCredentials(email=email, password=password)
        user = create_user(credentials, Role.STAFF, Language.PORTUGUESE)
    except ValidationError as error:
        raise click.ClickException(convert_validation_error(error).message) from error
    except ApiError as error:
        raise click.ClickException(error.message) from error
    commit_transaction()
    click.echo(f"Created staff account {user.email} with id {user.id}")
