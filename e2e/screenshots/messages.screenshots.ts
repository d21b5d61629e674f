import { randomUUID } from 'node:crypto';

import { expect, test, type Person } from '../support/fixtures';
import { getButton, getField, goBack } from '../support/locators';
import {
  buildParentConversation,
  getComposer,
  getMessagesTab,
  openThread,
  sendMessage,
  type ConversationMessage,
} from '../support/messages';
import { setOffline } from '../support/network';
import { createRecord, insertClassmate } from '../support/schoolData';
import { signIn } from '../support/signIn';
import { captureQueryStates } from './captureQueryStates';
import { captureScreen } from './captureScreen';

const PARENT_CONVERSATION: ConversationMessage[] = [
  {
    sender: 'familyMember',
    minutesAgo: 1500,
    body: 'Hocam merhaba. Zeynep Fîl Suresi’nin son iki ayetinde zorlanıyor, evde nasıl çalışalım?',
  },
  { sender: 'teacher', minutesAgo: 1490, body: 'Merhaba Ayşe Hanım.' },
  {
    sender: 'teacher',
    minutesAgo: 1489,
    body: 'Her ayeti yavaş hızda üç kez dinleyip tekrar etsin. Günde on dakika yeter.',
  },
  { sender: 'familyMember', minutesAgo: 14, body: 'Dün akşam birlikte denedik, çok işe yaradı!' },
  { sender: 'familyMember', minutesAgo: 13, body: 'Teşekkür ederiz.' },
];

const STUDENT_MESSAGES: Record<string, ConversationMessage> = {
  'Muhammed Mustafa Karaosmanoğlu': {
    sender: 'familyMember',
    minutesAgo: 45,
    body: 'Öğretmenim, Kureyş Suresi’ni yarın okuyabilir miyim?',
  },
  'Elif Şahin': { sender: 'teacher', minutesAgo: 1400, body: 'Aferin Elif, çok güzel okudun.' },
  'Eymen Koç': { sender: 'teacher', minutesAgo: 6000, body: 'Geçmiş olsun, seni bekliyoruz.' },
};

const ANNOUNCEMENTS = [
  'Bu haftanın ezberi Kureyş Suresi. Cuma gününe kadar okumalarınızı bekliyorum.',
  'Sevgili veliler, perşembe saat 18.00’de konferans salonunda veli toplantımız var.\n\nKatılamayacaksanız lütfen bana yazın.',
];

test("teacher's threads", async ({ school, openApp, runDevAction, callApi }) => {
  const { institutionId, classId } = school;
  const classIds = [
    classId,
    await runDevAction('insertClass', { institutionId, name: '6/A', grade: 6 }),
  ];
  const teacher = await runDevAction<Person>('insertTeacher', { institutionId, classIds });
  await runDevAction(
    'createConversation',
    buildParentConversation({ ...school, teacher }, PARENT_CONVERSATION),
  );
  let groupThreadId = '';
  for (const body of ANNOUNCEMENTS) {
    const data = { clientId: randomUUID(), classIds: [classId], body };
    const { messages } = await callApi<{ messages: [{ threadId: string }] }>(
      teacher,
      'POST',
      '/announcements',
      { data },
    );
    groupThreadId = messages[0].threadId;
  }
  const readers = [school.parent];
  for (const [displayName, message] of Object.entries(STUDENT_MESSAGES)) {
    const student = await insertClassmate(runDevAction, school, displayName);
    await runDevAction('createConversation', {
      teacher,
      familyMember: student,
      studentId: student.studentId,
      messages: [message],
    });
    readers.push(student);
  }
  for (const reader of readers) {
    await callApi(reader, 'PUT', `/threads/${groupThreadId}/read`, { data: { sequence: 1 } });
  }
  const page = await openApp(teacher);

  await captureQueryStates(page, 'threads', {
    pathPattern: /^\/threads$/,
    openScreen: () => getMessagesTab(page).click(),
  });
  await expect(page.getByText('Teşekkür ederiz.')).toBeVisible();
  await captureScreen(page, 'threads-permission');
  await getButton(page, 'Bildirimleri aç').click();
  await captureScreen(page, 'threads');

  await captureQueryStates(page, 'chat', {
    pathPattern: /\/messages$/,
    openScreen: () => getButton(page, /^Ayşe Demir/).click(),
  });
  await getComposer(page).fill(
    'Çok sevindim. Yarın derste de dinleyeceğim, hazır olunca kaydını göndersin.',
  );
  await captureScreen(page, 'chat');
  await getButton(page, 'Öğrenci özeti').click();
  await captureQueryStates(page, 'recipient-sheet', {
    pathPattern: /^\/message-recipients$/,
    openScreen: () => getButton(page, 'Mesaj gönder').click(),
  });
  await expect(page.getByRole('dialog').getByText('Ayşe Demir')).toBeVisible();
  await captureScreen(page, 'recipient-sheet');
  await page.reload();

  await openThread(page, '5/A duyuruları');
  await expect(page.getByText('4/5 kişi okudu')).toBeVisible();
  await captureScreen(page, 'announcements');
  await getButton(page, '4/5 kişi okudu').click();
  await captureScreen(page, 'announcement-readers');
  await goBack(page);
  await getButton(page, 'Yeni duyuru').click();
  await getField(page, 'Duyuru metni').fill('Yarın ezber defterlerinizi getirmeyi unutmayın.');
  await captureScreen(page, 'new-announcement');
  await page.reload();

  await getMessagesTab(page).click();
  await captureQueryStates(page, 'recipient-picker', {
    pathPattern: /^\/message-recipients$/,
    openScreen: () => getButton(page, 'Yeni mesaj').click(),
  });
  await expect(getButton(page, /^Zeynep Demir/)).toBeVisible();
  await captureScreen(page, 'recipient-picker');
});

