import type { ReactElement } from 'react';
import { explain } from '@/api/errors';
import { Callout } from '@/components/ui/Callout';

/** Why a change failed, beside the button that made it. */
export function Failure({ error }: { error: unknown }): ReactElement | null {
  return error ? <Callout tone="danger" title={explain(error)} /> : null;
}
