import { Readable } from 'node:stream';
import {
  eraseCaller,
  exportCalls,
  getCall,
  getDashboard,
  getRecording,
  getTranscript,
  listCalls,
  MOST_RECORDING_MEGABYTES,
  reportCall,
  uploadRecording,
} from '@receptionist/contract';
import type { Area } from '../platform/area';
import { notFound } from '../platform/errors';
import { route } from '../platform/http/route';
import { uploadedBytes } from '../platform/media';
import { mediaLink } from '../platform/mediaLinks';
import { readDashboard } from './dashboard';
import { eraseCallerData } from './eraseCaller';
import { callsAsCsv } from './exportCsv';
import { importAnnouncement } from './import/announceImport';
import { pageOfCalls, readCall, readTranscript } from './readCalls';
import { recordCheckedCall } from './recordCall';
import { recordingRemoval, saveRecording } from './recordings/saveRecording';

export const calls: Area = {
  jobs: [importAnnouncement, recordingRemoval],
  routes: [
    route(reportCall, ({ scope, params, body }) =>
      recordCheckedCall(scope, { ...body, externalId: params.externalId }),
    ),
    route(
      uploadRecording,
      ({ scope, params, request }) =>
        saveRecording(
          scope,
          params.externalId,
          uploadedBytes(request.raw, MOST_RECORDING_MEGABYTES),
        ),
      { takes: 'stream' },
    ),
    route(listCalls, ({ scope, query }) => pageOfCalls(scope, query)),
    route(exportCalls, async ({ scope, member, query, reply }) => {
      const csv = callsAsCsv(scope, query, member.language ?? scope.business.language);
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', 'attachment; filename="calls.csv"')
        .send(Readable.from(csv, { objectMode: false }));
    }),
    route(getCall, ({ scope, params }) => readCall(scope, params.id)),
    route(getTranscript, async ({ scope, params }) => ({
      items: await readTranscript(scope, params.id),
    })),
    route(getRecording, async ({ scope, params }) => {
      const { recordingKey } = await readCall(scope, params.id);
      if (!recordingKey) throw notFound();
      return mediaLink(scope.services, recordingKey);
    }),
    route(getDashboard, ({ scope, query }) => readDashboard(scope, query.days)),
    route(eraseCaller, ({ scope, body }) => eraseCallerData(scope, body.number)),
  ],
};
