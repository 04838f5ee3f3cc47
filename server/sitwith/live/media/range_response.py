"""Serves bytes with HTTP Range support, which AVPlayer requires."""

import re
import zlib
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import Response

from sitwith.live.media.urls import URL_LIFETIME

# RFC 9110 lets a server ignore any other form, such as a list of ranges.
SINGLE_RANGE_PATTERN = re.compile(r"bytes=(?:(\d{1,19})-(\d{0,19})|-(\d{1,19}))", re.ASCII)


def build_range_response(
    content: bytes, media_type: str, request_headers: Mapping[str, str]
) -> Response:
    etag = f'"{len(content):x}-{zlib.crc32(content):x}"'
    headers = {
        "Accept-Ranges": "bytes",
        "Cache-Control": f"private, max-age={URL_LIFETIME.seconds}",
        "ETag": etag,
    }
    byte_range = parse_range(request_headers.get("Range", ""), len(content))
    if byte_range is None or request_headers.get("If-Range", etag) != etag:
        return Response(content, HTTPStatus.OK, headers, media_type)
    if len(byte_range) == 0:
        return Response(
            status_code=HTTPStatus.REQUESTED_RANGE_NOT_SATISFIABLE,
            headers={"Content-Range": f"bytes */{len(content)}"},
        )
    headers["Content-Range"] = f"bytes {byte_range[0]}-{byte_range[-1]}/{len(content)}"
    partial_content = content[byte_range.start : byte_range.stop]
    return Response(partial_content, HTTPStatus.PARTIAL_CONTENT, headers, media_type)


def parse_range(header: str, content_length: int) -> range | None:
    """Return the requested offsets that exist, or None when `header` is not a single range."""
    match = SINGLE_RANGE_PATTERN.fullmatch(header)
    if match is None:
        return None
    first_offset, last_offset, suffix_length = match.groups()
    if suffix_length:
        return range(max(content_length - int(suffix_length), 0), content_length)
    end_offset = int(last_offset) + 1 if last_offset else content_length
    return range(int(first_offset), min(end_offset, content_length))
