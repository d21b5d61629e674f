import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { useFormExit } from '../../../components/useFormExit';
import { usePlatform } from '../../../context/PlatformContext';
import { useReorderPlan } from '../../../hooks/usePlanEditing';
import type { ScreenProps } from '../../../navigation/types';

export function PlanOrderScreen({ route }: ScreenProps<'PlanOrder'>): ReactElement {
  const { classId, items: initialItems } = route.params;
  const { t } = useTranslation('plan');
  const { triggerHaptic } = usePlatform();
  const reorder = useReorderPlan();
  const [items, setItems] = useState(initialItems);
  const isChanged = items.some((item, index) => item !== initialItems[index]);
  const closeForm = useFormExit(isChanged, t('states.saved'));

  function moveItem(fromIndex: number, toIndex: number): void {
    const nextItems = [...items];
    nextItems.splice(toIndex, 0, ...nextItems.splice(fromIndex, 1));
    triggerHaptic('selection');
    setItems(nextItems);
  }

  function saveOrder(): void {
    const body = { planItemIds: items.map((item) => item.id) };
    reorder.mutate({ params: { path: { classId } }, body }, { onSuccess: closeForm });
  }

  return (
    <Screen
      title={t('order.title')}
      subtitle={t('order.hint')}
      footer={
        <>
          <ErrorNotice error={reorder.error} />
          <Button
            label={t('order.save')}
            disabled={!isChanged}
            busy={reorder.isPending}
            onPress={saveOrder}
          />
        </>
      }
    >
      {items.map(({ id, title }, index) => (
        <Animated.View key={id} layout={LinearTransition}>
          <ListRow
            card
            leading={<IconTile round size={34} text={String(index + 1)} />}
            title={title}
            action={
              <>
                <IconButton
                  icon="arrow-up"
                  label={t('order.moveUp', { title })}
                  disabled={index === 0}
                  onPress={() => moveItem(index, index - 1)}
                />
                <IconButton
                  icon="arrow-down"
                  label={t('order.moveDown', { title })}
                  disabled={index === items.length - 1}
                  onPress={() => moveItem(index, index + 1)}
                />
              </>
            }
          />
        </Animated.View>
      ))}
    </Screen>
  );
}
