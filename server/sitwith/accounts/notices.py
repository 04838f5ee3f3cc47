"""The training notice and the privacy notice, as public pages."""

from pathlib import Path

from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse
from fastapi.templating import Jinja2Templates

router = APIRouter(prefix="/notices", tags=["notices"], default_response_class=HTMLResponse)
templates = Jinja2Templates(Path(__file__).parent / "templates")


@router.get("/training")
def get_training_notice(request: Request) -> HTMLResponse:
    return templates.TemplateResponse(request, "training.html")


@router.get("/privacy")
def get_privacy_notice(request: Request) -> HTMLResponse:
    return templates.TemplateResponse(request, "privacy.html")
