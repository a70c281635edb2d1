from io import BytesIO

from PIL import Image


def build_jpeg(size=(64, 48), mode="RGB", color="teal", **save_options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, "JPEG", **save_options)
    return output.getvalue()


def post_photo(client, content):
    return client.post("/media", data={"file": (BytesIO(content), "photo.jpg")})


def upload_photo(client, **jpeg_options):
    return post_photo(client, build_jpeg(**jpeg_options)).json["path"]
