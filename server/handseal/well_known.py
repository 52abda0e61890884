"""The files that let the iOS and Android apps use this domain's passkeys and open its verification links."""

from fastapi import APIRouter
from fastapi.responses import JSONResponse

from handseal.dependencies import AppContext
from handseal.errors import ApiError, ErrorReason

router = APIRouter(prefix="/.well-known", include_in_schema=False)


@router.get("/apple-app-site-association")
def get_apple_app_site_association(context: AppContext) -> JSONResponse:
    settings = context.settings
    if settings.apple_team_id is None:
        raise ApiError(ErrorReason.NOT_FOUND, "APPLE_TEAM_ID is not set")
    app_ids = [f"{settings.apple_team_id}.{settings.app_id}"]
    return JSONResponse(
        {
            "applinks": {"details": [{"appIDs": app_ids, "components": [{"/": "/verify"}]}]},
            "webcredentials": {"apps": app_ids},
        }
    )


@router.get("/assetlinks.json")
def get_asset_links(context: AppContext) -> JSONResponse:
    settings = context.settings
    if not settings.android_certificate_fingerprints:
        raise ApiError(ErrorReason.NOT_FOUND, "ANDROID_CERTIFICATE_FINGERPRINTS is not set")
    relations = ["delegate_permission/common.handle_all_urls", "delegate_permission/common.get_login_creds"]
    target = {
        "namespace": "android_app",
        "package_name": settings.app_id,
        "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
    }
    return JSONResponse([{"relation": relations, "target": target}])
