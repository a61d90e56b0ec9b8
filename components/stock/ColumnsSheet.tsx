import type { ImportReport } from '@heartnote/domain/contracts/catalogueFiles';
import { FIELD_LABELS, PRODUCT_FIELDS, type ProductField } from '@heartnote/domain/productFields';
import { type ReactElement, useState } from 'react';
import { ChipGroup } from '@/components/ui/Chip';
import { MenuGroup, MenuLink } from '@/components/ui/Menu';
import { Sheet } from '@/components/ui/Sheet';
import { Caption } from '@/components/ui/Text';

type Assignment = (ProductField | null)[];

interface Props {
  columns: ImportReport['columns'];
  onApply: (fields: Assignment) => void;
  onClose: () => void;
}

const LABELS = { ...FIELD_LABELS, skip: 'Not used' };

export function ColumnsSheet({ columns, onApply, onClose }: Props): ReactElement {
  const [fields, setFields] = useState<Assignment>(() => columns.map(({ field }) => field));
  const [editing, setEditing] = useState<number>();
  const nameOf = (index: number): string => columns[index]?.header || `Column ${index + 1}`;

  function assign(choice: keyof typeof LABELS): void {
    const field = choice === 'skip' ? null : choice;
    setFields(
      fields.map((current, index) => (index === editing ? field : current === field ? null : current)),
    );
    setEditing(undefined);
  }

  if (editing !== undefined) {
    return (
      <Sheet
        title={nameOf(editing)}
        detail={columns[editing]?.sample}
        closeLabel="Back"
        onClose={() => setEditing(undefined)}
      >
        <ChipGroup
          label="This column holds"
          options={[...PRODUCT_FIELDS, 'skip']}
          labelOf={(option) => LABELS[option]}
          chosen={fields[editing] ?? 'skip'}
          onChoose={assign}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title="Columns"
      detail="Tap a column to say what it holds."
      action={{ label: 'Apply', onPress: () => onApply(fields) }}
      onClose={onClose}
    >
      <MenuGroup>
        {columns.map(({ sample }, index) => (
          <MenuLink key={index} label={nameOf(index)} detail={sample} onPress={() => setEditing(index)}>
            <Caption weight="semibold" color={fields[index] ? 'green' : 'hint'}>
              {LABELS[fields[index] ?? 'skip']}
            </Caption>
          </MenuLink>
        ))}
      </MenuGroup>
    </Sheet>
  );
}
