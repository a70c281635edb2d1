from dev.server.seed.context import SeedContext


def seed_library(context: SeedContext) -> None:
    pass
