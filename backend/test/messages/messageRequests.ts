import { randomUUID } from 'node:crypto';
import type { Socket } from 'socket.io-client';
import { createConversation } from '../../dev/fixtures/messages.js';
import type { TestServer } from '../support/testServer.js';

export function createMessageRequests(server: TestServer) {
  return {
    /** A school with an empty thread between its teacher and its parent or student. */
    async createSchoolWithThread(familyRole = 'parent') {
      const school = await server.createSchool();
      const threadId = await createConversation(server.dependencies, {
        teacher: school.teacher,
        familyMember: school[familyRole],
        studentId: school.student.studentId,
      });
      return { ...school, threadId };
    },

    sendMessage: (sender, threadId, body = 'Merhaba', clientId = randomUUID()) =>
      server.post(sender, `/threads/${threadId}/messages`, { clientId, body }),

    postAnnouncement: (author, classIds, body = 'Yarın tatil', clientId = randomUUID()) =>
      server.post(author, '/announcements', { clientId, classIds, body }),

    markRead: (reader, threadId, sequence) =>
      server.put(reader, `/threads/${threadId}/read`, { sequence }),

    getThread: async (person, threadId) => (await server.get(person, `/threads/${threadId}`)).body,

    listItems: async (person, path) => (await server.get(person, path)).body.items,

    getUnreadCounts: async (person) => (await server.get(person, '/unread-counts')).body,

    unlinkParent: ({ admin, student, parent }) =>
      server.delete(admin, `/admin/students/${student.studentId}/parents/${parent.userId}`),

    /** Resolves once `socket` has received everything that was emitted before the call. */
    async flushEvents(socket: Socket) {
      const markerReceived = new Promise((resolve) => socket.once('marker', resolve));
      server.dependencies.socketServer.to(socket.id).emit('marker');
      await markerReceived;
    },
  };
}
