export interface Line {
  number: number;
  /** Unset for a line over the limit, which is never held in memory. */
  bytes?: Buffer;
}

/** Lines that end in LF, CRLF, CR or the end of the file. `readline` has no limit on their length. */
export async function* readLines(
  chunks: AsyncIterable<Buffer>,
  maxBytes: number,
): AsyncGenerator<Line> {
  let number = 0;
  let pending: string | undefined = '';
  let endedInReturn = false;
  const take = (): Line => ({
    number: ++number,
    bytes: pending === undefined ? undefined : Buffer.from(pending, 'latin1'),
  });

  for await (const chunk of chunks) {
    // One character a byte, so that a chunk may end in the middle of a UTF-8 sequence.
    const text: string = chunk.toString('latin1', endedInReturn && chunk[0] === 0x0a ? 1 : 0);
    endedInReturn = text.endsWith('\r');
    for (const [index, piece] of text.split(/\r\n?|\n/).entries()) {
      if (index > 0) {
        yield take();
        pending = '';
      }
      pending =
        pending === undefined || pending.length + piece.length > maxBytes
          ? undefined
          : pending + piece;
    }
  }
  if (pending !== '') yield take();
}
