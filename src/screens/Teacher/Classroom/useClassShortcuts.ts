import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Shortcut } from '../../../components/ShortcutGrid';

type ClassShortcuts = Record<
  'students' | 'reviews' | 'radar' | 'challenges' | 'announcements',
  Shortcut
>;

/** The main destinations of a class, shared by the teacher's home and the class's own screen. */
export function useClassShortcuts(classId: string): ClassShortcuts {
  const { t } = useTranslation(['classroom', 'messages']);
  const navigation = useNavigation();

  return {
    students: {
      label: t('sections.students'),
      icon: 'people',
      tone: 'blue',
      onPress: () => navigation.navigate('StudentList', { classId }),
    },
    reviews: {
      label: t('sections.reviews'),
      icon: 'headset',
      tone: 'brand',
      onPress: () =>
        navigation.navigate('Tabs', { screen: 'ReviewQueue', params: { classId } }, { pop: true }),
    },
    radar: {
      label: t('sections.radar'),
      icon: 'radio',
      tone: 'red',
      onPress: () => navigation.navigate('Radar', { classId }),
    },
    challenges: {
      label: t('sections.challenges'),
      icon: 'trophy',
      tone: 'amber',
      onPress: () => navigation.navigate('Challenges', { classId }),
    },
    announcements: {
      label: t('messages:announcements.title'),
      icon: 'megaphone',
      tone: 'violet',
      onPress: () => navigation.navigate('Chat', { address: { classId } }),
    },
  };
}
