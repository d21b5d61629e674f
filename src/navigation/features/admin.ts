import { AdminClassListScreen } from '../../screens/Admin/Classes/AdminClassListScreen';
import { AdminClassScreen } from '../../screens/Admin/Classes/AdminClassScreen';
import { StaffMemberScreen } from '../../screens/Admin/Staff/StaffMemberScreen';
import { AdminStudentListScreen } from '../../screens/Admin/Students/AdminStudentListScreen';
import { AdminStudentScreen } from '../../screens/Admin/Students/AdminStudentScreen';
import type { FeatureScreens } from '../screenConfig';

export type AdminParamList = {
  AdminClassList: { filter: 'unassigned' } | undefined;
  AdminClass: { classId: string };
  AdminStudentList: undefined;
  AdminStudent: { studentId: string };
  StaffMember: { userId: string };
};

export const adminScreens: FeatureScreens<AdminParamList> = {
  AdminClassList: { component: AdminClassListScreen, roles: ['admin'] },
  AdminClass: { component: AdminClassScreen, roles: ['admin'] },
  AdminStudentList: { component: AdminStudentListScreen, roles: ['admin'] },
  AdminStudent: { component: AdminStudentScreen, roles: ['admin'] },
  StaffMember: { component: StaffMemberScreen, roles: ['admin'] },
};
