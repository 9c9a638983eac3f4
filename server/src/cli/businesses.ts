import { openAsBlob } from 'node:fs';
import { stat } from 'node:fs/promises';
import { basename } from 'node:path';
import {
  assignReceptionistNumber,
  DOCUMENT_LIMIT_MEGABYTES,
  listBusinessDocuments,
  listBusinesses,
  markMobileVerified,
  type Page,
  removeDocument,
  uploadDocument,
} from '@receptionist/contract';
import type { Command } from 'commander';
import { SetupError } from '../platform/errors';
import { backOffice } from './backOffice';
import { printable, printTable } from './table';

interface Options {
  business: string;
}

async function everyItem<Item>(read: (cursor?: string) => Promise<Page<Item>>): Promise<Item[]> {
  let page = await read();
  const items = [...page.items];
  while (page.nextCursor) {
    page = await read(page.nextCursor);
    items.push(...page.items);
  }
  return items;
}

async function showBusinesses(): Promise<void> {
  const businesses = await everyItem((cursor) =>
    backOffice(listBusinesses, { query: { cursor, limit: 100 } }),
  );
  printTable(
    ['ID', 'Status', 'Mobile', 'Verified', 'Receptionist number', 'Name'],
    businesses.map(({ id, status, mobileE164, mobileVerified, receptionistE164, name }) => [
      id,
      status,
      mobileE164,
      mobileVerified ? 'yes' : 'no',
      receptionistE164,
      name,
    ]),
  );
}

async function assignNumber(number: string, { business: businessId }: Options): Promise<void> {
  const { name, receptionistE164 } = await backOffice(assignReceptionistNumber, {
    params: { businessId },
    body: { receptionistE164: number === 'none' ? null : number },
  });
  console.log(`The receptionist number of ${printable(name)}: ${receptionistE164 ?? 'none'}.`);
}

async function verifyMobile({ business: businessId }: Options): Promise<void> {
  const { name, mobileE164 } = await backOffice(markMobileVerified, { params: { businessId } });
  console.log(`Verified ${mobileE164} for ${printable(name)}.`);
}

async function showDocuments({ business: businessId }: Options): Promise<void> {
  const documents = await everyItem((cursor) =>
    backOffice(listBusinessDocuments, { params: { businessId }, query: { cursor, limit: 100 } }),
  );
  printTable(
    ['ID', 'Status', 'Reason', 'Type', 'Bytes', 'Title'],
    documents.map((doc) => [
      doc.id,
      doc.status,
      doc.failureReason,
      doc.mimeType,
      doc.sizeBytes,
      doc.title,
    ]),
  );
}

async function upload(file: string, options: Options & { title?: string }): Promise<void> {
  const found = await stat(file);
  if (!found.isFile()) throw new SetupError(`${file} is not a file.`);
  if (found.size > DOCUMENT_LIMIT_MEGABYTES * 1024 * 1024) {
    throw new SetupError(`${file} is over the limit of ${DOCUMENT_LIMIT_MEGABYTES} MB.`);
  }
  const { id } = await backOffice(
    uploadDocument,
    {
      params: { businessId: options.business },
      query: { filename: basename(file), title: options.title },
    },
    { bytes: await openAsBlob(file) },
  );
  console.log(`Uploaded as ${id}. The documents command shows when it is ready.`);
}

async function remove(id: string, { business: businessId }: Options): Promise<void> {
  await backOffice(removeDocument, { params: { businessId, id } });
  console.log('Removed the document.');
}

export function addBusinessCommands(program: Command): void {
  const forBusiness = (usage: string, description: string) =>
    program
      .command(usage)
      .description(description)
      .requiredOption('--business <id>', 'the id that the businesses command shows');

  program.command('businesses').description('list every business').action(showBusinesses);
  forBusiness(
    'assign-number <number>',
    'give a business its receptionist number; "none" takes it back',
  ).action(assignNumber);
  forBusiness('verify-mobile', "mark a business's mobile as verified").action(verifyMobile);
  forBusiness('documents', "list a business's training documents").action(showDocuments);
  forBusiness('upload-document <file>', 'add a .txt, .md or .pdf training document')
    .option('--title <title>', "default: the file's name")
    .action(upload);
  forBusiness('remove-document <id>', 'remove a training document').action(remove);
}
