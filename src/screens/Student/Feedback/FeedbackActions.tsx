import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { Button } from '../../../components/Button';
import type { ScreenProps } from '../../../navigation/types';
import { findWeakestVerseIndex, selectChildErrors } from '../../../utils/feedbackNotes';

type ButtonVariant = ComponentProps<typeof Button>['variant'];

interface FeedbackActionsProps extends Pick<ScreenProps<'Feedback'>, 'navigation'> {
  recitation: Schemas['RecitationDetail'];
}

export function BackToPlanButton({ variant }: { variant: ButtonVariant }): ReactElement {
  const { t } = useTranslation('feedback');
  const navigation = useNavigation();
  const openPlan = () => navigation.navigate('Tabs', { screen: 'Plan' }, { pop: true });

  return <Button variant={variant} label={t('backToPlan')} onPress={openPlan} />;
}

/** The student's next steps, the most useful one first. */
export function FeedbackActions({ recitation, navigation }: FeedbackActionsProps): ReactElement {
  const { t } = useTranslation('feedback');
  const { planItemId, planItemTitle, aiFeedback, passed } = recitation;
  const { verses } = recitation.planItem.passage;
  const verseIndex = findWeakestVerseIndex(selectChildErrors(aiFeedback?.errors ?? []), verses);

  const renderReciteButton = (variant: ButtonVariant) => (
    <Button
      variant={variant}
      icon={variant === 'primary' ? 'mic' : undefined}
      label={t('reciteAgain')}
      onPress={() => navigation.replace('Recite', { planItemId, planItemTitle })}
    />
  );

  if (recitation.status === 'analyzing') return <BackToPlanButton variant="outline" />;
  if (verseIndex !== null) {
    const number = verses[verseIndex]?.number;
    return (
      <>
        <Button
          icon="headset"
          label={
            number ? t('practiseVerse', { number }) : t('practiseLine', { number: verseIndex + 1 })
          }
          onPress={() => navigation.navigate('Practice', { planItemId, verseIndex }, { pop: true })}
        />
        {renderReciteButton('text')}
      </>
    );
  }
  const needsAnotherAttempt = passed === null ? recitation.failureReason === 'noSpeech' : !passed;
  return needsAnotherAttempt ? (
    <>
      {renderReciteButton('primary')}
      <BackToPlanButton variant="text" />
    </>
  ) : (
    <>
      <BackToPlanButton variant="primary" />
      {renderReciteButton('text')}
    </>
  );
}
