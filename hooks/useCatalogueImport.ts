import type { ImportReport } from '@heartnote/domain/contracts/catalogueFiles';
import { MINUTE } from '@heartnote/domain/durations';
import { IMPORT_LIMITS, explainImportLimit } from '@heartnote/domain/limits';
import type { ProductField } from '@heartnote/domain/productFields';
import { useState } from 'react';
import { call } from '@/api/client';
import { ApiError } from '@/api/errors';
import { device, type PickedFile } from '@/services/device/ports';
import { useChange } from './useChange';

export interface ImportChoices {
  count: boolean;
  columns?: (ProductField | null)[];
}

interface Upload extends ImportChoices {
  file: PickedFile;
  dryRun: boolean;
}

export type Imported = Upload & { report: ImportReport };

export interface CatalogueImport {
  /** The latest preview or, once `dryRun` is false, the result. */
  latest: Imported | undefined;
  /** The share of the file that has been sent, while one is on its way. */
  progress: number | undefined;
  error: unknown;
  chooseFile: () => void;
  preview: (choices: Partial<ImportChoices>) => void;
  confirm: () => void;
}

export function useCatalogueImport(): CatalogueImport {
  const [latest, setLatest] = useState<Imported>();
  const [sent, setSent] = useState(0);

  async function send(upload: Upload): Promise<Imported> {
    const { file, dryRun, count, columns } = upload;
    if (file.size > IMPORT_LIMITS.bytes) {
      throw new ApiError({ code: 'too_large', message: explainImportLimit('bytes') });
    }
    setSent(0);
    const input = {
      query: { dryRun: String(dryRun), count: String(count), columns: columns?.join() },
      body: await file.read(),
    };
    const report = await call('POST /products/import', input, {
      headers: { 'content-type': 'text/csv' },
      timeout: 5 * MINUTE,
      onUploadProgress: ({ progress = 0 }) => setSent(progress),
    });
    return { ...upload, report };
  }

  const upload = useChange({ send, inline: true, onDone: setLatest, refreshes: ['catalogue'] });
  const pick = useChange({
    send: () => device().files.pick(),
    onDone: (file) => file && upload.run({ file, dryRun: true, count: false }),
  });
  return {
    latest,
    progress: upload.busy ? sent : undefined,
    error: upload.error,
    chooseFile: pick.run,
    preview: (choices) => latest && upload.run({ ...latest, ...choices }),
    confirm: () => latest && upload.run({ ...latest, dryRun: false }),
  };
}
