from unittest.mock import patch


def simulate_outage(target, method_name):
    """Return a context manager in which the method fails as an unreachable service does."""
    return patch.object(target, method_name, side_effect=ConnectionError("service is down"))
