import { MINUTE, SECOND } from '@heartnote/domain/durations';
import { HEARTBEAT_INTERVAL, LIVE_PATH, type LiveEvent } from '@heartnote/domain/live';
import { call } from '@/api/client';
import { useAccount } from '@/stores/account';
import { dependsOn, refreshWhere } from './cache/queryClient';
import { applyLevel } from './cache/stockLevels';
import { device } from './device/ports';
import { inBackground } from './faults';
import { adoptProfile } from './session';

const POLL_WHILE_DOWN = 3 * SECOND;
/** Covers an event lost when a server stopped between its commit and its broadcast. */
const POLL_WHILE_UP = 2 * MINUTE;

function refreshLiveData(): void {
  refreshWhere(({ meta }) => Boolean(meta?.refreshOn));
}

/** A change of role only closes the socket, so it is looked for on either side of connecting. */
async function checkProfile(): Promise<void> {
  if (useAccount.getState().user) inBackground(adoptProfile(await call('GET /me', {})));
}

/** Doubles up to 15 s, with jitter so that a restarted server is not met by every phone at once. */
function backoff(failures: number): number {
  return Math.min(250 * 2 ** failures, 15 * SECOND) * (0.5 + Math.random() / 2);
}

/** Keeps the cache up to date for one store: by the socket while it is up, and by refetching while it is not. */
export class LiveConnection {
  private socket?: WebSocket;
  private timer?: ReturnType<typeof setTimeout>;
  private poller?: ReturnType<typeof setInterval>;
  private failures = 0;
  private stopped = false;

  constructor(private readonly storeId: string) {
    this.pollEvery(POLL_WHILE_DOWN);
    void this.connect();
  }

  stop(): void {
    this.stopped = true;
    clearInterval(this.poller);
    this.hangUp();
  }

  private async connect(): Promise<void> {
    try {
      // This also renews the access token, if the socket would be refused with it.
      await checkProfile();
    } catch {
      return this.reconnect();
    }
    if (this.stopped) return;

    const socket = new WebSocket(device().apiUrl.replace(/^http/, 'ws') + LIVE_PATH);
    socket.onopen = () =>
      socket.send(JSON.stringify({ storeId: this.storeId, accessToken: useAccount.getState().accessToken }));
    socket.onmessage = ({ data }: { data: string }) => this.hear(JSON.parse(data) as LiveEvent);
    socket.onclose = () => this.reconnect();
    this.socket = socket;
    this.expectHeartbeat();
  }

  private hear(event: LiveEvent): void {
    this.expectHeartbeat();
    if (event.type === 'heartbeat') return;
    if (event.type === 'ready') {
      this.failures = 0;
      this.pollEvery(POLL_WHILE_UP);
      inBackground(checkProfile());
      return refreshLiveData();
    }
    if (event.type === 'stock') applyLevel(this.storeId, event);
    refreshWhere(dependsOn([event.type]));
  }

  /** A phone's socket can die without ever closing. */
  private expectHeartbeat(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.reconnect(), 1.5 * HEARTBEAT_INTERVAL);
  }

  private reconnect(): void {
    this.hangUp();
    if (this.stopped) return;
    if (this.failures === 0) this.pollEvery(POLL_WHILE_DOWN);
    this.timer = setTimeout(() => void this.connect(), backoff(this.failures++));
  }

  private hangUp(): void {
    clearTimeout(this.timer);
    if (!this.socket) return;
    this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
    this.socket.close();
    this.socket = undefined;
  }

  private pollEvery(ms: number): void {
    clearInterval(this.poller);
    this.poller = setInterval(refreshLiveData, ms);
  }
}
