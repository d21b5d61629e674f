import { RadarScreen } from '../../screens/Teacher/Radar/RadarScreen';
import type { FeatureScreens } from '../screenConfig';

export type RadarParamList = { Radar: { classId: string } };

export const radarScreens: FeatureScreens<RadarParamList> = {
  Radar: { component: RadarScreen, roles: ['teacher'] },
};
