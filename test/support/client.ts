import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { WebSocket } from 'ws';

/** Retries an assertion until it holds. */
export async function eventually(check, timeout = 5000) {
  const deadline = Date.now() + timeout;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(20);
    }
  }
}

/**
 * Calls the API over HTTP by its literal paths, as another program would.
 * A refusal rejects with its `httpStatus`, `code` and other fields.
 */
export function apiClient(baseUrl, headers = async () => ({})) {
  async function send(method, path, body?) {
    const isFile = typeof body === 'string' || Buffer.isBuffer(body);
    const contentType = body !== undefined && { 'content-type': isFile ? 'text/csv' : 'application/json' };
    const response = await fetch(baseUrl + path, {
      method,
      headers: { ...contentType, ...(await headers()) },
      body: isFile ? body : JSON.stringify(body),
    });
    const text = await response.text();
    const answer = response.headers.get('content-type')?.includes('json') ? JSON.parse(text) : text;
    if (response.ok) return answer;
    throw Object.assign(new Error(), answer, { httpStatus: response.status });
  }

  return {
    send,
    get: (path) => send('GET', path),
    items: async (path) => (await send('GET', path)).items,
    post: (path, body?) => send('POST', path, body),
    patch: (path, body) => send('PATCH', path, body),
    delete: (path) => send('DELETE', path),
  };
}

/** "409 stock_changed" for a refusal, and "ok" otherwise. */
export function outcome(call) {
  return call.then(
    () => 'ok',
    (error) => (error.httpStatus ? `${error.httpStatus} ${error.code}` : Promise.reject(error)),
  );
}

/** How many of these simultaneous calls ended each way. */
export async function tally(calls) {
  const counts = {};
  for (const result of await Promise.all(calls.map(outcome))) counts[result] = (counts[result] ?? 0) + 1;
  return counts;
}

/** Opens the live socket and collects its events. */
export async function openLive(baseUrl, hello) {
  const socket = new WebSocket(`${baseUrl.replace('http', 'ws')}/live`);
  const events = [];
  const closed = once(socket, 'close').then(([code]) => code);
  socket.on('message', (data) => events.push(JSON.parse(String(data))));
  await once(socket, 'open');
  socket.send(JSON.stringify(hello));
  await Promise.race([once(socket, 'message'), closed]);
  return { socket, events, closed, ofType: (type) => events.filter((event) => event.type === type) };
}
