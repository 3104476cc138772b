FINGERPRINT = ":".join(["AB"] * 32)


async def test_the_fallback_page_opens_the_apps_scheme(client):
    assert 'href="dayleaf://sign-in"' in (await client.get("/sign-in")).text


async def test_the_icon_in_the_mail_is_served(client, request_mail):
    icon_url = (await request_mail()).html.partition('src="')[2].partition('"')[0]

    assert (await client.get(icon_url)).headers["Content-Type"] == "image/png"


async def test_the_apple_association_names_the_app_and_the_path(client, settings):
    settings.apple_team_id = "ABCDE12345"

    response = await client.get("/.well-known/apple-app-site-association")

    assert response.json()["applinks"]["details"] == [
        {"appIDs": ["ABCDE12345.app.dayleaf"], "components": [{"/": "/sign-in"}]}
    ]


async def test_the_asset_links_name_the_app_and_its_certificates(client, settings):
    settings.android_certificate_fingerprints = [FINGERPRINT]

    [statement] = (await client.get("/.well-known/assetlinks.json")).json()

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "app.dayleaf",
        "sha256_cert_fingerprints": [FINGERPRINT],
    }


async def test_no_app_is_associated_by_default(client):
    apple = await client.get("/.well-known/apple-app-site-association")
    android = await client.get("/.well-known/assetlinks.json")

    assert (apple.json(), android.json()) == ({"applinks": {"details": []}}, [])
