import { ClassPinsScreen } from '../../screens/Admin/Pins/ClassPinsScreen';
import { StaffPinsScreen } from '../../screens/Admin/Pins/StaffPinsScreen';
import { AddChildScreen } from '../../screens/Auth/AddChildScreen';
import type { FeatureScreens } from '../screenConfig';

export type PinsParamList = {
  ClassPins: { classId: string; className: string };
  StaffPins: undefined;
  AddChild: undefined;
};

export const pinsScreens: FeatureScreens<PinsParamList> = {
  ClassPins: { component: ClassPinsScreen, roles: ['admin'] },
  StaffPins: { component: StaffPinsScreen, roles: ['admin'] },
  AddChild: { component: AddChildScreen, roles: ['parent'] },
};
