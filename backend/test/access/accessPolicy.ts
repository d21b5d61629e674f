import type { Role } from '../../src/db/schema/users.js';

// The expected access, written independently of the routes' own declarations. An operation that is
// not listed gets the defaults: only the role of its sample's caller, and the audience `family`.

/** Each audience includes the ones before it. `family` is a student's parents and teachers. */
const AUDIENCES = ['participants', 'family', 'grade', 'school', 'anyInstitution'] as const;
export type Audience = (typeof AUDIENCES)[number];

export const PUBLIC_OPERATION_IDS = [
  'checkHealth',
  'signIn',
  'refreshSession',
  'signOut',
  'checkInstitutionCode',
  'checkRegistrationPin',
  'registerUser',
  'resetPassword',
  'createInstitution',
];

const OWN_ACCOUNT_OPERATION_IDS = [
  'getProfile',
  'setOwnLanguage',
  'saveNotificationSetting',
  'changePassword',
  'deleteOwnAccount',
  'listOwnPasswordResets',
  'getUnreadCounts',
  'listNotifications',
  'markAllNotificationsRead',
  'registerDevice',
];

/** They name nobody, so an outsider is not refused but reaches only their own data. */
export const CALLER_SCOPED_OPERATION_IDS = [
  ...OWN_ACCOUNT_OPERATION_IDS,
  'setOwnDisplayName',
  'addChild',
  'listThreads',
  'getShowcase',
  'getDevelopmentRoom',
  'logMood',
  'acknowledgeCelebration',
  'createGoal',
  'recordPracticeSession',
  'listOwnChallenges',
  'getTeacherHome',
  'getReviewQueueSummary',
  'listMaterials',
  'listSurahs',
  'previewVerseRange',
  'listCatalogPrayers',
  'getInstitutionOverview',
  'listAdminClasses',
  'listStaff',
  'getRegistrationSummary',
  'listClassRegistrations',
  'reissueLockedPins',
  'previewRosterFile',
  'getK12Status',
  'saveK12Connection',
  'deleteK12Connection',
  'startK12Sync',
];

/** Teaching content, which every student, parent and teacher of the school reads. */
const CONTENT_OPERATION_IDS = [
  'getPlanItem',
  'downloadReferenceAudio',
  'listAttachedMaterials',
  'listMaterials',
  'getMaterial',
  'downloadMaterialFile',
];

/** Every teacher of the school curates the library. */
const LIBRARY_OPERATION_IDS = [
  'saveMaterial',
  'saveMaterialWithFile',
  'deleteMaterial',
  'listAttachablePlanItems',
];

/** A plan item belongs to a grade, not to a class. */
const GRADE_OPERATION_IDS = [
  'submitRecitation',
  'updatePlanItem',
  'setPlanItemArchived',
  'deletePlanItem',
  'saveReferenceAudio',
  'removeReferenceAudio',
  'realignReferenceAudio',
  'setMaterialAttached',
];

const DIRECT_THREAD_OPERATION_IDS = [
  'getThread',
  'listMessages',
  'sendMessage',
  'markThreadRead',
  'message:send',
  'thread:read',
];

/** Open to the student, their parents and their teachers, and not to an admin. */
const FAMILY_OPERATION_IDS = [
  ...CONTENT_OPERATION_IDS,
  ...DIRECT_THREAD_OPERATION_IDS,
  'getStudentPlan',
  'listRecitations',
  'getRecitation',
  'downloadRecitationAudio',
  'getStudentRank',
  'listPointEntries',
  'getStudentAwards',
  'getKumbara',
  'listDeposits',
  'listCoStudies',
  'listMessageRecipients',
  'listThreads',
  'openDirectThread',
];

export function getAllowedRoles(operationId: string, sampleRole: Role): Role[] {
  if ([...OWN_ACCOUNT_OPERATION_IDS, 'markNotificationRead'].includes(operationId)) {
    return ['student', 'parent', 'teacher', 'admin'];
  }
  if (FAMILY_OPERATION_IDS.includes(operationId)) return ['student', 'parent', 'teacher'];
  if (operationId === 'getChallenge') return ['student', 'teacher'];
  if (operationId === 'issueResetPin') return ['teacher', 'admin'];
  return [sampleRole];
}

function getAudience(operationId: string): Audience {
  const participantOperationIds = [
    ...DIRECT_THREAD_OPERATION_IDS,
    'markNotificationRead',
    'voidDeposit',
    'voidCoStudy',
  ];
  if (participantOperationIds.includes(operationId)) return 'participants';
  if (GRADE_OPERATION_IDS.includes(operationId)) return 'grade';
  if ([...CONTENT_OPERATION_IDS, ...LIBRARY_OPERATION_IDS].includes(operationId)) return 'school';
  return 'family';
}

/** Whether a person whose narrowest audience is `personAudience` may reach the operation's rows. */
export function isInAudience(operationId: string, personAudience: Audience): boolean {
  return AUDIENCES.indexOf(personAudience) <= AUDIENCES.indexOf(getAudience(operationId));
}
