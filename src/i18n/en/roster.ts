import type { roster as turkish } from '../tr/roster';

export const roster: typeof turkish = {
  file: {
    title: 'Import from a file',
    introTitle: 'Choose your class list',
    introMessage: 'You see a preview first. Nothing changes until you confirm it.',
    formatsTitle: 'Files you can use',
    eOkul: 'e-Okul class list',
    eOkulHint: 'Save the Sınıf Listesi report as an Excel file.',
    spreadsheet: 'Excel or CSV',
    spreadsheetHint: 'It needs the columns Öğrenci No, Adı Soyadı and Sınıfı.',
    oneRoster: 'OneRoster package',
    oneRosterHint: 'The .zip file that your K12 system exports.',
    promotionHint: "Importing next year's list promotes students, with their progress.",
    pick: 'Choose a file',
    uploading: 'Uploading',
    reading: 'Reading the list',
    failedTitle: 'Not imported; nothing changed',
    row: 'Row {{row}}',
  },
  preview: {
    title: 'Preview',
    resultTitle: 'Result',
    file: {
      apply: 'Import the list',
      applied: 'List imported',
    },
    k12: {
      apply: 'Apply the decisions',
      applied: 'Decisions applied',
    },
    unchangedTitle: 'Everything is up to date',
    unchangedMessage_one:
      'The {{count}} student in the list is already stored with the same details.',
    unchangedMessage_other:
      'All {{count}} students in the list are already stored with the same details.',
    nextStep: "Next, assign teachers and prepare the new students' PINs.",
    progressKept: 'The students keep their accounts and their progress.',
    deactivated_one: '{{count}} student was deactivated.',
    deactivated_other: '{{count}} students were deactivated.',
  },
  counts: {
    total: 'In the list',
    addedStudents: 'New students',
    addedClasses: 'New classes',
    toUpdate: 'To update',
    updated: 'Updated',
  },
  sections: {
    conflict: {
      label: 'Conflicts',
      description:
        'These numbers are stored under another name or in a distant grade. Each is added as a new student unless you choose “Same student”.',
    },
    namesake: {
      label: 'Same name',
      description:
        'These students may have a new number. Choose “Same student” to carry their account and progress to the new class.',
    },
    missing: {
      label: 'Missing',
      description:
        'Tick those who have left. They are deactivated and keep their progress. A student with a conflict or a skipped row can appear here too.',
    },
    new: {
      label: 'New',
      description: 'These students will be added.',
    },
    moved: {
      label: 'Moved',
      description: 'These students will move to another class, with their progress.',
    },
    changed: {
      label: 'Changed',
      description: "These students' details will be updated from the list.",
    },
    returning: {
      label: 'Returning',
      description: 'These inactive students are in the list and will be reactivated.',
    },
    classes: {
      label: 'Classes',
      description: 'These classes will be created or updated.',
    },
    skipped: {
      label: 'Skipped',
      description:
        'These rows are not imported. Correct them at their source and import again, or add the student by hand.',
    },
  },
  pair: {
    incoming: 'In the list',
    stored: 'In Rahle',
    newStudent: 'New student',
    sameStudent: 'Same student',
    allSameStudent: 'Each pair is the same student',
  },
  rows: {
    previously: 'Before: {{previousText}}',
    linked: 'Will be linked to the K12 record',
    newClass: 'New class',
    unnamed: 'Unread entry',
  },
  confirm: {
    title: 'Apply your decisions?',
    merged_one: "{{count}} student's account will take the name, number and class in the list.",
    merged_other: "{{count}} students' accounts will take the name, number and class in the list.",
    distinct_one: '{{count}} person with a known number or name will be added as a new student.',
    distinct_other: '{{count}} people with a known number or name will be added as new students.',
    deactivated_one: 'The {{count}} student you ticked will be deactivated.',
    deactivated_other: 'The {{count}} students you ticked will be deactivated.',
    keptActive_one: '{{count}} missing student will stay active.',
    keptActive_other: '{{count}} missing students will stay active.',
    mergedStayActive: 'Anyone marked “Same student” stays active.',
  },
  skipReasons: {
    missingName: 'The first or last name is blank. Fill in the cell.',
    invalidName: 'The name is unreadable, too long or has broken Turkish letters. Retype it.',
    missingStudentNumber: 'The student number is blank. Type it in.',
    invalidStudentNumber:
      'The student number is unreadable. Format the column as text and retype it.',
    duplicateStudentNumber: 'Several students have this number. Give each their own.',
    duplicateRow: 'The student is listed twice. The first row is used, so there is nothing to do.',
    missingClass: 'No class is named. Add the grade and section.',
    invalidClass: 'The class is unreadable or contradictory. Write it like 5/A.',
    multipleClasses: 'The student is in several homeroom classes. Keep one in the K12 system.',
    unsupportedGrade:
      'Rahle takes grades 1–12 only. If needed, add the student to one of them by hand.',
    inactive: 'Deleted or disabled in the K12 system. If they still attend, enable them there.',
    aboveHeader: 'The row is above the header. Move it below.',
    extraCells: 'The row has more cells than the header. Delete the extra comma or semicolon.',
    unreadSheet:
      'The sheet is hidden or has no header. If it lists students, unhide it and add a header.',
  },
  k12: {
    title: 'K12 sync',
    screenTitle: 'K12 system',
    emptyTitle: 'Connect your K12 system',
    emptyMessage:
      'Update classes and students with one tap. Ask your K12 provider for the OneRoster connection details.',
    connect: 'Enter connection details',
    notConnectedHint: 'Connect your system',
    neverSynced: 'Not synced yet',
    lastSync: 'Last synced {{time}}',
    statuses: {
      notConnected: 'Off',
      notStarted: 'Ready',
      running: 'Running',
      succeeded: 'Synced',
      failed: 'Failed',
    },
    decisionCount_one: '{{count}} to decide',
    decisionCount_other: '{{count}} to decide',
    syncNow: 'Sync now',
    runningMessage:
      'The list is being fetched. This can take a few minutes, and you can leave this screen.',
    failedTitle: 'Sync failed; nothing changed',
    reviewTitle_one: '{{count}} entry needs your decision',
    reviewTitle_other: '{{count}} entries need your decision',
    reviewMessage:
      'Conflicts, missing students and inactive students stay as they are until you decide.',
    skippedTitle_one: '{{count}} entry was skipped',
    skippedTitle_other: '{{count}} entries were skipped',
    review: 'Review',
    disconnect: 'Disconnect',
    disconnectTitle: 'Disconnect the K12 system?',
    disconnectMessage: 'The addresses and the secret are deleted. Classes and students stay.',
    disconnected: 'K12 system disconnected',
    form: {
      title: 'Connection details',
      baseUrl: 'OneRoster address',
      baseUrlHint: 'It usually ends in /ims/oneroster/v1p1.',
      tokenUrl: 'Token address',
      clientId: 'Client ID',
      clientSecret: 'Client secret',
      secretHint: 'Stored encrypted, and asked for again when an address changes.',
      keepSecretHint: 'Leave it blank to keep the stored secret.',
      httpsRequired: 'The address must start with https:// and have no spaces.',
      submit: 'Save and sync',
    },
    failures: {
      k12UrlNotAllowed:
        'This address is no longer allowed. Ask whoever runs your Rahle server to allow it.',
      k12Unreachable: 'The K12 system could not be reached. Check the address, or try again later.',
      k12Timeout: 'The K12 system did not answer in time. Try again later.',
      k12Unauthorized: 'The K12 system refused the credentials. Check the client ID and secret.',
      k12RateLimited: 'The K12 system is limiting requests. Try again in a few minutes.',
      k12ServerError:
        'The K12 system reported an error. Try again, and tell your provider if it persists.',
      k12InvalidResponse:
        "The K12 system's answer was not understood. Check the OneRoster and token addresses.",
      k12RosterTooLarge:
        'The list is too large; the limit is 20,000 students. Ask your provider for credentials that cover only your school.',
      k12RosterEmpty:
        'The K12 system has no active student in a homeroom class of grades 1–12. Check its enrollments.',
      k12SecretUnreadable:
        'The stored secret can no longer be read. Enter it again under Connection details.',
      k12Interrupted: 'The sync was interrupted. Try again.',
    },
  },
};
