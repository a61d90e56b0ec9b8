import type { ImportReport, RowProblem } from '@heartnote/domain/contracts/catalogueFiles';
import { describeChange } from '@heartnote/domain/importText';
import { counted } from '@heartnote/domain/text';
import { type ReactElement, useState } from 'react';
import { LongList } from '@/components/layout/LongList';
import { Callout } from '@/components/ui/Callout';
import { CountTabs } from '@/components/ui/CountTile';
import { MenuGroup, MenuLink, MenuSwitch } from '@/components/ui/Menu';
import { Column } from '@/components/ui/Stack';
import { Caption, Text } from '@/components/ui/Text';
import type { ImportChoices, Imported } from '@/hooks/useCatalogueImport';
import { dotted } from '@/utils/format';
import { ColumnsSheet } from './ColumnsSheet';

const VIEWS = { create: 'New', update: 'Changed', errors: 'Left out', warnings: 'Warnings' };
type View = keyof typeof VIEWS;

interface Line {
  title: string;
  detail: string;
}

function linesOf(report: ImportReport, view: View): Line[] {
  const problem = ({ row, column, message }: RowProblem): Line => ({
    title: `Row ${row} · ${column}`,
    detail: message,
  });
  if (view === 'errors' || view === 'warnings') return report[view].map(problem);
  return report.changes
    .filter(({ action }) => action === view)
    .map((change) => ({
      title: dotted(`Row ${change.row}`, change.name),
      detail: dotted(change.house, describeChange(change)),
    }));
}

interface Props {
  imported: Imported;
  onChoose: (choices: Partial<ImportChoices>) => void;
  onChooseFile: () => void;
}

export function ImportPreview({
  imported: { file, report, count, dryRun },
  onChoose,
  onChooseFile,
}: Props): ReactElement {
  const [chosenView, setView] = useState<View>();
  const [isAssigning, setAssigning] = useState(false);
  const counts = {
    errors: report.errors.length,
    create: report.created,
    update: report.updated,
    warnings: report.warnings.length,
  };
  const view = chosenView ?? (Object.keys(counts) as View[]).find((key) => counts[key] > 0) ?? 'create';
  const used = report.columns.filter(({ field }) => field).length;

  const header = (
    <>
      {dryRun ? (
        <MenuGroup>
          <MenuLink
            lead="document-text-outline"
            label={file.name}
            detail="Choose another file"
            onPress={onChooseFile}
          />
          <MenuLink
            lead="git-compare-outline"
            label="Columns"
            detail={`${used} of ${report.columns.length} used`}
            onPress={() => setAssigning(true)}
          />
          <MenuSwitch
            lead="clipboard-outline"
            label="This file is a stock count"
            detail="Its quantities replace those of existing products"
            value={count}
            onChange={(isCount) => onChoose({ count: isCount })}
          />
        </MenuGroup>
      ) : (
        <Callout
          tone="good"
          icon="checkmark-circle-outline"
          title="Import finished"
          detail={`${counted(report.created, 'product')} added and ${report.updated} changed.`}
        />
      )}
      <CountTabs labels={VIEWS} countOf={(key) => counts[key]} chosen={view} onChoose={setView} />
      {report.unchanged > 0 && (
        <Caption>{counted(report.unchanged, 'product is', 'products are')} already as the file says.</Caption>
      )}
    </>
  );
  return (
    <>
      <LongList
        header={header}
        items={linesOf(report, view)}
        keyOf={({ title, detail }) => title + detail}
        render={({ title, detail }) => (
          <Column>
            <Text variant="small" weight="semibold" color={view === 'errors' ? 'danger' : 'ink'}>
              {title}
            </Text>
            <Caption>{detail}</Caption>
          </Column>
        )}
      />
      {isAssigning && (
        <ColumnsSheet
          columns={report.columns}
          onClose={() => setAssigning(false)}
          onApply={(columns) => {
            setAssigning(false);
            onChoose({ columns });
          }}
        />
      )}
    </>
  );
}
