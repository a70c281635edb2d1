from enum import StrEnum
from typing import Annotated

from flask_openapi3.models.file import FileStorage
from pydantic import BaseModel, Field, field_validator
from pydantic_core import PydanticCustomError

from candeia.schemas import ApiModel, Line, QueryModel

PhotoPath = Annotated[Line, Field(min_length=1, max_length=100)]


class PhotoSize(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


class MediaUpload(QueryModel):
    file: FileStorage

    @field_validator("file")
    @classmethod
    def check_is_file(cls, value: object) -> object:
        if isinstance(value, str):
            raise PydanticCustomError("not_a_file", "the part has no filename")
        return value


class UploadedMedia(ApiModel):
    path: str


class MediaPath(BaseModel):
    path: PhotoPath


class MediaQuery(QueryModel):
    size: PhotoSize = PhotoSize.FULL
