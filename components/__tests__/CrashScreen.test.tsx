import { recordError } from '@react-native-firebase/crashlytics';
import { Slot } from 'expo-router';
import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Text } from 'react-native';
import { ErrorBoundary } from '@/app/_layout';
import { startCrashlytics } from '@/services/device/crashlytics';
import { plugInDevice } from '@/services/device/ports';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => 'crashlytics',
  recordError: jest.fn(),
}));

const PRIVATE = 'Bad row: +447400123456 at 51.5074,-0.1278 said\n    at noon I leave';
let isBroken;

function FragileScreen() {
  if (isBroken) throw new TypeError(PRIVATE);
  return <Text>All is well</Text>;
}

async function crashAndRecover(crashReports) {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  plugInDevice({ crashReports });
  isBroken = true;
  renderRouter({ _layout: { default: Slot, ErrorBoundary }, index: FragileScreen });
  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  isBroken = false;
  fireEvent.press(screen.getByText('Try again'));
  expect(await screen.findByText('All is well')).toBeOnTheScreen();
}

test('a screen that throws shows the error screen and reports once, with nothing personal', async () => {
  const handleUncaught = jest.fn();
  ErrorUtils.setGlobalHandler(handleUncaught);
  await crashAndRecover(startCrashlytics());
  ErrorUtils.getGlobalHandler()(new TypeError(PRIVATE), true);

  expect(recordError).toHaveBeenCalledTimes(1);
  expect(recordError.mock.calls[0][1].stack).toContain('FragileScreen');
  for (const report of [recordError.mock.calls[0][1], handleUncaught.mock.calls[0][0]]) {
    expect(report.message + report.stack).not.toMatch(/7400|51\.5|noon/);
  }
});

test.each([
  ['no reporter', undefined],
  [
    'a failing reporter',
    {
      report: () => {
        throw new Error('Unreachable');
      },
    },
  ],
])('%s changes nothing', (_name, crashReports) => crashAndRecover(crashReports));
