from blinker import Namespace

access_changed = Namespace().signal("access-changed")
"""Sent before commit, with the user's id, when sessions are revoked or the plan changes."""
