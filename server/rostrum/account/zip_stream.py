"""Produces a ZIP archive chunk by chunk, in constant memory."""

import os
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from typing import IO
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile, ZipInfo

from rostrum.core.clock import get_current_time

CHUNK_BYTES = 256 * 1024


@dataclass(frozen=True)
class ZipEntry:
    name: str
    content: IO[bytes]
    is_compressible: bool


class ChunkBuffer:
    """An output without `seek`, to which ZipFile writes strictly in order."""

    def __init__(self) -> None:
        self._chunks: list[bytes] = []

    def write(self, chunk: bytes) -> int:
        self._chunks.append(chunk)
        return len(chunk)

    def flush(self) -> None:
        pass

    def close(self) -> None:
        pass

    def drain_chunks(self) -> list[bytes]:
        chunks, self._chunks = self._chunks, []
        return chunks


def build_zip_info(entry: ZipEntry) -> ZipInfo:
    info = ZipInfo(entry.name, get_current_time().timetuple()[:6])
    info.compress_type = ZIP_DEFLATED if entry.is_compressible else ZIP_STORED
    # ZipFile needs the size in advance to choose between ZIP and ZIP64.
    info.file_size = entry.content.seek(0, os.SEEK_END)
    return info


def stream_zip(entries: Iterable[ZipEntry]) -> Iterator[bytes]:
    """Yield the archive of `entries`, and close the content of each."""
    buffer = ChunkBuffer()
    with ZipFile(buffer, "w") as archive:
        for entry in entries:
            with entry.content, archive.open(build_zip_info(entry), "w") as output:
                entry.content.seek(0)
                while chunk := entry.content.read(CHUNK_BYTES):
                    output.write(chunk)
                    yield from buffer.drain_chunks()
    yield from buffer.drain_chunks()
