from pydantic import Field

from candeia.pagination import Page
from candeia.schemas import ApiModel, Line, QueryModel


class GeoPoint(ApiModel):
    lat: float
    lng: float


class Region(ApiModel):
    """A Brazilian municipality. `id` is its IBGE code."""

    id: str
    name: str
    state: str
    geo: GeoPoint

    @property
    def label(self) -> str:
        return f"{self.name}, {self.state}"


class RegionQuery(QueryModel):
    query: Line = Field(default="", max_length=100)


class RegionPage(Page[Region]):
    pass
