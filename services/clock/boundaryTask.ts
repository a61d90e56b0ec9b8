import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { BOUNDARY_TASK, fixFrom } from '../device/location';
import { reportFault } from '../faults';
import { checkBoundary } from './checkBoundary';

// At module scope, and imported by the entry: the system unregisters a task that fires while it is undefined.
defineTask<{ locations?: LocationObject[] } | null>(BOUNDARY_TASK, ({ data }) =>
  checkBoundary((data?.locations ?? []).map(fixFrom)).catch(reportFault),
);
