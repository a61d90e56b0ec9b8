import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement, ReactNode } from 'react';
import type { DevicePorts } from './device/ports';
import { inBackground } from './faults';
import { wireUp } from './launch';

const screens = require.context('../app', true, /\.tsx$/);

/** `beside` is drawn next to the app, outside its navigation. */
export function startApp(ports: DevicePorts, beside?: ReactNode): void {
  wireUp(ports);
  inBackground(preventAutoHideAsync());
  registerRootComponent(function Heartnote(): ReactElement {
    return (
      <>
        <ExpoRoot context={screens} />
        {beside}
      </>
    );
  });
}
