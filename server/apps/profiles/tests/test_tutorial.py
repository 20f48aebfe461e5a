import pytest
from django.core.files.storage import default_storage

from apps.profiles.tutorial import BUNDLED_VIDEO_PATH, install_video

VIDEO_URL = "/tutorial/video.mp4"
VIDEO = BUNDLED_VIDEO_PATH.read_bytes()


@pytest.fixture(autouse=True)
def store_video(isolate_storage):
    install_video()


def test_the_video_is_a_streamable_h264_file_under_four_megabytes():
    assert len(VIDEO) < 4_000_000
    assert VIDEO.index(b"moov") < VIDEO.index(b"avcC") < VIDEO.index(b"mdat")


def test_a_second_installation_stores_no_copy():
    install_video()

    _, file_names = default_storage.listdir("tutorial")
    assert len(file_names) == 1


def test_the_player_needs_no_session(client):
    assert f'src="{VIDEO_URL}"' in client.get("/tutorial").text


def test_a_request_without_a_range_gets_the_whole_video(client):
    response = client.get(VIDEO_URL)

    assert (response.status_code, response["Content-Type"]) == (200, "video/mp4")
    assert response.content == VIDEO


@pytest.mark.parametrize(
    ("byte_range", "start", "stop"),
    [("0-1", 0, 2), ("10000-", 10_000, len(VIDEO)), ("-100", len(VIDEO) - 100, len(VIDEO))],
)
def test_a_range_request_gets_its_bytes(client, byte_range, start, stop):
    response = client.get(VIDEO_URL, headers={"Range": f"bytes={byte_range}"})

    assert (response.status_code, response["Content-Range"]) == (206, f"bytes {start}-{stop - 1}/{len(VIDEO)}")
    assert response.content == VIDEO[start:stop]


def test_a_range_past_the_end_is_refused(client):
    response = client.get(VIDEO_URL, headers={"Range": f"bytes={len(VIDEO)}-"})

    assert (response.status_code, response["Content-Range"]) == (416, f"bytes */{len(VIDEO)}")


def test_a_cached_video_is_not_sent_again(client):
    response = client.get(VIDEO_URL, headers={"If-None-Match": client.head(VIDEO_URL)["ETag"]})

    assert (response.status_code, response.content) == (304, b"")
