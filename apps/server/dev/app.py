from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from akilda.app import Services, create_app
from dev.fake_google import FakeGoogleTokenVerifier
from dev.settings import DevSettings


def create_fake_services() -> Services:
    return Services(google_token_verifier=FakeGoogleTokenVerifier())


def create_dev_app() -> FastAPI:
    app = create_app(DevSettings(), create_fake_services())
    # The app's browser preview has another origin. Cookies stay excluded.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After", "Content-Range", "ETag"],
    )
    return app
