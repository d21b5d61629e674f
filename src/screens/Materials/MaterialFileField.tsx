import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import inputLimits from '../../api/inputLimits.json';
import type { Schemas } from '../../api/types';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useFileDescription } from '../../components/materialAppearance';
import { useFilePicker } from '../../hooks/useFilePicker';
import type { PickedDocument } from '../../services/platformServices';
import { useFormatters } from '../../utils/useFormatters';

const MAX_FILE_MEGABYTES = inputLimits.saveMaterialWithFile.file.maxMegabytes;

/** `stored` keeps the file that the material already has. */
export type MaterialFileValue = PickedDocument | 'stored' | null;

interface MaterialFileFieldProps {
  material: Schemas['MaterialDetail'] | undefined;
  value: MaterialFileValue;
  onChange: (value: MaterialFileValue) => void;
  disabled: boolean;
}

export function MaterialFileField({
  material,
  value,
  onChange,
  disabled,
}: MaterialFileFieldProps): ReactElement {
  const { t } = useTranslation('materials');
  const { formatFileSize } = useFormatters();
  const pickFile = useFilePicker(['application/pdf', 'audio/*'], MAX_FILE_MEGABYTES);
  const storedFile = useFileDescription(material);

  async function chooseFile(): Promise<void> {
    const document = await pickFile();
    if (document) onChange(document);
  }

  if (value === null) {
    return (
      <ListRow
        card
        icon="attach"
        title={t('editor.chooseFile')}
        subtitle={t('editor.fileHint', { maxMegabytes: MAX_FILE_MEGABYTES })}
        disabled={disabled}
        onPress={chooseFile}
      />
    );
  }
  return (
    <ListRow
      card
      icon="document-attach"
      tone="green"
      title={value === 'stored' ? t('editor.storedFile') : value.name}
      subtitle={value === 'stored' ? storedFile?.label : formatFileSize(value.sizeBytes)}
      action={
        <IconButton
          icon="close-circle"
          color="textMuted"
          label={t('editor.removeFile')}
          disabled={disabled}
          onPress={() => onChange(null)}
        />
      }
    />
  );
}
