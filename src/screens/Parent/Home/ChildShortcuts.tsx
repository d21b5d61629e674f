import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ShortcutGrid } from '../../../components/ShortcutGrid';

const SHORTCUTS = [
  { labelKey: 'plan', icon: 'book', tone: 'brand', screenName: 'StudentPlan' },
  { labelKey: 'recitations', icon: 'headset', tone: 'blue', screenName: 'RecitationHistory' },
  { labelKey: 'kumbara', icon: 'heart', tone: 'violet', screenName: 'PiggyBank' },
  { labelKey: 'awards', icon: 'trophy', tone: 'amber', screenName: 'Awards' },
  { labelKey: 'points', icon: 'leaf', tone: 'green', screenName: 'PointHistory' },
] as const;

export function ChildShortcuts({ studentId }: { studentId: string }): ReactElement {
  const { t } = useTranslation('parent');
  const navigation = useNavigation();

  return (
    <ShortcutGrid
      shortcuts={SHORTCUTS.map(({ labelKey, icon, tone, screenName }) => ({
        icon,
        tone,
        label: t(`shortcuts.${labelKey}`),
        onPress: () => navigation.navigate(screenName, { studentId }),
      }))}
    />
  );
}
