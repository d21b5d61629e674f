import { randomUUID } from 'node:crypto';
import { requireRow } from '../../src/db/sqlHelpers.js';
import { openDirectThread } from '../../src/services/messages/openThreads.js';
import { postAnnouncement } from '../../src/services/messages/postAnnouncement.js';
import { sendMessage } from '../../src/services/messages/sendMessage.js';
import { listNotifications } from '../../src/services/notifications/inbox.js';
import {
  SAMPLE_TEXT,
  type SampleBuilders,
  type SampleRequest,
  type SampleSchool,
} from './sampleRequest.js';

function buildMessageContent() {
  return { clientId: randomUUID(), body: SAMPLE_TEXT };
}

/** A message from the teacher to the student. */
function insertMessage({ runAs, teacher, student }: SampleSchool) {
  return runAs(teacher, async (context) => {
    const thread = await openDirectThread(context, student);
    return sendMessage(context, { ...thread, ...buildMessageContent() });
  });
}

async function buildInboxRequest(school: SampleSchool): Promise<SampleRequest> {
  await insertMessage(school);
  return { caller: school.student };
}

async function buildThreadRequest(school: SampleSchool): Promise<SampleRequest> {
  const { threadId } = await insertMessage(school);
  return { caller: school.student, params: { threadId } };
}

export const messageSamples: SampleBuilders = {
  listMessageRecipients: ({ teacher, classId }) => ({ caller: teacher, query: { classId } }),
  listThreads: buildInboxRequest,
  openDirectThread: ({ parent, teacher, student }) => ({
    caller: parent,
    body: { userId: teacher.userId, studentId: student.studentId },
  }),
  getThread: buildThreadRequest,
  listMessages: buildThreadRequest,

  sendMessage: async (school) => ({
    ...(await buildThreadRequest(school)),
    body: buildMessageContent(),
  }),
  async 'message:send'(school) {
    const { threadId } = await insertMessage(school);
    return { caller: school.student, body: { threadId, ...buildMessageContent() } };
  },
  async markThreadRead(school) {
    const { threadId, sequence } = await insertMessage(school);
    return { caller: school.student, params: { threadId }, body: { sequence } };
  },
  async 'thread:read'(school) {
    const { threadId, sequence } = await insertMessage(school);
    return { caller: school.student, body: { threadId, sequence } };
  },

  openGroupThread: ({ teacher, classId }) => ({ caller: teacher, params: { classId } }),
  postAnnouncement: ({ teacher, classId }) => ({
    caller: teacher,
    body: { ...buildMessageContent(), classIds: [classId] },
  }),
  async listAnnouncementReaders({ runAs, teacher, classId }) {
    const { messages } = await runAs(teacher, (context) =>
      postAnnouncement(context, { ...buildMessageContent(), classIds: [classId] }),
    );
    return { caller: teacher, params: { threadId: requireRow(messages).threadId } };
  },

  getUnreadCounts: buildInboxRequest,
  listNotifications: buildInboxRequest,
  markAllNotificationsRead: buildInboxRequest,
  async markNotificationRead(school) {
    await insertMessage(school);
    const caller = school.student;
    const page = await school.runAs(caller, (context) => listNotifications(context, { limit: 1 }));
    return { caller, params: { notificationId: requireRow(page.items).id } };
  },
  registerDevice: ({ student }) => ({ caller: student, body: { token: `device-${randomUUID()}` } }),
};
