from dev.server.seed.context import SeedContext


def seed_plan(context: SeedContext) -> None:
    pass
