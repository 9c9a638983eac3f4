import { listDocuments, type TrainingDoc } from '@receptionist/contract';
import type { TestBusiness } from './apiClient';

/** A PDF with one line of text on each page. `trailer` adds entries to its trailer. */
export function pdfOf(pages: string[], trailer = '') {
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages.length} /Kids [${pages.map((_, n) => `${4 + 2 * n} 0 R`).join(' ')}] >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>',
    ...pages.flatMap((line, n) => {
      const content = `BT /F1 12 Tf 72 720 Td (${line}) Tj ET`;
      return [
        `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Contents ${5 + 2 * n} 0 R /Resources << /Font << /F1 3 0 R >> >> >>`,
        `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
      ];
    }),
  ];
  let pdf = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    table += `${String(pdf.length).padStart(10, '0')} 00000 n \n`;
    pdf += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const end = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R ${trailer} >>\nstartxref\n${pdf.length}\n%%EOF`;
  return Buffer.from(pdf + table + end, 'latin1');
}

export function sendDocument(owner: TestBusiness, filename: string, bytes: unknown, headers = {}) {
  return owner.operator.http.post(`/backoffice/businesses/${owner.business.id}/docs`, bytes, {
    params: { filename },
    headers,
  });
}

/** Uploads through the back office, and waits until the document is ready or has failed. */
export async function processedDocument(
  owner: TestBusiness,
  filename: string,
  content: Buffer | string,
): Promise<TrainingDoc> {
  const { status, data } = await sendDocument(owner, filename, Buffer.from(content));
  if (status !== 201) throw new Error(JSON.stringify(data));
  for (;;) {
    const document = (await owner.call(listDocuments)).items.find(({ id }) => id === data.id)!;
    if (document.status !== 'processing') return document;
    await new Promise((resolve) => setTimeout(resolve, 25));
  }
}
