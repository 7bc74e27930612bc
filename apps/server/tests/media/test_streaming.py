import pytest

from akilda.media.service import CHUNK_SIZE
from akilda.media.storage import compute_media_name, store_media_file

AUDIO = bytes(range(251)) * (CHUNK_SIZE // 100)
SIZE = len(AUDIO)


@pytest.fixture
def source(tmp_path):
    path = tmp_path / f"{'a' * 32}.mp3"
    path.write_bytes(AUDIO)
    return path


@pytest.fixture
def url(settings, source):
    name = compute_media_name(source)
    store_media_file(settings.media_directory, name, source)
    return f"/media/{name}"


def test_file_is_served_uncompressed_and_immutable(client, url):
    response = client.get(url)
    assert response.content == AUDIO
    assert response.headers["Content-Type"] == "audio/mpeg"
    assert response.headers["Content-Length"] == str(SIZE)
    assert "immutable" in response.headers["Cache-Control"]


def test_head_reports_the_size(client, url):
    assert client.head(url).headers["Content-Length"] == str(SIZE)


@pytest.mark.parametrize(
    ("header", "first", "last"),
    [
        ("bytes=0-0", 0, 0),
        ("bytes=100-", 100, SIZE - 1),
        ("bytes=-10", SIZE - 10, SIZE - 1),
        (f"bytes=5-{CHUNK_SIZE + 9}", 5, CHUNK_SIZE + 9),
        (f"bytes=5-{SIZE * 2}", 5, SIZE - 1),
    ],
)
def test_range_returns_the_requested_bytes(client, url, header, first, last):
    response = client.get(url, headers={"Range": header})
    assert response.status_code == 206
    assert response.headers["Content-Range"] == f"bytes {first}-{last}/{SIZE}"
    assert response.content == AUDIO[first : last + 1]


def test_range_beyond_the_end_is_rejected(client, url):
    response = client.get(url, headers={"Range": f"bytes={SIZE}-"})
    assert (response.status_code, response.headers["Content-Range"]) == (416, f"bytes */{SIZE}")


@pytest.mark.parametrize(
    "headers",
    [{"Range": "bytes=-"}, {"Range": "bytes=0-1,5-6"}, {"Range": "bytes=0-1", "If-Range": '"old"'}],
)
def test_unusable_range_returns_the_whole_file(client, url, headers):
    response = client.get(url, headers=headers)
    assert (response.status_code, response.content) == (200, AUDIO)


def test_matching_etag_returns_not_modified(client, url):
    etag = client.head(url).headers["ETag"]
    assert client.get(url, headers={"If-None-Match": etag}).status_code == 304


@pytest.mark.usefixtures("url")
@pytest.mark.parametrize("prefix", ["", "..%2F", "%2E%2E/", "%00"])
def test_file_outside_the_media_directory_is_not_found(client, source, prefix):
    assert client.get(f"/media/{prefix}{source.name}").status_code == 404


@pytest.mark.usefixtures("url")
def test_symbolic_link_is_not_followed(client, settings, source):
    (settings.media_directory / source.name).symlink_to(source)
    assert client.get(f"/media/{source.name}").status_code == 404
