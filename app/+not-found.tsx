import type { ReactElement } from 'react';
import { NothingHere } from '@/components/layout/NothingHere';
import { Page } from '@/components/layout/Page';

export default function MissingScreen(): ReactElement {
  return (
    <Page back>
      <NothingHere />
    </Page>
  );
}
