import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { request } from 'node:http';
import { Readable } from 'node:stream';
import { getCall, getRecording, listCalls } from '@receptionist/contract';
import { expect, test } from 'vitest';
import wavefile from 'wavefile';
import { TEST_KEYS } from '../../../../testing/apiClient';
import { testServer } from '../../testing/testServer';

const server = testServer();
const MEGABYTE = 1024 * 1024;

/** A quarter of a second at 440 Hz, encoded by ffmpeg. */
const fixture = (name: string) => readFileSync(new URL(`fixtures/${name}`, import.meta.url));
const bytesAt = async (url: string) => Buffer.from(await (await fetch(url)).arrayBuffer());

async function withCall() {
  const owner = await server.openBusiness();
  const params = { id: await owner.report({ externalId: 'one' }) };
  const path = `/agent/businesses/${owner.business.id}/calls/one/recording`;
  const folder = server.platform.services.media.pathOf(owner.business.id);
  return {
    ...owner,
    params,
    path,
    files: () => (existsSync(folder) ? readdirSync(folder) : []),
    async linkTo(bytes: Buffer) {
      await owner.uploadRecording('one', bytes);
      return owner.call(getRecording, { params });
    },
  };
}

test.each([
  ['mp3', 'audio/mpeg'],
  ['m4a', 'audio/mp4'],
  ['wav', 'audio/wav'],
])('%s is known by its content and served in ranges', async (extension, type) => {
  const bytes = fixture(`tone.${extension}`);
  const { url } = await (await withCall()).linkTo(bytes);
  expect(new URL(url).pathname.endsWith(`.${extension}`)).toBe(true);
  expect(await bytesAt(url)).toEqual(bytes);

  const probe = await fetch(url, { headers: { range: 'bytes=0-1' } });
  expect(probe.status).toBe(206);
  expect(Object.fromEntries(probe.headers)).toMatchObject({
    'content-type': type,
    'content-range': `bytes 0-1/${bytes.length}`,
    'accept-ranges': 'bytes',
  });
  expect(Buffer.from(await probe.arrayBuffer())).toEqual(bytes.subarray(0, 2));
  expect((await fetch(url, { headers: { range: `bytes=${bytes.length}-` } })).status).toBe(416);
});

test.each(['mulaw.wav', 'alaw.wav'])('%s becomes 16-bit PCM of the same sound', async (name) => {
  const owner = await withCall();
  const converted = new wavefile.WaveFile(await bytesAt((await owner.linkTo(fixture(name))).url));
  expect(converted.fmt).toMatchObject({
    audioFormat: 1,
    bitsPerSample: 16,
    sampleRate: 8000,
    numChannels: 1,
  });
  const original = new wavefile.WaveFile(fixture('tone.wav')).getSamples();
  const errors = converted.getSamples().map((sample, index) => Math.abs(sample - original[index]));
  expect(errors).toHaveLength(original.length);
  expect(Math.max(...errors)).toBeLessThan(150);
  expect(owner.files()).toHaveLength(1);
});

test('a long μ-law stream whose header has no length is converted whole', async () => {
  const bytes = Buffer.concat([fixture('mulaw.wav'), Buffer.alloc(300_000, 0xff)]);
  bytes.writeUInt32LE(0xffffffff, bytes.indexOf('data') + 4);
  const { url } = await (await withCall()).linkTo(bytes);
  expect(new wavefile.WaveFile(await bytesAt(url)).getSamples()).toHaveLength(302_000);
});

test('anything else is a 415 that names the formats, and the old recording stays', async () => {
  const owner = await withCall();
  const { url } = await owner.linkTo(fixture('tone.mp3'));
  const others = ['tone.aac', 'tone.flac', 'adpcm.wav'].map(fixture);
  const cutShort = [fixture('tone.wav').subarray(0, 30), fixture('tone.m4a').subarray(0, 100)];
  for (const bytes of [...others, ...cutShort, Buffer.from('<html>'), Buffer.alloc(0)]) {
    const { status, data } = await owner.agent.http.put(owner.path, bytes, {
      headers: { 'content-type': 'audio/mpeg' },
    });
    expect([status, data.error?.message]).toEqual([415, expect.stringMatching(/MP3, M4A.*WAV/)]);
  }
  expect(await bytesAt(url)).toEqual(fixture('tone.mp3'));
  expect(owner.files()).toHaveLength(1);
});

test('a recording may come before its report', async () => {
  const owner = await server.openBusiness();
  const params = await owner.uploadRecording('early', fixture('tone.mp3'));
  expect((await owner.call(listCalls)).items).toEqual([]);
  expect(await owner.report({ externalId: 'early' })).toBe(params.id);
  expect(await bytesAt((await owner.call(getRecording, { params })).url)).toEqual(
    fixture('tone.mp3'),
  );
});

test('a repeat changes nothing, and of replacements only the last file stays', async () => {
  const { linkTo, call, params, files } = await withCall();
  const key = async () => (await call(getCall, { params })).recordingKey!;
  const first = await linkTo(fixture('tone.mp3'));
  const firstKey = await key();
  await linkTo(fixture('tone.mp3'));
  expect(await key()).toBe(firstKey);

  await Promise.all(['tone.m4a', 'tone.wav', 'alaw.wav'].map((name) => linkTo(fixture(name))));
  await server.jobs.drain();
  expect(files()).toEqual([(await key()).split('/')[1]]);
  expect((await fetch(first.url)).status).toBe(404);
});

test('an address works for an hour, unaltered, and is given only to the business', async () => {
  const owner = await withCall();
  const { params } = owner;
  expect((await owner.send(getRecording, { params })).status).toBe(404);
  const { url, expiresAt } = await owner.linkTo(fixture('tone.mp3'));
  expect((await (await server.openBusiness()).send(getRecording, { params })).status).toBe(404);
  expect((await fetch(url.replace('expires=', 'expires=9'))).status).toBe(403);
  await server.travelTo(Date.parse(expiresAt) - 1000);
  expect((await fetch(url)).status).toBe(200);
  await server.travelTo(expiresAt);
  expect((await fetch(url)).status).toBe(403);
});

test.each(['declared', 'streamed'])('over 200 MB, %s, is a 413 and leaves no file', async (way) => {
  const { path, files } = await withCall();
  const length = way === 'declared' ? { 'content-length': 201 * MEGABYTE } : {};
  const headers = { authorization: `Bearer ${TEST_KEYS.AGENT_KEY}`, ...length };
  const upload = request(server.url + path, { method: 'PUT', headers });
  upload.flushHeaders();
  if (way === 'streamed')
    Readable.from(Array(201).fill(Buffer.alloc(MEGABYTE))).pipe(upload, { end: false });
  const [response] = await once(upload, 'response');
  const [body] = await response.toArray();
  upload.destroy();
  expect([response.statusCode, String(body)]).toEqual([413, expect.stringContaining('200 MB')]);
  expect(files()).toEqual([]);
});
