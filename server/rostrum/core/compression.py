"""Compressed responses. cramjam's gzip takes half the time of zlib, which Starlette uses."""

from collections.abc import AsyncIterator

import cramjam
from fastapi import Request, Response
from fastapi.responses import StreamingResponse

CHUNK_LENGTH = 128 * 1024


async def compress_text(text: str) -> AsyncIterator[bytes]:
    """Yield chunks, so that the client decompresses one while the next is compressed."""
    compressor = cramjam.gzip.Compressor(level=1)
    for start_index in range(0, len(text), CHUNK_LENGTH):
        compressor.compress(text[start_index : start_index + CHUNK_LENGTH].encode())
        yield bytes(compressor.flush())
    yield bytes(compressor.finish())


def build_compressed_response(request: Request, json_text: str) -> Response:
    if "gzip" not in request.headers.get("Accept-Encoding", ""):
        return Response(json_text, media_type="application/json")
    headers = {"Content-Encoding": "gzip"}
    return StreamingResponse(
        compress_text(json_text), headers=headers, media_type="application/json"
    )
