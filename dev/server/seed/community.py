from dev.server.seed.context import SeedContext


def seed_community(context: SeedContext) -> None:
    pass
