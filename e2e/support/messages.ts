import type { Locator, Page } from '@playwright/test';

import type { School } from './fixtures';
import { getButton, getField, getTab } from './locators';

export interface ConversationMessage {
  sender: 'teacher' | 'familyMember';
  body: string;
  minutesAgo?: number;
}

/** The input of the `createConversation` action for the school's teacher and parent. */
export function buildParentConversation(
  { teacher, parent, student }: School,
  messages: ConversationMessage[],
): object {
  return { teacher, familyMember: parent, studentId: student.studentId, messages };
}

export function getMessagesTab(page: Page): Locator {
  return getTab(page, /^Mesajlar/);
}

export async function openThread(page: Page, title: string): Promise<void> {
  await getMessagesTab(page).click();
  await page
    .locator('#root')
    .getByRole('button', { name: new RegExp(`^${title}`) })
    .click();
}

export function getComposer(page: Page): Locator {
  return getField(page, 'Mesaj');
}

export async function sendMessage(page: Page, body: string): Promise<void> {
  await getComposer(page).fill(body);
  await getButton(page, 'Gönder').click();
}

export function getMessage(page: Page, body: string): Locator {
  return page.getByRole('listitem').filter({ has: page.getByText(body, { exact: true }) });
}

export function getMessageStatus(page: Page, body: string): Locator {
  return getMessage(page, body).getByRole('img');
}
