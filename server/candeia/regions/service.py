import csv
import re
from functools import cache
from pathlib import Path
from typing import Annotated

from pydantic import AfterValidator
from pydantic_core import PydanticCustomError

from candeia.regions.schemas import GeoPoint, Region
from candeia.text import fold_text

MAX_SEARCH_RESULT_COUNT = 20

_SEPARATORS = re.compile(r"[^a-z0-9]")


@cache
def _load_regions() -> dict[str, Region]:
    with Path(__file__).with_name("regions.csv").open(encoding="utf-8") as file:
        return {
            row["id"]: Region(
                id=row["id"],
                name=row["name"],
                state=row["state"],
                geo=GeoPoint(lat=float(row["lat"]), lng=float(row["lng"])),
            )
            for row in csv.DictReader(file)
        }


def _build_search_key(text: str) -> str:
    """Drop accents, spaces and punctuation: "d'Oeste", "d Oeste" and "doeste" are equal."""
    return _SEPARATORS.sub("", fold_text(text))


@cache
def _load_search_index() -> list[tuple[str, Region]]:
    """Shortest name first, so that an exact match precedes the names that extend it."""
    regions = sorted(_load_regions().values(), key=lambda region: (len(region.name), region.label))
    return [(_build_search_key(region.label), region) for region in regions]


def list_regions() -> list[Region]:
    return list(_load_regions().values())


def get_region(region_id: str) -> Region:
    return _load_regions()[region_id]


def find_region(region_id: str | None) -> Region | None:
    return _load_regions().get(region_id) if region_id else None


def get_region_label(region_id: str | None) -> str | None:
    region = find_region(region_id)
    return region.label if region else None


def search_regions(query: str) -> list[Region]:
    query_key = _build_search_key(query)
    if not query_key:
        return []
    matches = [(key, region) for key, region in _load_search_index() if query_key in key]
    matches.sort(key=lambda match: not match[0].startswith(query_key))
    return [region for _, region in matches[:MAX_SEARCH_RESULT_COUNT]]


def _check_region_id(region_id: str) -> str:
    if find_region(region_id) is None:
        raise PydanticCustomError("unknown_region", "not the IBGE code of a known municipality")
    return region_id


RegionId = Annotated[str, AfterValidator(_check_region_id)]
