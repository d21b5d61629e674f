import { randomUUID } from 'node:crypto';

import { getSystemBanner } from './support/device';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import {
  buildParentConversation,
  getComposer,
  getMessage,
  getMessagesTab,
  getMessageStatus,
  openThread,
  sendMessage,
  type ConversationMessage,
} from './support/messages';
import { setOffline } from './support/network';

const GREETING: ConversationMessage = { sender: 'teacher', body: 'Hoş geldiniz' };

test('a parent and a teacher chat live, with read states', async ({ school, openApp }) => {
  const [parentPage, teacherPage] = await Promise.all([
    openApp(school.parent),
    openApp(school.teacher),
  ]);

  await getButton(parentPage, /Öğretmene yazın/).click();
  await sendMessage(parentPage, 'Merhaba hocam');
  await expect(getMessageStatus(parentPage, 'Merhaba hocam')).toHaveAccessibleName('Gönderildi');
  await expect(getMessagesTab(teacherPage)).toHaveAccessibleName('Mesajlar, 1 yeni');

  await openThread(teacherPage, 'Ayşe Demir');
  await expect(getMessageStatus(parentPage, 'Merhaba hocam')).toHaveAccessibleName('Okundu');

  await sendMessage(teacherPage, 'Buyurun');
  await expect(getMessage(parentPage, 'Buyurun')).toBeVisible();
  await expect(getMessageStatus(teacherPage, 'Buyurun')).toHaveAccessibleName('Okundu');
  await expect(getSystemBanner(parentPage)).toBeHidden();
});

test('messages written offline survive a relaunch and are sent in order', async ({
  school,
  openApp,
  runDevAction,
  callApi,
}) => {
  const threadId = await runDevAction<string>(
    'createConversation',
    buildParentConversation(school, [GREETING]),
  );
  const messagesPath = `/threads/${threadId}/messages`;
  const page = await openApp(school.parent);
  await openThread(page, 'Ahmet Yıldız');
  // The offline cache is written with a delay.
  await page.waitForFunction(
    `Object.values(localStorage).some((value) => value.includes('"canSend"') && value.includes('"body":"Hoş geldiniz"'))`,
  );

  await setOffline(page, true);
  await page.reload();
  await openThread(page, 'Ahmet Yıldız');
  await sendMessage(page, 'Birinci');
  await sendMessage(page, 'İkinci');
  await expect(getMessage(page, 'İkinci')).toContainText('İnternet gelince gidecek');
  await page.reload();
  await openThread(page, 'Ahmet Yıldız');
  await expect(getMessage(page, 'Hoş geldiniz')).toBeVisible();

  await callApi(school.teacher, 'POST', messagesPath, {
    data: { clientId: randomUUID(), body: 'Orada mısınız?' },
  });
  await setOffline(page, false);

  await expect(getMessageStatus(page, 'İkinci')).toHaveAccessibleName('Gönderildi');
  await expect(page.getByRole('listitem')).toContainText([
    'İkinci',
    'Birinci',
    'Orada mısınız?',
    'Hoş geldiniz',
  ]);
});

test('scrolling up loads the earlier history', async ({ school, openApp, runDevAction }) => {
  const messages = Array.from({ length: 50 }, (_, index) => ({
    ...GREETING,
    body: `Mesaj ${index + 1}`,
  }));
  await runDevAction('createConversation', buildParentConversation(school, messages));
  const page = await openApp(school.parent);
  await openThread(page, 'Ahmet Yıldız');
  await getMessage(page, 'Mesaj 50').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(getMessage(page, 'Mesaj 1')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await page.getByRole('button', { name: 'Son mesaja git' }).click();

  await expect(getMessage(page, 'Mesaj 50')).toBeInViewport();
});

test('a draft survives a relaunch', async ({ school, openApp }) => {
  const page = await openApp(school.student);
  async function openTeacherChat(): Promise<void> {
    await getMessagesTab(page).click();
    await page.getByRole('button', { name: 'Yeni mesaj' }).click();
    await getButton(page, /^Ahmet Yıldız/).click();
  }
  await openTeacherChat();
  await getComposer(page).fill('Öğretmenim, yarın');

  await page.reload();
  await openTeacherChat();

  await expect(getComposer(page)).toHaveValue('Öğretmenim, yarın');
});

test('a teacher sees who has read an announcement', async ({ school, openApp }) => {
  const [teacherPage, parentPage] = await Promise.all([
    openApp(school.teacher),
    openApp(school.parent),
  ]);

  await getButton(teacherPage, 'Duyuru').click();
  await teacherPage.getByRole('button', { name: 'Yeni duyuru' }).click();
  await teacherPage.getByRole('textbox', { name: 'Duyuru metni' }).fill('Cuma günü gezi var.');
  await teacherPage.getByRole('button', { name: 'Duyuruyu gönder' }).click();
  await expect(teacherPage.getByRole('button', { name: '0/2 kişi okudu' })).toBeVisible();

  await openThread(parentPage, '5/A duyuruları');
  await expect(getMessage(parentPage, 'Cuma günü gezi var.')).toBeVisible();
  await expect(getComposer(parentPage)).toBeHidden();

  await teacherPage.getByRole('button', { name: '1/2 kişi okudu' }).click();
  await expect(teacherPage.getByText('Ayşe Demir')).toBeVisible();
});

test('a tap on a system notification opens the chat', async ({ school, openApp, runDevAction }) => {
  const page = await openApp(school.parent);
  await page.getByRole('button', { name: 'Bildirimler' }).click();
  await page.getByRole('button', { name: 'Bildirimleri aç' }).click();

  await runDevAction('createConversation', buildParentConversation(school, [GREETING]));

  await expect(getSystemBanner(page)).toHaveText('Ahmet Yıldız: Yeni bir mesaj gönderdi.');
  await getSystemBanner(page).click();
  await expect(getMessage(page, 'Hoş geldiniz')).toBeVisible();
});

test('a tap in the inbox opens the piggy bank and clears the bell', async ({
  school,
  openApp,
  callApi,
}) => {
  const deposit = {
    id: randomUUID(),
    studentIds: [school.student.studentId],
    virtue: 'kindness',
    points: 5,
  };
  await callApi(school.teacher, 'POST', '/deposits', { data: deposit });
  const page = await openApp(school.parent);
  const backButton = getButton(page, 'Geri');

  await page.getByRole('button', { name: 'Bildirimler, 1 yeni' }).click();
  await getButton(page, /nezaket için 5 puan/).click();
  await expect(page.getByRole('heading', { name: 'Güzel ahlak kumbarası' })).toBeVisible();

  await backButton.click();
  await backButton.click();
  await expect(getButton(page, 'Bildirimler')).toBeVisible();
});

test('a mood alert opens the chat with the parent without any text', async ({
  school,
  openApp,
  runDevAction,
}) => {
  for (const daysAgo of [3, 2, 1]) {
    await runDevAction('logMoodDaysAgo', { student: school.student, daysAgo, mood: 'sad' });
  }
  await runDevAction('runScheduledJob', { institutionId: school.institutionId, name: 'runRadar' });
  const page = await openApp(school.teacher);

  await getButton(page, 'Radar').click();
  await page.getByRole('button', { name: 'Veliye yaz' }).click();
  await getButton(page, /^Ayşe Demir/).click();

  await expect(page.getByRole('heading', { name: 'Ayşe Demir' })).toBeVisible();
  await expect(getComposer(page)).toHaveValue('');
});
