"""Stores and serves the tutorial video. It is public, because a web view's player cannot send the session's token."""

import hashlib
from functools import cache
from pathlib import Path
from typing import Any

from django.core.files.storage import default_storage
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.clickjacking import xframe_options_exempt
from django.views.decorators.http import require_safe
from werkzeug.exceptions import RequestedRangeNotSatisfiable
from werkzeug.wrappers import Response as WerkzeugResponse
from werkzeug.wsgi import FileWrapper

BUNDLED_VIDEO_PATH = Path(__file__).parent / "assets" / "tutorial.mp4"


@cache
def get_video_digest() -> str:
    return hashlib.sha256(BUNDLED_VIDEO_PATH.read_bytes()).hexdigest()


def get_video_file_name() -> str:
    return f"tutorial/{get_video_digest()}.mp4"


def install_video(**_: Any) -> None:
    """Copy this release's video to the default storage, unless it is already there."""
    if not default_storage.exists(get_video_file_name()):
        with BUNDLED_VIDEO_PATH.open("rb") as file:
            default_storage.save(get_video_file_name(), file)


@require_safe
@xframe_options_exempt
def render_player(request: HttpRequest) -> HttpResponse:
    return render(request, "profiles/tutorial.html")


@require_safe
def serve_video(request: HttpRequest) -> HttpResponse:
    """Respond to range and conditional requests through Werkzeug, since Django has no range support."""
    with default_storage.open(get_video_file_name()) as file:
        response = WerkzeugResponse(FileWrapper(file), mimetype="video/mp4", headers={"Cache-Control": "no-cache"})
        response.set_etag(get_video_digest())
        response.content_length = file.size
        try:
            response.make_conditional(request.META, accept_ranges=True, complete_length=file.size)
        except RequestedRangeNotSatisfiable as error:
            return HttpResponse(status=error.code, headers=dict(error.get_headers()))
        chunks, _, headers = response.get_wsgi_response(request.META)
        return HttpResponse(chunks, status=response.status_code, headers=dict(headers))
