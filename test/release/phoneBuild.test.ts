import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { run } from '../support/serverProcess';

const env = {
  PATH: process.env.PATH,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_PUBLIC_API_URL: 'https://api.heartnote.example',
};
const folder = mkdtempSync(join(tmpdir(), 'heartnote-'));
afterAll(() => rmSync(folder, { recursive: true }));

async function introspect(settings = {}) {
  const { stdout } = await run('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: { ...env, ...settings },
  });
  return JSON.parse(stdout);
}

test('the Android and iOS bundles build, and hold nothing from dev, the tests or the server', async () => {
  // Hermes's compiler ships only for x86 Linux.
  const bytecode = process.arch === 'x64' || process.platform !== 'linux' ? [] : ['--no-bytecode'];
  expect(
    await run('npx', ['expo', 'export', '--source-maps', '--output-dir', folder, ...bytecode], { env }),
  ).toMatchObject({ code: 0 });

  for (const platform of ['android', 'ios']) {
    const built = join(folder, '_expo/static/js', platform);
    const [bundle, map] = readdirSync(built)
      .sort()
      .map((file) => join(built, file));
    const { sources } = JSON.parse(readFileSync(map, 'utf8'));
    const own = sources.filter((source) => !source.includes('node_modules'));

    expect(own).toEqual(
      expect.arrayContaining([
        '/index.ts',
        '/services/clock/boundaryTask.ts',
        '/services/device/crashlytics.ts',
      ]),
    );
    expect(own.filter((source) => /^\/(dev|test|e2e|bench|server)\/|__tests__/.test(source))).toEqual([]);
    expect(/\+1202555|\/dev\/login|Dev control/.exec(readFileSync(bundle, 'latin1'))?.[0]).toBeUndefined();
  }
}, 600_000);

test('the app asks for only the permissions and background modes that it uses, each with its reason', async () => {
  const { ios, android } = (await introspect())._internal.modResults;
  const reasons = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(reasons.map(([key]) => key.replace(/^NS|UsageDescription$/g, '')).sort()).toEqual([
    'Camera',
    'FaceID',
    'LocationAlways',
    'LocationAlwaysAndWhenInUse',
    'LocationWhenInUse',
    'Motion',
  ]);
  for (const [, reason] of reasons) expect(reason).toMatch(/staff|sign you in/i);
  expect(ios.infoPlist.UIBackgroundModes.sort()).toEqual(['fetch', 'location']);

  const permissions = android.manifest.manifest['uses-permission'].filter(
    ({ $ }) => $['tools:node'] !== 'remove',
  );
  expect(permissions.map(({ $ }) => $['android:name'].replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
});
