import {
  getMe,
  goLive,
  HOUR_MS,
  languages,
  markMobileVerified,
  MINUTE_MS,
  pauseAnswering,
  saveHours,
  sendMobileCode,
  verifyMobile,
} from '@receptionist/contract';
import { describe, expect, test } from 'vitest';
import type { TestBusiness } from '../../../testing/apiClient';
import { testServer } from '../testing/testServer';

const server = testServer();

async function textedCode(owner: TestBusiness) {
  await owner.call(sendMobileCode);
  return /: (\d{6}) /.exec(server.printed.at(-1)!)![1]!;
}
const otherThan = (code: string) => (code === '000000' ? '111111' : '000000');
const enter = (owner: TestBusiness, code: string) => owner.send(verifyMobile, { body: { code } });
const rowOf = async (owner: TestBusiness) => (await server.scopeOf(owner.business.id)).business;

describe('verifying the mobile', () => {
  test('the texted code verifies it, also when pasted with spaces or sent twice', async () => {
    const owner = await server.openBusiness();
    const code = await textedCode(owner);
    expect(server.printed.at(-1)).toContain('Text to +14155550199');
    const pasted = ` ${code.slice(0, 3)} ${code.slice(3)}\n`;
    expect((await enter(owner, pasted)).data.mobileVerified).toBe(true);
    expect((await enter(owner, code)).status).toBe(200);
    expect((await rowOf(owner)).lastVerifiedE164).toBe('+14155550199');
  });

  test('the text is written in each of the seven languages', async () => {
    const texts = new Set();
    for (const language of languages) {
      const code = await textedCode(await server.openBusiness({ language }));
      texts.add(server.printed.at(-1)!.replace(code, ''));
    }
    expect(texts.size).toBe(7);
  });

  test('the fifth attempt may be right', async () => {
    const owner = await server.openBusiness();
    const code = await textedCode(owner);
    for (const left of [4, 3, 2, 1]) {
      const { data } = await enter(owner, otherThan(code));
      expect(data.error.fields.code).toBe(`Wrong code. Attempts left: ${left}.`);
    }
    expect((await enter(owner, '12')).data.error.fields.code).toMatch(/6 digits/);
    expect((await enter(owner, code)).status).toBe(200);
  });

  test('only five simultaneous guesses are judged, and then a new code is needed', async () => {
    const owner = await server.openBusiness();
    const code = await textedCode(owner);
    const replies = await Promise.all([...Array(9)].map(() => enter(owner, otherThan(code))));
    expect(replies.filter(({ status }) => status === 422)).toHaveLength(5);
    expect((await enter(owner, code)).data.error.code).toBe('mobile_code_spent');
    expect((await enter(owner, await textedCode(owner))).status).toBe(200);
  });

  test('a code lasts ten minutes', async () => {
    const owner = await server.openBusiness();
    const start = Date.now();
    await server.travelTo(start, owner);
    const code = await textedCode(owner);
    await server.travelTo(start + 10 * MINUTE_MS, owner);
    expect((await enter(owner, code)).data.error.fields.code).toMatch(/no longer valid/);
    await server.travelTo(start + 10 * MINUTE_MS - 1, owner);
    expect((await enter(owner, code)).status).toBe(200);
  });

  test('a code does not verify a number that it was not sent to', async () => {
    const owner = await server.openBusiness();
    const code = await textedCode(owner);
    const scope = await server.scopeOf(owner.business.id);
    await scope.write((writer) => writer.updateBusiness({ mobileE164: '+14155550111' }));
    expect((await enter(owner, code)).status).toBe(422);
    expect((await owner.call(getMe)).business?.mobileVerified).toBe(false);
  });

  test('five codes are sent an hour, and ten a day', async () => {
    const owner = await server.openBusiness();
    const sentPerHour = [];
    for (let hour = 0; hour < 3; hour++) {
      await server.travelTo(Date.now() + HOUR_MS, owner);
      const replies = await Promise.all([...Array(7)].map(() => owner.send(sendMobileCode)));
      expect(replies.every(({ status }) => status === 200 || status === 429)).toBe(true);
      sentPerHour.push(replies.filter(({ status }) => status === 200).length);
    }
    expect(sentPerHour).toEqual([5, 5, 0]);
  });
});

describe('on a public server with no gateway', () => {
  const publicServer = testServer({ PUBLIC_URL: 'https://receptionist.example' });

  test('no code is claimed to be sent, and the back office can verify the number', async () => {
    const owner = await publicServer.openBusiness();
    const { status, data } = await owner.send(sendMobileCode);
    expect([status, data.error.code]).toEqual([503, 'texts_unavailable']);
    const params = { businessId: owner.business.id };
    expect((await owner.operator.call(markMobileVerified, { params })).mobileVerified).toBe(true);
  });
});

describe('going live', () => {
  test('needs a verified mobile, then hours', async () => {
    const owner = await server.openBusiness();
    const refusal = async () => {
      const { status, data } = await owner.send(goLive);
      return [status, data.error.code];
    };
    expect(await refusal()).toEqual([409, 'mobile_unverified']);
    await enter(owner, await textedCode(owner));
    expect(await refusal()).toEqual([409, 'hours_missing']);
    expect((await owner.send(pauseAnswering)).data.error.code).toBe('not_live');
    await owner.call(saveHours, { body: { intervals: [] } });
    expect((await owner.call(goLive)).status).toBe('live');
  });

  test('pausing and resuming keeps the first time it went live', async () => {
    const owner = await server.openBusiness();
    await enter(owner, await textedCode(owner));
    await owner.call(saveHours, { body: { intervals: [] } });
    const start = Date.now();
    await server.travelTo(start, owner);
    await owner.call(goLive);
    expect((await owner.call(pauseAnswering)).status).toBe('paused');
    await server.travelTo(start + HOUR_MS, owner);
    expect((await owner.call(goLive)).status).toBe('live');
    expect((await rowOf(owner)).firstLiveAt).toBe(start);
  });

  test('is closed to staff', async () => {
    const staff = await server.addStaff((await server.openBusiness()).business.id);
    for (const endpoint of [sendMobileCode, verifyMobile, goLive, pauseAnswering]) {
      expect((await staff.send(endpoint)).status).toBe(403);
    }
  });
});
