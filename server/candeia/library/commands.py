from flask.cli import AppGroup

library_group = AppGroup("library", help="Manage the publisher's library.")
