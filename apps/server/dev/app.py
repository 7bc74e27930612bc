from fastapi.middleware.cors import CORSMiddleware

from akilda.app import Services, create_app
from akilda.process import prepare_api_process
from dev.fake_google import FakeGoogleTokenVerifier
from dev.settings import DevSettings


def create_fake_services() -> Services:
    return Services(google_token_verifier=FakeGoogleTokenVerifier())


def create_dev_app() -> CORSMiddleware:
    settings = DevSettings()
    prepare_api_process(settings)
    app = create_app(settings, create_fake_services())
    # The app's browser preview has another origin. Cookies stay excluded.
    return CORSMiddleware(
        app,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After", "Content-Range", "ETag"],
    )
