from urllib.parse import urljoin

from bs4 import BeautifulSoup


def test_configuration_has_the_configured_values(anonymous_client, settings):
    settings.auth.google_web_client_id = "web-client"
    settings.links.terms_url = "https://example.com/terms"

    configuration = anonymous_client.get("/configuration").json

    assert configuration["googleWebClientId"] == "web-client"
    assert configuration["termsUrl"] == "https://example.com/terms"
    assert configuration["appleClientId"] is None


def test_reference_page_loads_its_assets_from_this_server(anonymous_client):
    page = BeautifulSoup(anonymous_client.get("/docs/swagger").text, "lxml")
    elements = page.select("script[src], link[href]")
    urls = [urljoin("/docs/swagger", element.get("src") or element["href"]) for element in elements]

    assert all(url.startswith("/docs/") for url in urls)
    assert {anonymous_client.get(url).status_code for url in urls} == {200}


def test_token_is_limited_to_600_requests_a_minute(client):
    status_codes = [client.get("/configuration").status_code for _ in range(600)]

    assert set(status_codes) == {200}
    assert client.get("/items").status_code == 429
