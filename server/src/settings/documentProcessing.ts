import { Readable } from 'node:stream';
import type { Job } from '../platform/jobs';
import { findScope, type Scope } from '../platform/scope';
import { readDocumentText } from './documentText';

async function storeText({ business, services: { media } }: Scope, text: string): Promise<string> {
  const draft = await media.receive(business.id, Readable.from([Buffer.from(text)]), Infinity);
  return media.keep(draft, 'txt');
}

/** Takes a document from `processing` to `ready` or `failed`. */
export const documentProcessing: Job<{ id: string }> = {
  kind: 'document',
  async run(platform, { businessId, payload: { id } }) {
    const scope = businessId ? await findScope(platform, businessId) : undefined;
    const document = await scope?.db
      .selectFrom('trainingDocs')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    if (!scope || document?.status !== 'processing') return;

    const { media } = scope.services;
    const read = await readDocumentText(media.pathOf(document.storageKey), document.mimeType);
    const textKey = 'text' in read ? await storeText(scope, read.text) : null;
    const failureReason = 'failure' in read ? read.failure : null;
    let isRecorded = false;
    try {
      isRecorded = await scope.write(async (writer) => {
        writer.publish({ type: 'settings', id });
        const { numUpdatedRows } = await writer.db
          .updateTable('trainingDocs')
          .set({ status: failureReason ? 'failed' : 'ready', failureReason, textKey })
          .where('id', '=', id)
          .where('status', '=', 'processing')
          .executeTakeFirstOrThrow();
        return numUpdatedRows > 0;
      });
    } finally {
      // The document or its business was removed while it was being read.
      if (textKey && !isRecorded) await media.remove(textKey);
    }
  },
};
