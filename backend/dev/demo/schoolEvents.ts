import { randomUUID } from 'node:crypto';
import { createChallenge } from '../../src/services/challenges/editChallenges.js';
import { joinChallenge } from '../../src/services/challenges/joinChallenge.js';
import { setMentor } from '../../src/services/classroom/setMentor.js';
import { createGoal, updateGoal } from '../../src/services/goals/goals.js';
import { openDirectThread } from '../../src/services/messages/openThreads.js';
import { postAnnouncement } from '../../src/services/messages/postAnnouncement.js';
import { sendMessage } from '../../src/services/messages/sendMessage.js';
import { markNotificationsRead } from '../../src/services/notifications/inbox.js';
import { addCalendarDays, getToday } from '../../src/utils/calendar.js';
import type { Person } from '../fixtures/people.js';
import type { DemoDay } from './demoDay.js';
import { findDemoStudent, type DemoPeople } from './demoPeople.js';

type SchoolEvent = (day: DemoDay, people: DemoPeople) => Promise<unknown>;
type ChallengeRules = Pick<Parameters<typeof createChallenge>[1], 'title' | 'metric' | 'target'>;

function startChallenge(rules: ChallengeRules, dayCount: number): SchoolEvent {
  return async (day, { teacher, classes }) => {
    for (const { classId, students } of classes) {
      const { id } = await day.runAt(7, teacher, (context) => {
        const startDate = getToday(context);
        const endDate = addCalendarDays(startDate, dayCount - 1);
        return createChallenge(context, {
          ...rules,
          id: randomUUID(),
          classId,
          startDate,
          endDate,
        });
      });
      for (const student of students) {
        await day.runAt(7.5, student, (context) => joinChallenge(context, id));
      }
    }
  };
}

function announceToAllClasses(body: string): SchoolEvent {
  return (day, { teacher, classes }) => {
    const classIds = classes.map((schoolClass) => schoolClass.classId);
    return day.runAt(15, teacher, (context) =>
      postAnnouncement(context, { clientId: randomUUID(), classIds, body }),
    );
  };
}

/** The student, or their parent, writes first; then they and the teacher alternate. */
function exchangeMessages(
  username: string,
  role: 'student' | 'parent',
  bodies: string[],
): SchoolEvent {
  return async (day, people) => {
    const student = findDemoStudent(people, username);
    const { studentId } = student;
    const author: Person | undefined =
      role === 'student' ? student : people.parentByStudentId.get(studentId);
    if (!author) throw new Error(`The demo student "${username}" has no parent`);

    const thread = await day.runAt(19, author, (context) =>
      openDirectThread(context, { userId: people.teacher.userId, studentId }),
    );
    for (const [index, body] of bodies.entries()) {
      await day.runAt(19 + index / 7, index % 2 === 0 ? author : people.teacher, (context) =>
        sendMessage(context, { ...thread, clientId: randomUUID(), body }),
      );
    }
  };
}

const assignMentor: SchoolEvent = (day, people) => {
  const mentee = findDemoStudent(people, 'zeynep');
  const mentor = findDemoStudent(people, 'elif');
  return day.runAt(10, people.teacher, (context) =>
    setMentor(context, mentee.studentId, mentor.studentId),
  );
};

const createGoals: SchoolEvent = (day, people) =>
  day.runAt(18, findDemoStudent(people, 'zeynep'), async (context) => {
    const targetDate = addCalendarDays(getToday(context), 40);
    await createGoal(context, {
      id: randomUUID(),
      title: 'Her akşam 10 dakika tekrar',
      targetDate,
    });
    const { id } = await createGoal(context, { id: randomUUID(), title: 'Kardeşime kitap okumak' });
    await updateGoal(context, id, { done: true });
  });

const readInboxes: SchoolEvent = async (day, { teacher, classes, parentByStudentId }) => {
  const students = classes.flatMap((schoolClass) => schoolClass.students);
  for (const person of [teacher, ...students, ...parentByStudentId.values()]) {
    await day.runAt(7, person, markNotificationsRead);
  }
};

export const SCHOOL_EVENT_BY_DAYS_AGO: Record<number, SchoolEvent> = {
  40: announceToAllClasses(
    'Ezber planımız hazır. Her gün on dakika dinleyip tekrar etmeniz yeterli.',
  ),
  35: startChallenge({ title: 'İki haftada 90 dakika', metric: 'practiceMinutes', target: 90 }, 14),
  30: assignMentor,
  20: createGoals,
  12: startChallenge({ title: 'Bu ay 5 okuma', metric: 'recitations', target: 5 }, 30),
  6: exchangeMessages('zeynep', 'parent', [
    'Merhaba Ahmet Bey, Zeynep’e evde nasıl yardımcı olabiliriz?',
    'Merhaba Ayşe Hanım. Akşamları birlikte dinleyip ayet ayet tekrar etmeniz yeterli. Çok güzel ilerliyor.',
    'Çok teşekkür ederiz, bu akşam başlıyoruz.',
  ]),
  5: readInboxes,
  3: exchangeMessages('zeynep', 'student', [
    'Öğretmenim, Kureyş Suresi’nin son ayetinde nefesim yetmiyor.',
    'Ayetin ortasında durup bir kelime geriden alabilirsin. Önce 0,75 hızda dinle.',
  ]),
  2: announceToAllClasses(
    'Cuma günü sınıfta ezberlerimizi birbirimize okuyacağız. Velilerimiz de davetlidir.',
  ),
  1: exchangeMessages('kerem', 'parent', [
    'İyi akşamlar, Kerem yarın doktora gideceği için ilk derse gelemeyecek.',
  ]),
};
