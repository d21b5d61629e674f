import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { useConfirm } from '../../context/ConfirmContext';
import { useToast } from '../../context/ToastContext';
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
  const confirm = useConfirm();
  const toast = useToast();
  const deletion = useDeleteMaterial();
  const [isAttaching, setIsAttaching] = useState(false);

  async function deleteMaterial(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('detail.deleteTitle'),
      message: t('detail.deleteMessage', { title: material.title }),
      confirmLabel: t('actions.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    deletion.mutate(
      { params: { path: { materialId: material.id } } },
      {
        onError: toast.showError,
        onSuccess() {
          toast.showSuccess(t('states.deleted'));
          navigation.goBack();
        },
      },
    );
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
