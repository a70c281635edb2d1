from io import BytesIO

from PIL import Image, ImageOps, JpegImagePlugin

from candeia.errors import ApiError
from candeia.media.schemas import PhotoSize

MAX_PHOTO_PIXELS = 50_000_000
MAX_SIDE_PIXELS = {PhotoSize.FULL: 1600, PhotoSize.THUMBNAIL: 320}
JPEG_QUALITY = 80


def render_photo_sizes(content: bytes) -> dict[PhotoSize, bytes]:
    """Validate a JPEG and re-encode it at each size: upright, RGB and without metadata."""
    image = _decode_jpeg(content)
    return {size: _encode_jpeg(image, max_side) for size, max_side in MAX_SIDE_PIXELS.items()}


def _decode_jpeg(content: bytes) -> Image.Image:
    if not content.startswith(b"\xff\xd8\xff"):
        raise ApiError(422, "not_a_jpeg", "file is not a JPEG image")
    try:
        # Image.open is not used because it warns or raises on pixel counts with its own limit.
        image = JpegImagePlugin.JpegImageFile(BytesIO(content))
        if image.width * image.height > MAX_PHOTO_PIXELS:
            raise ApiError(
                422,
                "image_too_many_pixels",
                f"image is {image.width}x{image.height}; the limit is {MAX_PHOTO_PIXELS} pixels",
            )
        max_side = MAX_SIDE_PIXELS[PhotoSize.FULL]
        image.thumbnail((max_side, max_side), reducing_gap=1)
        return ImageOps.exif_transpose(image).convert("RGB")
    except (OSError, SyntaxError, ValueError) as error:
        raise ApiError(422, "image_truncated", f"JPEG is truncated or corrupt: {error}") from error


def _encode_jpeg(image: Image.Image, max_side: int) -> bytes:
    resized = image.copy()
    resized.thumbnail((max_side, max_side))
    resized.info.clear()
    output = BytesIO()
    resized.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
