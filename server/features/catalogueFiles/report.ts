import type { ImportReport, RowProblem } from '@heartnote/domain/contracts/catalogueFiles';
import type { ProductField } from '@heartnote/domain/productFields';
import { shortened } from '@heartnote/domain/text';
import type { Outcome, Write } from './plan';
import type { Sheet } from './readSheet';

function changeOf(row: number, { before, after, fields }: Write): ImportReport['changes'][number] {
  const quantity = { from: before?.onHand ?? 0, to: after.onHand };
  return {
    row,
    action: before ? 'update' : 'create',
    name: after.name,
    house: after.house,
    fields,
    quantity: before && quantity.from === quantity.to ? null : quantity,
  };
}

export function reportOf(sheet: Sheet, fields: (ProductField | null)[], outcomes: Outcome[]): ImportReport {
  const problems = (kind: 'errors' | 'warnings'): RowProblem[] =>
    outcomes.flatMap(({ row, [kind]: remarks }) =>
      remarks.map(({ field, message }) => ({
        row,
        column: sheet.headers[fields.indexOf(field)] || field,
        message,
      })),
    );
  const changes = outcomes.flatMap(({ row, write }) => (write ? [changeOf(row, write)] : []));
  const created = changes.filter(({ action }) => action === 'create').length;

  return {
    created,
    updated: changes.length - created,
    unchanged: outcomes.filter(({ write, errors }) => !write && errors.length === 0).length,
    errors: problems('errors'),
    warnings: problems('warnings'),
    changes,
    columns: sheet.headers.map((header, index) => ({
      header: shortened(header, 60),
      field: fields[index] ?? null,
      sample: shortened(sheet.rows.find(({ cells }) => cells[index])?.cells[index] ?? '', 60),
    })),
  };
}
