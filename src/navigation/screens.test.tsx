import { screen, waitFor } from '@testing-library/react-native';
import type { ReactTestRendererNode } from 'react-test-renderer';

import { renderScreen } from '../../test/renderWithProviders';
import {
  buildSample,
  buildSampleRoutes,
  SAMPLE_ID,
  type SampleVariant,
} from '../../test/sampleResponses';
import { i18n } from '../i18n';
import { featureScreens } from './features';
import { authScreens } from './features/auth';
import { ALL_ROLES } from './screenConfig';
import { tabNamesByRole, tabs } from './tabs';

// Lists and queries update their state from timers.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });

const ID_PARAM_NAMES = [
  'challengeId',
  'classId',
  'materialId',
  'planItemId',
  'recitationId',
  'rosterImportId',
  'studentId',
  'threadId',
  'userId',
];

const screenCases = [
  ...Object.entries(authScreens).map(([name, { component }]) => ({ name, component, role: null })),
  ...ALL_ROLES.flatMap((role) =>
    tabNamesByRole[role].map((name) => ({ name, component: tabs[name].component, role })),
  ),
  ...Object.entries(featureScreens).flatMap(([name, { component, roles }]) =>
    roles.map((role) => ({ name, component, role })),
  ),
];

/** The params of all screens together. */
function buildParams(variant: SampleVariant) {
  return {
    ...Object.fromEntries(ID_PARAM_NAMES.map((name) => [name, SAMPLE_ID])),
    address: { threadId: SAMPLE_ID },
    className: '5/A',
    institutionCode: 'K7M2QX',
    item: buildSample({ $ref: 'PlanItemSettings' }, variant),
    items: [buildSample({ $ref: 'ClassPlanItem' }, variant)],
    material: buildSample({ $ref: 'MaterialDetail' }, variant),
    planItemTitle: 'İhlâs Suresi',
    sequence: 1,
    studentName: 'Zeynep Demir',
    username: 'zeynep',
  };
}

/** A browser renders such a string, and a phone does not. */
function findStringsOutsideText(node: ReactTestRendererNode): string[] {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(findStringsOutsideText);
}

describe.each(['full', 'minimal'] as const)('with %s responses', (variant) => {
  const routes = buildSampleRoutes(variant);
  const params = buildParams(variant);

  it.each(screenCases)('renders $name for role $role', async ({ name, component, role }) => {
    const user = role && { role, studentId: role === 'student' ? SAMPLE_ID : null };

    const { getServices } = await renderScreen(component, name in tabs ? undefined : params, {
      user,
      routes,
    });
    await waitFor(() => {
      expect(getServices()?.queryClient.isFetching() ?? 0).toBe(0);
      expect(screen.queryAllByLabelText(i18n.t('states.loading')).length).toBe(0);
    });

    expect(screen.queryByText(i18n.t('states.errorTitle'))).not.toBeOnTheScreen();
    expect(screen.getAllByRole('heading', { includeHiddenElements: true })).not.toHaveLength(0);
    expect([screen.toJSON() ?? []].flat().flatMap(findStringsOutsideText)).toEqual([]);
  });
});
