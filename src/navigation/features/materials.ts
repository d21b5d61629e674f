import type { Schemas } from '../../api/types';
import { MaterialDetailScreen } from '../../screens/Materials/MaterialDetailScreen';
import { MaterialFormScreen } from '../../screens/Materials/MaterialFormScreen';
import type { FeatureScreens } from '../screenConfig';

export type MaterialsParamList = {
  MaterialDetail: { materialId: string };
  /** Edits `material`, or creates one in `category`. */
  MaterialForm: { material?: Schemas['MaterialDetail']; category?: Schemas['MaterialCategory'] };
};

export const materialsScreens: FeatureScreens<MaterialsParamList> = {
  MaterialDetail: { component: MaterialDetailScreen, roles: ['student', 'parent', 'teacher'] },
  MaterialForm: { component: MaterialFormScreen, roles: ['teacher'] },
};
