import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useExportPinSheet } from '../../hooks/useExportPinSheet';
import {
  paginateSlips,
  splitIntoFiles,
  type SlipPage,
} from '../../services/pinSheet/paginateSlips';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Notice } from '../Notice';
import { PinCard } from './PinCard';

interface IssuedPinsProps {
  batch: Schemas['PinBatch'];
  onDone: () => void;
}

/** New PINs and their export. `onDone` is offered once all digits are exported or on screen. */
export function IssuedPins({ batch: { slips, expiresAt }, onDone }: IssuedPinsProps): ReactElement {
  const { t } = useTranslation('pins');
  const exportSheet = useExportPinSheet();
  const files = useMemo(() => splitIntoFiles(paginateSlips(slips)), [slips]);
  const [exportedFiles, setExportedFiles] = useState<SlipPage[][]>([]);

  const onlySlip = slips.length === 1 ? slips[0] : undefined;
  const isFullyExported = files.every((pages) => exportedFiles.includes(pages));

  function formatClassRange(pages: SlipPage[]): string {
    const names = [pages[0], pages.at(-1)].map((page) => page?.className ?? t('slip.staff'));
    return [...new Set(names)].join(' – ');
  }

  function exportFile(pages: SlipPage[]): void {
    if (exportSheet.isPending) return;
    const fileName = t('slip.fileName', { range: formatClassRange(pages) });
    exportSheet.mutate(
      { pages, expiresAt, fileName },
      { onSuccess: () => setExportedFiles((previousFiles) => [...previousFiles, pages]) },
    );
  }

  return (
    <>
      {onlySlip ? (
        <PinCard
          label={t('person.pinOfRole', { role: t(`roles.${onlySlip.role}`) })}
          pin={onlySlip.pin}
          expiresAt={expiresAt}
        />
      ) : (
        <EmptyState
          compact
          illustration="key"
          title={t('issued.title', { count: slips.length })}
          message={t('issued.message')}
        />
      )}
      <Notice tone="amber" message={t('issued.shownOnce')} />
      {exportSheet.isError && <Notice tone="red" message={t('issued.exportFailed')} />}
      {files.map((pages, index) => (
        <Button
          key={index}
          variant={exportedFiles.includes(pages) ? 'outline' : 'primary'}
          icon={exportedFiles.includes(pages) ? 'checkmark' : 'print'}
          label={
            files.length === 1
              ? t('issued.export')
              : t('issued.exportPart', { number: index + 1, range: formatClassRange(pages) })
          }
          busy={exportSheet.isPending && exportSheet.variables.pages === pages}
          onPress={() => exportFile(pages)}
        />
      ))}
      {isFullyExported && <Button label={t('issued.exported')} onPress={onDone} />}
      {!isFullyExported && onlySlip && (
        <Button variant="text" label={t('issued.noted')} onPress={onDone} />
      )}
    </>
  );
}
