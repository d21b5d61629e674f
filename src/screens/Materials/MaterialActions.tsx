import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { useConfirmedAction } from '../../components/useConfirmedAction';
import { useDeleteMaterial } from '../../hooks/useMaterials';
import { sizes } from '../../theme';
import { PlanItemPickerSheet } from './PlanItemPickerSheet';

/** What a teacher can do with a material. */
export function MaterialActions({
  material,
}: {
  material: Schemas['MaterialDetail'];
}): ReactElement {
  const { t } = useTranslation('materials');
  const navigation = useNavigation();
  const runConfirmedAction = useConfirmedAction();
  const deletion = useDeleteMaterial();
  const [isAttaching, setIsAttaching] = useState(false);

  async function deleteMaterial(): Promise<void> {
    const isDeleted = await runConfirmedAction({
      title: t('detail.deleteTitle'),
      message: t('detail.deleteMessage', { title: material.title }),
      confirmLabel: t('actions.delete'),
      successMessage: t('states.deleted'),
      execute: () => deletion.mutateAsync({ params: { path: { materialId: material.id } } }),
    });
    if (isDeleted && navigation.isFocused()) navigation.goBack();
  }

  return (
    <Row>
      <Button
        variant="outline"
        icon="link"
        label={t('attachments.attachToPlan')}
        onPress={() => setIsAttaching(true)}
        style={styles.attachButton}
      />
      <IconButton
        variant="tinted"
        size={sizes.button}
        icon="pencil"
        label={t('actions.edit')}
        onPress={() => navigation.navigate('MaterialForm', { material })}
      />
      <IconButton
        variant="tinted"
        tone="red"
        size={sizes.button}
        icon="trash"
        label={t('actions.delete')}
        busy={deletion.isPending}
        onPress={deleteMaterial}
      />
      {isAttaching && (
        <PlanItemPickerSheet materialId={material.id} onClose={() => setIsAttaching(false)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  attachButton: { flex: 1 },
});
