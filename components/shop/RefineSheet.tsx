import {
  familiesIn,
  NO_FILTER,
  notesIn,
  type ShelfFilter,
  SORT_ORDERS,
  type SortOrder,
} from '@heartnote/domain/catalogue';
import type { Perfume } from '@heartnote/domain/contracts/catalogue';
import { SearchIndex } from '@heartnote/domain/search';
import { type ReactElement, useMemo, useState } from 'react';
import { Button, IconButton } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/Chip';
import { MenuSwitch } from '@/components/ui/Menu';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { toggled } from '@/utils/lists';

const CHIPS_SHOWN = 20;
const SORT_NAMES: Record<SortOrder, string> = {
  name: 'Name',
  cheapest: 'Lowest price',
  dearest: 'Highest price',
};

interface Props {
  perfumes: Perfume[];
  filter: ShelfFilter;
  onChange: (filter: ShelfFilter) => void;
  matchCount: number;
  onClose: () => void;
}

function RefineSheet({ perfumes, filter, onChange, matchCount, onClose }: Props): ReactElement {
  const [noteQuery, setNoteQuery] = useState('');
  const noteIndex = useMemo(() => new SearchIndex(notesIn(perfumes), (note) => [note]), [perfumes]);
  const notes = [...new Set([...noteIndex.search(noteQuery).slice(0, CHIPS_SHOWN), ...filter.notes])];
  const change = (changes: Partial<ShelfFilter>): void => onChange({ ...filter, ...changes });

  const footer = (
    <Row>
      <Button grow look="tinted" label="Reset" onPress={() => onChange(NO_FILTER)} />
      <Button grow label={`Show ${matchCount}`} onPress={onClose} />
    </Row>
  );
  return (
    <Sheet title="Filters" footer={footer} onClose={onClose}>
      <Column>
        <ChipGroup
          label="Sort by"
          options={SORT_ORDERS}
          labelOf={(order) => SORT_NAMES[order]}
          chosen={filter.sort}
          onChoose={(sort) => change({ sort })}
        />
        <MenuSwitch
          label="In stock only"
          value={filter.inStockOnly}
          onChange={(inStockOnly) => change({ inStockOnly })}
        />
      </Column>
      <ChipGroup
        label="Family"
        options={familiesIn(perfumes).slice(0, CHIPS_SHOWN)}
        chosen={filter.families}
        onChoose={(family) => change({ families: toggled(filter.families, family) })}
      />
      <Column gap="sm">
        <Text variant="small" weight="semibold">
          With these notes
        </Text>
        <SearchField placeholder="Find a note" value={noteQuery} onChange={setNoteQuery} />
        <ChipGroup
          hideLabel
          label="Notes"
          options={notes}
          chosen={filter.notes}
          onChoose={(note) => change({ notes: toggled(filter.notes, note) })}
        />
      </Column>
    </Sheet>
  );
}

export function RefineButton(props: Omit<Props, 'onClose'>): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const { notes, inStockOnly, sort } = props.filter;
  const isRefined = notes.length > 0 || inStockOnly || sort !== NO_FILTER.sort;
  return (
    <>
      <IconButton
        square
        label={isRefined ? 'Filters, in use' : 'Filters'}
        icon="options-outline"
        look={isRefined ? 'solid' : 'quiet'}
        onPress={() => setOpen(true)}
      />
      {isOpen && <RefineSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
