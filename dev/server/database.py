import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict


def ensure_database(database_url: str, *, reset: bool) -> None:
    """Create the database that `database_url` names. With `reset`, drop it first."""
    name = str(conninfo_to_dict(database_url)["dbname"])
    identifier = sql.Identifier(name)
    with psycopg.connect(database_url, dbname="postgres", autocommit=True) as connection:
        if reset:
            connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(identifier))
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(identifier))
