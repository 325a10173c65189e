import pytest

from dev.sample_files import build_png
from tests.support.content import build_page, get_content


@pytest.fixture
def save_image_page(client, save_link, serve_body):
    """Return a function that saves a page showing /image, and returns the image's asset path."""

    def save_and_get_path():
        item = save_link(serve_body("/", build_page('<img src="/image">')))
        (path,) = get_content(client, item)["imageUrls"]
        return path

    return save_and_get_path


def test_an_image_is_served_after_its_site_is_gone(
    anonymous_client, save_image_page, serve_body, site
):
    serve_body("/image", build_png(), "application/octet-stream")
    path = save_image_page()
    site.clear()
    response = anonymous_client.get(path)
    assert (response.mimetype, response.data) == ("image/png", build_png())


def test_an_image_that_the_worker_missed_is_downloaded_on_demand(
    anonymous_client, save_image_page, serve_body
):
    path = save_image_page()
    serve_body("/image", build_png(), "image/png")
    assert anonymous_client.get(path).data == build_png()


def test_a_response_that_is_not_an_image_is_not_served(
    anonymous_client, save_image_page, serve_body
):
    serve_body("/image", "<html>Sign in</html>", "image/png")
    assert anonymous_client.get(save_image_page()).status_code == 404


def test_an_svg_is_served_in_a_sandbox(anonymous_client, save_image_page, serve_body):
    serve_body("/image", "<svg/>", "image/svg+xml")
    assert "sandbox" in anonymous_client.get(save_image_page()).headers["Content-Security-Policy"]


def test_the_cover_is_cached(anonymous_client, save_link, serve_body):
    head = f'<meta property="og:image" content="{serve_body("/cover", build_png(), "image/png")}">'
    item = save_link(serve_body("/", build_page(head=head)))
    assert anonymous_client.get(item["coverUrl"]).data == build_png()


def test_an_unknown_asset_is_not_found(anonymous_client):
    assert anonymous_client.get("/assets/unknown").status_code == 404
