import type { ReactElement, ReactNode } from 'react';
import { explain, refusalOf } from '@/api/errors';
import { Bones, type BonesShape } from '@/components/ui/Bones';
import { Prompt } from '@/components/ui/Prompt';
import { useIsOnline } from '@/hooks/useDevice';
import type { Read } from '@/hooks/useRead';
import { NothingHere } from './NothingHere';
import { Page } from './Page';

interface Props<Data> {
  read: Read<Data>;
  bones: BonesShape;
  /** For children that draw their own page: the title of the one shown until then. */
  inPage?: string;
  children: (data: Data) => ReactNode;
}

/** Shows the data if there is any, however old; otherwise why there is none. */
export function Loaded<Data>({ read, bones, inPage, children }: Props<Data>): ReactNode {
  if (read.data !== undefined) return children(read.data);
  const missing = <NotLoaded read={read} bones={bones} />;
  return inPage ? (
    <Page back title={inPage}>
      {missing}
    </Page>
  ) : (
    missing
  );
}

function NotLoaded({
  read: { error, refetch },
  bones,
}: Pick<Props<unknown>, 'read' | 'bones'>): ReactElement {
  if (!useIsOnline()) {
    return (
      <Prompt
        icon="cloud-offline-outline"
        tone="neutral"
        title="You are offline"
        detail="This will load as soon as you are connected again."
      />
    );
  }
  if (refusalOf(error, 'not_found') ?? refusalOf(error, 'invalid')) return <NothingHere />;
  if (error) {
    const retry = { label: 'Retry', icon: 'refresh', onPress: () => void refetch() } as const;
    return (
      <Prompt
        icon="alert-circle-outline"
        tone="danger"
        title="This did not load"
        detail={`${explain(error)}.`}
        action={retry}
      />
    );
  }
  return <Bones shape={bones} />;
}
