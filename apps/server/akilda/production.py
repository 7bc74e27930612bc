"""The production entry point of the API."""

from fastapi import FastAPI

from akilda.accounts.google import GoogleAuthTokenVerifier
from akilda.app import Services, create_app
from akilda.process import prepare_api_process
from akilda.settings import ProductionSettings


def create_production_app() -> FastAPI:
    settings = ProductionSettings()
    prepare_api_process(settings)
    verifier = GoogleAuthTokenVerifier(settings.google_client_ids)
    return create_app(settings, Services(google_token_verifier=verifier))
