import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readLines } from './readLines';

test('the lines are the same wherever the chunks end, and a long one is skipped whole', async () => {
  const text = fc.array(fc.constantFrom('a', 'é', '😀', '\r', '\n', '\r\n'), {
    maxLength: 30,
    size: 'max',
  });
  await fc.assert(
    fc.asyncProperty(text, fc.integer({ min: 1, max: 9 }), async (pieces, size) => {
      const bytes = Buffer.from(pieces.join(''));
      const chunks = [...bytes].flatMap((_, at) =>
        at % size ? [] : [bytes.subarray(at, at + size)],
      );
      const read = [];
      for await (const line of readLines(chunks as any, 6))
        read.push([line.number, line.bytes?.toString()]);

      const lines = pieces.join('').split(/\r\n|\r|\n/);
      if (lines.at(-1) === '') lines.pop();
      expect(read).toEqual(
        lines.map((line, index) => [index + 1, Buffer.byteLength(line) > 6 ? undefined : line]),
      );
    }),
    { seed: 7, numRuns: 300 },
  );
});
