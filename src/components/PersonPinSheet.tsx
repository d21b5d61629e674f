import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Role, Schemas } from '../api/types';
import { useIssuePin, usePinHolder, useReissuePin, type PinTarget } from '../hooks/usePins';
import { spacing } from '../theme';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { ListRow } from './ListRow';
import { PinIssueSheet } from './pins/PinIssueSheet';
import { PinRecordCard } from './pins/PinRecordCard';
import { getPinStatus, listHolderRoles, PIN_STATUS_TONES } from './pins/pinStatus';
import { QueryState } from './QueryState';

interface PersonPinSheetProps {
  target: PinTarget;
  displayName: string;
  onClose: () => void;
}

function buildPinRequest(holderId: string, role: Role): Schemas['PinRequest'] {
  if (role === 'student' || role === 'parent') return { type: role, studentId: holderId };
  return { type: 'staff', userId: holderId };
}

/** For an admin: one person's PINs, to issue, reissue or revoke. */
export function PersonPinSheet({
  target,
  displayName,
  onClose,
}: PersonPinSheetProps): ReactElement {
  const { t } = useTranslation('pins');
  const holderQuery = usePinHolder(target);
  const issuePin = useIssuePin();
  const reissuePin = useReissuePin();
  const mutation = issuePin.isIdle ? reissuePin : issuePin;

  /** Runs one mutation at a time, so that no result replaces digits that are not yet saved. */
  function startMutation(mutate: () => void): void {
    if (mutation.isPending) return;
    mutation.reset();
    mutate();
  }

  function describeAccount(
    { parentCount, isRegistered }: Schemas['PinHolder'],
    role: Role,
  ): string {
    if (role !== 'parent') return t(isRegistered ? 'person.registered' : 'person.notRegistered');
    return parentCount > 0 ? t('person.parentCount', { count: parentCount }) : t('person.noParent');
  }

  function renderRole(holder: Schemas['PinHolder'], role: Role): ReactElement {
    const status = getPinStatus(holder, role);
    const canIssue = role === 'parent' || (status !== 'registered' && status !== 'active');
    const body = buildPinRequest(holder.id, role);

    return (
      <View key={role} style={styles.role}>
        <ListRow
          icon={role === 'parent' ? 'people' : 'person'}
          tone={PIN_STATUS_TONES[status]}
          title={t(`roles.${role}`)}
          subtitle={describeAccount(holder, role)}
          action={
            canIssue && (
              <Button
                size="small"
                variant="tinted"
                label={t('person.issue')}
                accessibilityLabel={t('person.issueForRole', { role: t(`roles.${role}`) })}
                busy={issuePin.isPending && issuePin.variables.body.type === body.type}
                onPress={() => startMutation(() => issuePin.mutate({ body }))}
              />
            )
          }
        />
        {holder.pins
          .filter((pin) => pin.role === role)
          .map((pin) => (
            <PinRecordCard
              key={pin.id}
              pin={pin}
              isReissuing={
                reissuePin.isPending && reissuePin.variables.params.path.pinId === pin.id
              }
              onReissue={() =>
                startMutation(() => reissuePin.mutate({ params: { path: { pinId: pin.id } } }))
              }
            />
          ))}
      </View>
    );
  }

  return (
    <PinIssueSheet
      title={displayName}
      subtitle={[holderQuery.data?.className, t('title')].filter(Boolean).join(' · ')}
      mutation={mutation}
      onClose={onClose}
      onDone={mutation.reset}
    >
      <QueryState compact query={holderQuery}>
        {(holder) => listHolderRoles(holder).map((role) => renderRole(holder, role))}
      </QueryState>
      <ErrorNotice error={mutation.error} />
    </PinIssueSheet>
  );
}

const styles = StyleSheet.create({
  role: { gap: spacing.sm },
});
