import type { Schemas } from '../../api/types';
import { AddVersesScreen } from '../../screens/Teacher/plan/AddVersesScreen';
import { ClassSettingsScreen } from '../../screens/Teacher/plan/ClassSettingsScreen';
import { EditVersesScreen } from '../../screens/Teacher/plan/EditVersesScreen';
import { PlanItemSettingsScreen } from '../../screens/Teacher/plan/PlanItemSettingsScreen';
import { PlanOrderScreen } from '../../screens/Teacher/plan/PlanOrderScreen';
import { PrayerCatalogScreen } from '../../screens/Teacher/plan/PrayerCatalogScreen';
import { PrayerFormScreen } from '../../screens/Teacher/plan/PrayerFormScreen';
import { ReferenceRecorderScreen } from '../../screens/Teacher/plan/ReferenceRecorderScreen';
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
