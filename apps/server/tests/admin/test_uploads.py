import io
import re

import pytest
from PIL import ExifTags, Image

from akilda.paths import CONTENT_DIRECTORY
from akilda.uploads.dependencies import MEGABYTE

AUDIO = min((CONTENT_DIRECTORY / "media").glob("songs/*.mp3")).read_bytes()
VIDEO = min((CONTENT_DIRECTORY / "media").glob("clips/*.mp4")).read_bytes()


def build_image(size, image_format="JPEG", **options):
    output = io.BytesIO()
    Image.new("RGB", size, "teal").save(output, image_format, **options)
    return output.getvalue()


def download_image(client, url):
    return Image.open(io.BytesIO(client.get(url).raise_for_status().content))


def test_large_image_is_resized(admin, client):
    url = admin.upload_file("image", build_image((4000, 2000))).json()["url"]
    assert download_image(client, url).size == (1280, 640)


def test_photo_is_rotated_upright_and_loses_its_metadata(admin, client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Artist] = "Deniz"
    url = admin.upload_file("image", build_image((40, 20), exif=exif)).json()["url"]
    image = download_image(client, url)
    assert (image.size, dict(image.getexif())) == ((20, 40), {})


def test_stored_name_does_not_come_from_the_upload(admin):
    url = admin.upload_file("audio", AUDIO, name="../şarkım.html").json()["url"]
    assert re.fullmatch(r"/media/[0-9a-f]{32}\.mp3", url)


def test_audio_is_served_unchanged_with_its_duration(admin, client):
    media = admin.upload_file("audio", AUDIO).json()
    assert client.get(media["url"]).content == AUDIO
    assert media["durationSec"] > 30


def test_video_gets_a_portrait_poster(admin, client):
    poster = download_image(client, admin.upload_file("video", VIDEO).json()["posterUrl"])
    assert poster.height > poster.width


@pytest.mark.parametrize(
    ("media_type", "content"),
    [
        pytest.param("image", b"<svg xmlns='http://www.w3.org/2000/svg'/>", id="svg"),
        pytest.param("image", build_image((800, 800), "PNG")[:200], id="truncated"),
        pytest.param("image", b"", id="empty"),
        pytest.param("audio", b"not audio" * 100, id="text"),
        pytest.param("audio", VIDEO, id="video-as-audio"),
        pytest.param("video", AUDIO, id="audio-as-video"),
        pytest.param("video", build_image((8, 8)), id="image-as-video"),
    ],
)
def test_wrong_content_is_refused_and_not_stored(admin, settings, media_type, content):
    assert admin.upload_file(media_type, content).status_code == 422
    assert not settings.media_directory.exists()


@pytest.mark.parametrize(("media_type", "megabytes"), [("image", 10), ("audio", 50)])
def test_file_over_the_limit_is_refused(admin, media_type, megabytes):
    assert admin.upload_file(media_type, bytes((megabytes + 1) * MEGABYTE)).status_code == 413


def test_upload_may_exceed_the_limit_of_other_requests(admin):
    assert admin.upload_file("image", build_image((8, 8)) + bytes(9 * MEGABYTE)).status_code == 200
