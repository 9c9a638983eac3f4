import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { parse } from 'node:path';
import { buffer } from 'node:stream/consumers';
import {
  DOCUMENT_LIMIT_MEGABYTES,
  type DocumentPreview,
  isoInstant,
  type MediaLink,
  type Page,
  type PageQuery,
  problem,
  type TrainingDoc,
} from '@receptionist/contract';
import type { Selectable } from 'kysely';
import { pageByKey } from '../platform/database/paging';
import type { Tables } from '../platform/database/tables';
import { ApiError } from '../platform/errors';
import { uploadedBytes } from '../platform/media';
import { mediaLink } from '../platform/mediaLinks';
import type { Reader, Scope } from '../platform/scope';
import { documentProcessing } from './documentProcessing';

type DocumentRow = Selectable<Tables['trainingDocs']>;

const PREVIEW_BYTES = 30_000;

const TYPES_BY_EXTENSION: Record<string, TrainingDoc['mimeType'] | undefined> = {
  '.txt': 'text/plain',
  '.md': 'text/markdown',
  '.markdown': 'text/markdown',
  '.pdf': 'application/pdf',
};

function toDocument(row: DocumentRow): TrainingDoc {
  return { ...row, uploadedAt: isoInstant(row.uploadedAt) };
}

function selectDocument({ db }: Reader, id: string) {
  return db.selectFrom('trainingDocs').selectAll().where('id', '=', id);
}

export function pageOfDocuments({ db }: Reader, page: PageQuery): Promise<Page<TrainingDoc>> {
  const documents = db.selectFrom('trainingDocs').selectAll();
  return pageByKey(documents, { table: 'trainingDocs', column: 'uploadedAt' }, page, toDocument);
}

export async function readPreview(reader: Reader, id: string): Promise<DocumentPreview> {
  const row = await selectDocument(reader, id).executeTakeFirstOrThrow();
  if (!row.textKey) return { ...toDocument(row), text: null, isTruncated: false };
  const path = reader.services.media.pathOf(row.textKey);
  const start = await buffer(createReadStream(path, { end: PREVIEW_BYTES }));
  // As a stream, the decoder holds back a character that the limit has cut in two.
  const text = new TextDecoder().decode(start.subarray(0, PREVIEW_BYTES), { stream: true });
  return { ...toDocument(row), text, isTruncated: start.length > PREVIEW_BYTES };
}

export async function linkToOriginal(reader: Reader, id: string): Promise<MediaLink> {
  const { storageKey } = await selectDocument(reader, id).executeTakeFirstOrThrow();
  return mediaLink(reader.services, storageKey);
}

export async function addDocument(
  scope: Scope,
  id: string,
  { filename, title }: { filename: string; title?: string },
  upload: IncomingMessage,
): Promise<TrainingDoc> {
  const { name, ext } = parse(filename);
  const extension = ext.toLowerCase();
  const mimeType = TYPES_BY_EXTENSION[extension];
  if (!mimeType) {
    throw new ApiError(415, problem('document_type', 'Upload a .txt, .md or .pdf file.'));
  }
  const bytes = uploadedBytes(upload, DOCUMENT_LIMIT_MEGABYTES);

  const { media } = scope.services;
  const draft = await media.receive(scope.business.id, bytes, DOCUMENT_LIMIT_MEGABYTES);
  const storageKey = await media.keep(draft, extension.slice(1));
  let row: DocumentRow | undefined;
  try {
    const { size: sizeBytes } = await stat(media.pathOf(storageKey));
    const file = { title: title || name, mimeType, sizeBytes, storageKey };
    row = await scope.write(async (writer) => {
      await writer.db
        .insertInto('trainingDocs')
        .values({ ...file, id, status: 'processing', uploadedAt: Date.now() })
        .onConflict((clash) => clash.doNothing())
        .execute();
      await writer.enqueue(documentProcessing, { id }, { id: `document:${id}` });
      writer.publish({ type: 'settings', id });
      return selectDocument(writer, id).executeTakeFirstOrThrow();
    });
    return toDocument(row);
  } finally {
    // The write failed, or it was a repeat and the first upload's file stands.
    if (row?.storageKey !== storageKey) await media.remove(storageKey);
  }
}

export async function deleteDocument(scope: Scope, id: string): Promise<void> {
  const { storageKey, textKey } = await scope.write((writer) => {
    writer.publish({ type: 'settings', id });
    return writer.db
      .deleteFrom('trainingDocs')
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
  });
  await scope.services.media.remove(storageKey);
  if (textKey) await scope.services.media.remove(textKey);
}
