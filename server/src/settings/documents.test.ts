import { readdirSync } from 'node:fs';
import { Readable } from 'node:stream';
import {
  getDocumentFile,
  listDocuments,
  previewDocument,
  removeDocument,
} from '@receptionist/contract';
import { expect, test } from 'vitest';
import type { TestBusiness } from '../../../testing/apiClient';
import { pdfOf, processedDocument, sendDocument } from '../../../testing/documents';
import { testServer } from '../testing/testServer';

const server = testServer();
const MEGABYTE = 1024 * 1024;

const filesOf = (owner: TestBusiness) =>
  readdirSync(server.platform.services.media.pathOf(owner.business.id));

async function previewOf(filename: string, content: Buffer | string) {
  const owner = await server.openBusiness();
  const { id } = await processedDocument(owner, filename, content);
  return owner.call(previewDocument, { params: { id } });
}

test('a PDF is processed, then staff read its text and fetch the original', async () => {
  const owner = await server.openBusiness();
  const staff = await server.addStaff(owner.business.id);
  const pdf = pdfOf(['Call-out fee: $80', 'Café hours']);
  const { data } = await sendDocument(owner, 'Price list.PDF', pdf);
  expect(data).toMatchObject({ title: 'Price list', status: 'processing', sizeBytes: pdf.length });
  const params = { id: data.id };
  await expect
    .poll(() => staff.call(previewDocument, { params }), { timeout: 60_000 })
    .toMatchObject({ status: 'ready', text: 'Call-out fee: $80\n\nCafé hours' });
  const { url } = await staff.call(getDocumentFile, { params });
  expect(Buffer.from(await (await fetch(url)).arrayBuffer())).toEqual(pdf);

  const stranger = await server.openBusiness();
  expect((await stranger.send(previewDocument, { params })).status).toBe(404);
  expect((await stranger.send(getDocumentFile, { params })).status).toBe(404);
});

test.each([
  ['UTF-8', Buffer.from('Café\n5 €')],
  ['UTF-8 with a mark and Windows line ends', Buffer.from('\uFEFFCafé\r\n5 €')],
  ['UTF-16', Buffer.from('\uFEFFCafé\r\n5 €', 'utf16le')],
  ['big-endian UTF-16', Buffer.from('\uFEFFCafé\r5 €', 'utf16le').swap16()],
  ['Windows-1252', Buffer.from('Café\r\n5 \x80', 'latin1')],
])('text saved as %s reads the same', async (_name, bytes) => {
  expect((await previewOf('notes.txt', bytes)).text).toBe('Café\n5 €');
});

test('the preview of a long document is its start, cut between characters', async () => {
  const preview = await previewOf('faq.md', `x${'é'.repeat(100_000)}`);
  expect(preview).toMatchObject({ mimeType: 'text/markdown', isTruncated: true });
  expect(preview.text).toBe(`x${'é'.repeat(14_999)}`);
});

const hex = `<${'ab'.repeat(32)}>`;
const LOCKED = `/ID [<01> <01>] /Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O ${hex} /U ${hex} >>`;

test.each([
  ['no_text', 'empty.txt', Buffer.alloc(0)],
  ['no_text', 'scan.pdf', pdfOf([''])],
  ['not_text', 'photo.txt', Buffer.from([0x89, 0x50, 0x4e, 0x47, 0, 0, 0, 13])],
  ['damaged', 'cut.pdf', pdfOf(['Prices']).subarray(0, 60)],
  ['password', 'locked.pdf', pdfOf(['Prices'], LOCKED)],
])('%s: %s fails with that reason', async (failureReason, filename, bytes) => {
  const preview = await previewOf(filename, bytes);
  expect(preview).toMatchObject({ status: 'failed', failureReason, text: null });
});

test('another type is a 415 and over 25 MB a 413, and neither leaves anything', async () => {
  const owner = await server.openBusiness();
  const word = await sendDocument(owner, 'prices.docx', Buffer.from('PK'));
  expect([word.status, word.data.error.message]).toEqual([415, 'Upload a .txt, .md or .pdf file.']);
  const huge = Buffer.alloc(25 * MEGABYTE + 1, 'a');
  for (const body of [huge, Readable.from([huge])]) {
    const { status, data } = await sendDocument(owner, 'huge.txt', body);
    expect([status, data.error.message]).toEqual([413, expect.stringContaining('25 MB')]);
  }
  expect((await owner.call(listDocuments)).items).toEqual([]);
  expect(filesOf(owner)).toEqual([]);
  expect((await processedDocument(owner, 'full.txt', huge.subarray(1))).status).toBe('ready');
});

test('a repeated upload adds one document, and removing it removes its files', async () => {
  const owner = await server.openBusiness();
  const send = () => sendDocument(owner, 'a.txt', Buffer.from('Hi'), { 'idempotency-key': 'one' });
  const [first, second] = await Promise.all([send(), send()]);
  expect(second.data.id).toBe(first.data.id);
  await expect
    .poll(async () => (await owner.call(listDocuments)).items, { timeout: 60_000 })
    .toMatchObject([{ status: 'ready' }]);
  const params = { businessId: owner.business.id, id: first.data.id };
  await owner.operator.call(removeDocument, { params });
  expect(filesOf(owner)).toEqual([]);
  expect((await owner.operator.send(removeDocument, { params })).status).toBe(404);
});