test('announcement states', async ({ school, openApp }) => {
  const page = await openApp();
  await captureQueryStates(page, 'new-announcement', {
    pathPattern: /^\/teacher\/home$/,
    openScreen: async () => {
      await signIn(page, school.teacher);
      await getMessagesTab(page).click();
      await getButton(page, 'Yeni duyuru').click();
    },
  });
  await captureScreen(page, 'new-announcement-invalid', {
    trigger: getButton(page, 'Duyuruyu gönder'),
  });

  await getField(page, 'Duyuru metni').fill('Yarın ezber defterlerinizi getirmeyi unutmayın.');
  await getButton(page, 'Duyuruyu gönder').click();
  await captureQueryStates(page, 'announcement-readers', {
    pathPattern: /\/readers$/,
    openScreen: async () => {
      await openThread(page, '5/A duyuruları');
      await getButton(page, 'Kimler okudu?').click();
    },
  });
  await expect(page.getByText('Henüz okuyan yok')).toBeVisible();
  await captureScreen(page, 'announcement-readers-empty');
});

test("student's first message", async ({ school, openApp, callApi }) => {
  const page = await openApp(school.student);
  await getMessagesTab(page).click();
  await expect(page.getByText('Henüz mesaj yok')).toBeVisible();
  await captureScreen(page, 'threads-empty');

  await getButton(page, 'Yeni mesaj').click();
  await getButton(page, /^Ahmet Yıldız/).click();
  await expect(getComposer(page)).toBeVisible();
  await captureScreen(page, 'chat-empty');

  await setOffline(page, true);
  await sendMessage(page, 'Öğretmenim, yarın hangi sureyi okuyacağız?');
  await captureScreen(page, 'chat-queued');

  await callApi(school.admin, 'DELETE', `/admin/staff/${school.teacher.userId}`);
  await setOffline(page, false);
  await expect(page.getByText('Bu kişiye artık mesaj gönderilemiyor.')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Silinmiş kullanıcı' })).toBeVisible();
  await captureScreen(page, 'chat-failed');
});

test("parent's notifications", async ({ school, openApp, runDevAction, callApi }) => {
  const { admin, teacher, student, parent, classId } = school;
  const page = await openApp(parent);
  await captureQueryStates(page, 'notifications', {
    pathPattern: /^\/notifications$/,
    openScreen: () => getButton(page, 'Bildirimler').click(),
  });
  await getButton(page, 'Bildirimleri aç').click();
  await expect(page.getByText('Henüz bildirim yok')).toBeVisible();
  await captureScreen(page, 'notifications-empty');

  await runDevAction('createConversation', buildParentConversation(school, PARENT_CONVERSATION));
  await createRecord(callApi, teacher, '/deposits', {
    studentIds: [student.studentId],
    virtue: 'kindness',
    points: 5,
  });
  await callApi(teacher, 'POST', '/announcements', {
    data: { clientId: randomUUID(), classIds: [classId], body: ANNOUNCEMENTS[1] },
  });
  await expect(page.getByText('Duyuru · 5/A', { exact: true })).toBeVisible();
  await captureScreen(page, 'notifications');

  await page.getByText('Duyuru · 5/A', { exact: true }).click();
  await expect(page.getByText('Buraya yalnızca öğretmenler yazabilir.')).toBeVisible();
  await captureScreen(page, 'announcements-read-only');

  await callApi(admin, 'DELETE', `/admin/students/${student.studentId}/parents/${parent.userId}`);
  await expect(page.getByText('Bu sohbet kapandı')).toBeVisible();
  await captureScreen(page, 'chat-closed');
});
