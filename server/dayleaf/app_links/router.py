"""What browsers, mail clients and phone operating systems fetch so that a link opens the app."""

import secrets
from pathlib import Path

from fastapi import APIRouter
from fastapi.responses import FileResponse, HTMLResponse, JSONResponse

from dayleaf.dependencies import AppSettings
from dayleaf.rendering import render_template

ICON_PATH = Path(__file__).with_name("icon.png")

router = APIRouter(include_in_schema=False)


@router.api_route("/sign-in", methods=["GET", "HEAD"])
async def get_sign_in_page(settings: AppSettings) -> HTMLResponse:
    nonce = secrets.token_urlsafe()
    policy = (
        f"default-src 'none'; img-src 'self'; style-src 'nonce-{nonce}';"
        f" script-src 'nonce-{nonce}'; frame-ancestors 'none'"
    )
    html = render_template("sign_in_page.html", nonce=nonce, app_link_url=settings.app_link_url)
    return HTMLResponse(html, headers={"Content-Security-Policy": policy})


@router.get("/icon.png")
async def get_icon() -> FileResponse:
    return FileResponse(ICON_PATH, headers={"Cache-Control": "public, max-age=604800"})


@router.get("/.well-known/apple-app-site-association")
async def get_apple_association(settings: AppSettings) -> JSONResponse:
    detail = {
        "appIDs": [f"{settings.apple_team_id}.{settings.app_id}"],
        "components": [{"/": "/sign-in"}],
    }
    return JSONResponse({"applinks": {"details": [detail] if settings.apple_team_id else []}})


@router.get("/.well-known/assetlinks.json")
async def get_android_asset_links(settings: AppSettings) -> JSONResponse:
    statement = {
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": settings.app_id,
            "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
        },
    }
    return JSONResponse([statement] if settings.android_certificate_fingerprints else [])
