import pytest

from tests.support.api import get_refusal


@pytest.mark.parametrize(
    ("query", "accept_language", "expected_language"),
    [
        ("", "fr-CH, fr;q=0.9, en;q=0.8", "fr"),
        ("", "nl, DE;q=0.8", "de"),
        ("", "ja", "en"),
        ("?lang=de", "fr", "de"),
        ("?lang=../en", "fr", "fr"),
    ],
)
def test_page_language_follows_the_query_and_then_the_browser(client, query, accept_language, expected_language):
    response = client.get(f"/verify{query}", headers={"Accept-Language": accept_language})

    assert f'<html lang="{expected_language}">' in response.text


@pytest.mark.parametrize("path", ["/verify", "/delete-account"])
def test_page_policy_allows_no_other_origin_and_no_inline_code(client, path):
    directives = client.get(path).headers["Content-Security-Policy"].split("; ")

    sources = {source for directive in directives if "-src " in directive for source in directive.split()[1:]}
    assert "default-src 'none'" in directives
    assert sources == {"'none'", "'self'", "blob:"}


def test_module_is_served_as_javascript(client):
    assert client.get("/static/verify.js").headers["Content-Type"].startswith("text/javascript")


@pytest.mark.parametrize("name", ["routes.py", "%2e%2e", "..%2froutes.py"])
def test_only_the_page_assets_are_served(client, name):
    assert get_refusal(client.get(f"/static/{name}")) == (404, "not_found")
