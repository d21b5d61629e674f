import type { Schemas } from '../../api/types';
import { AddVersesScreen } from '../../screens/Teacher/Plan/AddVersesScreen';
import { ClassSettingsScreen } from '../../screens/Teacher/Plan/ClassSettingsScreen';
import { EditVersesScreen } from '../../screens/Teacher/Plan/EditVersesScreen';
import { PlanItemSettingsScreen } from '../../screens/Teacher/Plan/PlanItemSettingsScreen';
import { PlanOrderScreen } from '../../screens/Teacher/Plan/PlanOrderScreen';
import { PrayerCatalogScreen } from '../../screens/Teacher/Plan/PrayerCatalogScreen';
import { PrayerFormScreen } from '../../screens/Teacher/Plan/PrayerFormScreen';
import { ReferenceRecorderScreen } from '../../screens/Teacher/Plan/ReferenceRecorderScreen';
import type { FeatureScreens } from '../screenConfig';

/** A form takes its initial values as a param, so that a refetch cannot replace the input. */
export type PlanParamList = {
  ClassSettings: { classId: string };
  PlanOrder: { classId: string; items: Schemas['ClassPlanItem'][] };
  AddVerses: { classId: string };
  EditVerses: { item: Schemas['PlanItemSettings'] };
  PrayerCatalog: { classId: string };
  PrayerForm: { classId: string; item?: Schemas['PlanItemSettings'] };
  PlanItemSettings: { classId: string; planItemId: string };
  ReferenceRecorder: { item: Schemas['PlanItemDetail'] };
};

export const planScreens: FeatureScreens<PlanParamList> = {
  ClassSettings: { component: ClassSettingsScreen, roles: ['teacher'] },
  PlanOrder: { component: PlanOrderScreen, roles: ['teacher'] },
  AddVerses: { component: AddVersesScreen, roles: ['teacher'] },
  EditVerses: { component: EditVersesScreen, roles: ['teacher'] },
  PrayerCatalog: { component: PrayerCatalogScreen, roles: ['teacher'] },
  PrayerForm: { component: PrayerFormScreen, roles: ['teacher'] },
  PlanItemSettings: { component: PlanItemSettingsScreen, roles: ['teacher'] },
  ReferenceRecorder: { component: ReferenceRecorderScreen, roles: ['teacher'] },
};
