import { TOTP } from 'otpauth';
import { expect, onTestFinished, test } from 'vitest';
import { startSmtpServer } from '../notices/testing/smtp';
import { PASSWORD } from '../testing/people';
import { startTestServer } from '../testing/server';
import { HOUR, MINUTE } from '../time';

const NEW_PASSWORD = 'another long phrase';

async function startLive(env = {}) {
  const smtp = await startSmtpServer();
  onTestFinished(smtp.close);
  const server = await startTestServer({ live: true, env: { SMTP_URL: smtp.url, ...env } });
  async function mailedToken() {
    await server.work();
    return /\?token=(\S+)/.exec(smtp.inbox.at(-1).text)[1];
  }
  return { server, guest: server.guest, smtp, mailedToken };
}

test('a reset link works once, for an hour, and ends every session', async () => {
  const { server, guest, mailedToken } = await startLive();
  const seller = await server.addSeller();
  const reset = (token) => guest.post('/api/password-resets/complete', { token, newPassword: NEW_PASSWORD });
  await guest.post('/api/password-resets', { email: seller.email });
  const late = await mailedToken();
  server.skip(HOUR);
  await expect(reset(late)).rejects.toMatchObject({ code: 'link_expired' });

  await guest.post('/api/password-resets', { email: seller.email });
  const token = await mailedToken();
  await expect(reset(seller.token)).rejects.toMatchObject({ code: 'link_expired' });
  await reset(token);
  await expect(reset(token)).rejects.toMatchObject({ code: 'link_expired' });
  await expect(seller.get('/api/me')).rejects.toMatchObject({ status: 401 });
  expect(await guest.post('/api/sessions', { email: seller.email, password: NEW_PASSWORD })).toHaveProperty('token');
});

test("a reset clears the PayPal email of somebody who signed up with another's address", async () => {
  const { server, guest, mailedToken } = await startLive();
  const { email } = await server.addSeller({ emailConfirmedAt: null, paypalEmail: 'squatter@example.com' });
  await guest.post('/api/password-resets', { email });
  await guest.post('/api/password-resets/complete', { token: await mailedToken(), newPassword: NEW_PASSWORD });
  const { token } = await guest.post('/api/sessions', { email, password: NEW_PASSWORD });
  expect(await server.client(token).get('/api/me')).toMatchObject({ emailConfirmed: true, paypalEmail: null });
});

test('of two password changes at once, one is refused', async () => {
  const seller = await (await startTestServer()).addSeller();
  const change = (newPassword) => seller.send('POST', '/api/me/password', { password: PASSWORD, newPassword });
  const answers = await Promise.all([NEW_PASSWORD, 'a third long phrase'].map(change));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 401]);
});

test('asking for a reset does not tell who has an account', async () => {
  const { server, guest, smtp } = await startLive();
  expect((await guest.send('POST', '/api/password-resets', { email: 'nobody@example.com' })).status).toBe(204);
  await server.work();
  expect(smtp.inbox).toEqual([]);
});

test('live, an account confirms its email before it can be staff, and staff need an authenticator', async () => {
  const { server, guest, mailedToken } = await startLive();
  const manager = await server.addStaff();
  const credentials = { email: 'new@example.com', password: PASSWORD };
  const newcomer = server.client((await guest.post('/api/accounts', credentials)).token);
  await expect(manager.post('/api/staff/members', credentials)).rejects.toMatchObject({ code: 'email_unconfirmed' });
  await guest.post('/api/email-confirmations', { token: await mailedToken() });
  await manager.post('/api/staff/members', credentials);
  await expect(newcomer.get('/api/staff/members')).rejects.toMatchObject({ code: 'authenticator_required' });

  const { secret, qrCodeSvg } = await newcomer.post('/api/me/authenticator', { password: PASSWORD });
  expect(qrCodeSvg).toMatch(/^<svg/);
  const code = () => new TOTP({ secret }).generate({ timestamp: Date.parse(server.ctx.now()) });
  await newcomer.put('/api/me/authenticator', { code: code() });
  expect((await newcomer.get('/api/staff/members')).staff).toHaveLength(2);
  expect(JSON.stringify(await server.ctx.db.selectFrom('users').selectAll().execute())).not.toContain(secret);

  const signIn = (extra) => guest.post('/api/sessions', { ...credentials, ...extra });
  await expect(signIn({})).rejects.toMatchObject({ code: 'code_required' });
  await expect(signIn({ code: code() })).rejects.toMatchObject({ code: 'wrong_code' });
  server.skip(MINUTE);
  expect(await signIn({ code: code() })).toHaveProperty('token');
});

const from = (ip) => ({ 'x-forwarded-for': ip });
const BEHIND_PROXY = { RATE_LIMIT: 'on', TRUSTED_PROXIES: '127.0.0.1' };

async function statusesOf(count, send) {
  const statuses = [];
  while (statuses.length < count) statuses.push((await send(statuses.length)).status);
  return statuses;
}

test("a stranger's guesses are throttled, and do not lock the owner out", async () => {
  const { server, guest } = await startLive(BEHIND_PROXY);
  const { email } = await server.addSeller();
  const guess = (index) =>
    guest.send('POST', '/api/sessions', { email, password: 'a guess' }, from(`2001:db8::${index}`));
  expect(await statusesOf(11, guess)).toEqual([...Array(10).fill(401), 429]);
  expect((await guess(0)).headers.get('retry-after')).toBe('900');
  expect(await guest.post('/api/sessions', { email, password: PASSWORD }, from('192.0.2.1'))).toHaveProperty('token');
  server.skip(15 * MINUTE);
  expect((await guess(0)).status).toBe(401);
});

test('only the configured proxy is believed about who is calling', async () => {
  const { guest } = await startLive({ RATE_LIMIT: 'on' });
  const ask = (index) =>
    guest.send('POST', '/api/password-resets', { email: 'a@example.com' }, from(`192.0.2.${index}`));
  expect((await statusesOf(11, ask)).at(-1)).toBe(429);
});

test('sign-up is throttled, and so are reset emails to one inbox', async () => {
  const { server, guest, smtp } = await startLive(BEHIND_PROXY);
  const { email } = await server.addSeller();
  await statusesOf(6, (index) => guest.send('POST', '/api/password-resets', { email }, from(`192.0.2.${index}`)));
  await server.work();
  expect(smtp.inbox).toHaveLength(3);
  expect((await statusesOf(31, () => guest.send('POST', '/api/accounts', { email, password: 'x' }))).at(-1)).toBe(429);
});
