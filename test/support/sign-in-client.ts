import type { Backend } from './backend.ts';

export type SignInClient = ReturnType<typeof createSignInClient>;

let networkCount = 0;

/** An address in a new /64 of the documentation range. It only ever appears in a header. */
export function generateClientIp() {
  networkCount += 1;
  return `2001:db8:${networkCount.toString(16)}::1`;
}

/** A client with limits of its own. The server must run with TRUST_PROXY=1. */
export function createSignInClient(backend: Backend, forwardedFor = generateClientIp()) {
  const postJson = (path: string, body: object) =>
    backend.request().post(path).set('X-Forwarded-For', forwardedFor).send(body);
  const requestCode = (address: object) => postJson('/auth/code/request', address);
  const verifyCode = (body: object) => postJson('/auth/code/verify', body);

  /** Requests a code and reads it from the mailbox. */
  async function receiveCode(email: string) {
    await requestCode({ email }).expect(204);
    return backend.mailbox.readCode(email);
  }

  async function signInWithCode(email: string) {
    const response = await verifyCode({ email, code: await receiveCode(email) }).expect(200);
    return response.body;
  }

  return {
    requestCode,
    verifyCode,
    receiveCode,
    signInWithCode,
    submitPassword: (email: string, password: string) =>
      postJson('/auth/login', { email, password }),
  };
}

/** Makes every rate-limit window `seconds` older. */
export async function ageRateLimits(backend: Backend, seconds: number) {
  await backend.database.pool.query('UPDATE rate_limits SET expire = expire - $1', [
    seconds * 1000,
  ]);
}
