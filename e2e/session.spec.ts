import type { Page } from '@playwright/test';

import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { setOffline } from './support/network';
import { signIn, submitSignInForm } from './support/signIn';

function getHomeTab(page: Page) {
  return page.getByRole('tab', { name: 'Vitrin', selected: true });
}

const tabLabelsByRole = [
  ['student', ['Vitrin', 'Ezber', 'Gelişim', 'Kütüphane', 'Mesajlar']],
  ['teacher', ['Sınıflar', 'Okumalar', 'Kütüphane', 'Mesajlar']],
  ['parent', ['Çocuğum', 'Kütüphane', 'Mesajlar']],
  ['admin', ['Okul', 'Öğretmenler', "PIN'ler"]],
] as const;

for (const [role, tabLabels] of tabLabelsByRole) {
  test(`signing in opens the ${role} tabs`, async ({ openApp, school }) => {
    const page = await openApp(school[role]);

    await expect(page.getByRole('tablist').last().getByRole('tab')).toContainText(tabLabels);
  });
}

test('a wrong password is refused and the input is kept', async ({ openApp, school }) => {
  const page = await openApp();

  await submitSignInForm(page, { ...school.student, password: 'incorrect' });

  await expect(page.getByRole('alert')).toContainText('şifre');
  await expect(page.getByLabel('Kullanıcı adı')).toHaveValue(school.student.username);
});

test('sign-in can be retried after the server was unreachable', async ({ openApp, school }) => {
  const page = await openApp();
  await setOffline(page, true);
  await submitSignInForm(page, school.student);
  await expect(page.getByRole('alert')).toContainText('Sunucuya ulaşılamıyor');

  await setOffline(page, false);
  await page.getByRole('button', { name: 'Tekrar dene' }).click();

  await expect(getHomeTab(page)).toBeVisible();
});

test('an offline launch opens the home of the signed-in user', async ({ openApp, school }) => {
  const page = await openApp(school.student);

  await setOffline(page, true);
  await page.reload();

  await expect(getHomeTab(page)).toBeVisible();
  await expect(page.getByText('Çevrimdışı')).toBeVisible();
});

test('a revoked session returns to sign-in and says why', async ({ openApp, school, request }) => {
  const page = await openApp();
  const loginResponse = page.waitForResponse(`${API_URL}/auth/login`);
  await signIn(page, school.student);
  const { refreshToken } = await (await loginResponse).json();

  await request.post(`${API_URL}/auth/logout`, { data: { refreshToken } });

  await expect(page.getByText(`${school.student.displayName} için oturum sona erdi`)).toBeVisible();
});
