import type { Guideline } from '@heartnote/domain/contracts/guidelines';
import { SearchIndex } from '@heartnote/domain/search';
import { formatRecent } from '@heartnote/domain/timeText';
import { router } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { Loaded } from '@/components/layout/Loaded';
import { Page } from '@/components/layout/Page';
import { Scroll } from '@/components/layout/Scroll';
import { Button, IconButton } from '@/components/ui/Button';
import { FoldingCard } from '@/components/ui/FoldingCard';
import { Prompt } from '@/components/ui/Prompt';
import { SearchField } from '@/components/ui/SearchField';
import { Column } from '@/components/ui/Stack';
import { Caption, Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useDevice';
import { useGuidelines } from '@/hooks/useGuidelines';
import { useStore } from '@/hooks/useStores';
import { useIsManager } from '@/stores/account';

function GuidelineCard({
  guideline: { id, title, body, updatedAt },
}: {
  guideline: Guideline;
}): ReactElement {
  const isManager = useIsManager();
  const { timezone } = useStore();
  const now = useNow();
  const heading = (
    <Column grow>
      <Text variant="strong">{title}</Text>
      <Caption>Last changed: {formatRecent(updatedAt, timezone, now)}</Caption>
    </Column>
  );
  return (
    <FoldingCard label={title} heading={heading}>
      <Text selectable variant="small">
        {body}
      </Text>
      {isManager && (
        <Button
          small
          look="tinted"
          icon="create-outline"
          label="Edit"
          onPress={() => router.push(`/manage/guideline?id=${id}`)}
        />
      )}
    </FoldingCard>
  );
}

export default function Guidelines(): ReactElement {
  const guidelines = useGuidelines();
  const [query, setQuery] = useState('');
  const index = useMemo(
    () => new SearchIndex(guidelines.data ?? [], ({ title, body }) => [title, body]),
    [guidelines.data],
  );
  const found = index.search(query);
  const add = useIsManager()
    ? { label: 'Add guideline', onPress: () => router.push('/manage/guideline') }
    : undefined;

  return (
    <Page
      back
      title="Guidelines"
      actions={add && <IconButton icon="add" {...add} />}
      toolbar={<SearchField placeholder="Search the guidelines" value={query} onChange={setQuery} />}
    >
      <Loaded read={guidelines} bones="rows">
        {(all) => (
          <Scroll source={guidelines}>
            {found.map((guideline) => (
              <GuidelineCard key={guideline.id} guideline={guideline} />
            ))}
            {all.length === 0 && (
              <Prompt
                icon="book-outline"
                title="No guidelines yet"
                detail="Managers can write down here how the store does things."
                action={add}
              />
            )}
            {all.length > 0 && found.length === 0 && (
              <Prompt
                icon="search-outline"
                title="Nothing matches"
                detail="Try another word, or ask in Messages."
              />
            )}
          </Scroll>
        )}
      </Loaded>
    </Page>
  );
}
