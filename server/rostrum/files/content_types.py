"""Determines a file's type from its content. The client's name and header are ignored."""

import os
from typing import BinaryIO

from PIL import Image, UnidentifiedImageError

from rostrum.core.errors import InvalidInputError, UnsupportedMediaError
from rostrum.files.schemas import MimeType

PDF_SIGNATURE = b"%PDF-"
PDF_END_MARKER = b"%%EOF"
PDF_TRAILER_BYTES = 4096
# Pillow has no common base class for the errors of a damaged image.
DECODING_ERRORS = (OSError, SyntaxError, ValueError, IndexError, Image.DecompressionBombError)


def verify_pdf(content: BinaryIO) -> MimeType:
    size_bytes = content.seek(0, os.SEEK_END)
    content.seek(max(0, size_bytes - PDF_TRAILER_BYTES))
    if PDF_END_MARKER not in content.read():
        raise InvalidInputError("corrupt_file", "PDF has no %%EOF marker")
    return "application/pdf"


def verify_image(content: BinaryIO) -> MimeType:
    content.seek(0)
    try:
        image = Image.open(content, formats=("JPEG", "PNG"))
        if image.format == "PNG":
            image.verify()
            return "image/png"
        # JPEG has no checksums, so decode it, at the smallest scale.
        image.draft(None, (1, 1))
        image.load()
    except UnidentifiedImageError as error:
        message = "file must be a PDF, JPEG or PNG"
        raise UnsupportedMediaError("unsupported_file_type", message) from error
    except DECODING_ERRORS as error:
        raise InvalidInputError("corrupt_file", f"image cannot be decoded: {error}") from error
    return "image/jpeg"


def detect_mime_type(content: BinaryIO) -> MimeType:
    content.seek(0)
    is_pdf = content.read(len(PDF_SIGNATURE)) == PDF_SIGNATURE
    return verify_pdf(content) if is_pdf else verify_image(content)
