from blinker import Namespace

batch_applied = Namespace().signal("batch-applied")
"""Sent once per batch that changed rows, flushed but before commit, with the owner's id.

Keyword arguments: `collections`, the set of mutated `CollectionName`s, and `revision`.
"""
