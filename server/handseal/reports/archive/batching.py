from collections.abc import Iterable, Iterator

BATCH_BYTES = 2 * 1024 * 1024


def batch_chunks(chunks: Iterable[bytes]) -> Iterator[bytes]:
    """Join small chunks, because a streaming response switches to a worker thread and back for each."""
    batch: list[bytes] = []
    size_bytes = 0
    for chunk in chunks:
        batch.append(chunk)
        size_bytes += len(chunk)
        if size_bytes >= BATCH_BYTES:
            yield b"".join(batch)
            batch, size_bytes = [], 0
    yield b"".join(batch)
