import { ClassHomeScreen } from '../../screens/Teacher/Classroom/ClassHomeScreen';
import { StudentListScreen } from '../../screens/Teacher/Classroom/StudentListScreen';
import { StudentSummaryScreen } from '../../screens/Teacher/Classroom/StudentSummaryScreen';
import type { FeatureScreens } from '../screenConfig';

export type ClassroomParamList = {
  ClassHome: { classId: string };
  StudentList: { classId?: string } | undefined;
  StudentSummary: { studentId: string };
};

export const classroomScreens: FeatureScreens<ClassroomParamList> = {
  ClassHome: { component: ClassHomeScreen, roles: ['teacher'] },
  StudentList: { component: StudentListScreen, roles: ['teacher'] },
  StudentSummary: { component: StudentSummaryScreen, roles: ['teacher'] },
};
