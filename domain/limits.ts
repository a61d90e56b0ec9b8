export const MESSAGE_LENGTH = 2000;
export const REQUEST_NOTE_LENGTH = 500;

const IMPORT_MEGABYTES = 20;

export const IMPORT_LIMITS = { rows: 20_000, columns: 500, bytes: IMPORT_MEGABYTES * 1024 * 1024 } as const;
export type ImportLimit = keyof typeof IMPORT_LIMITS;

export function explainImportLimit(limit: ImportLimit): string {
  const most =
    limit === 'bytes' ? `${IMPORT_MEGABYTES} MB` : `${IMPORT_LIMITS[limit].toLocaleString('en-US')} ${limit}`;
  return `A file can have at most ${most}. Split it and import each part`;
}
