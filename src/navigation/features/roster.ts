import { K12SyncScreen } from '../../screens/Admin/K12/K12SyncScreen';
import { RosterImportScreen } from '../../screens/Admin/RosterImport/RosterImportScreen';
import { RosterPreviewScreen } from '../../screens/Admin/RosterImport/RosterPreviewScreen';
import type { FeatureScreens } from '../screenConfig';

export type RosterParamList = {
  RosterImport: undefined;
  /** `fileName` is absent for the review of a K12 sync. */
  RosterPreview: { rosterImportId: string; fileName?: string };
  K12Sync: undefined;
};

export const rosterScreens: FeatureScreens<RosterParamList> = {
  RosterImport: { component: RosterImportScreen, roles: ['admin'] },
  RosterPreview: { component: RosterPreviewScreen, roles: ['admin'] },
  K12Sync: { component: K12SyncScreen, roles: ['admin'] },
};
