import { expect, test, type School } from './support/fixtures';
import { IHLAS_AUDIO_PATH } from './support/ihlasAudio';
import { getButton, getField } from './support/locators';
import { createMicrophoneFile, openRecite, recordAndSend } from './support/recite';
import { createStudentSlip, registerWithSlip } from './support/registration';
import { getQueueRow, getQueueTab } from './support/review';

test.describe.configure({ timeout: 360_000 });

test('a new student recites, the assistant answers, the teacher grades, the parent sees it', async ({
  school,
  openApp,
  runDevAction,
}) => {
  const comment = 'Çok güzel okudun, aferin.';
  const slip = await createStudentSlip(runDevAction, school);
  const parent = await runDevAction<School['parent']>('insertParent', {
    institutionId: school.institutionId,
    studentIds: [slip.studentId],
  });
  const { microphonePath, seconds } = await createMicrophoneFile(runDevAction, IHLAS_AUDIO_PATH);
  const studentPage = await openApp(undefined, { microphonePath });

  await test.step('the student registers, recites and gets feedback from the real analyzer', async () => {
    await registerWithSlip(studentPage, slip, 'irem');
    await openRecite(studentPage);
    await recordAndSend(studentPage, seconds);
    // The first real analysis also starts the analyzer's worker processes.
    await expect(
      studentPage.getByRole('heading', { name: /Güzel okudun|Maşallah, harika/ }),
    ).toBeVisible({ timeout: 60_000 });
  });

  await test.step("the teacher's grade reaches the student's open screen", async () => {
    const teacherPage = await openApp(school.teacher);
    await getQueueTab(teacherPage).click();
    await getQueueRow(teacherPage, slip.displayName).click();
    await getField(teacherPage, 'Not').fill('92');
    await teacherPage.getByRole('textbox', { name: 'Yorum' }).fill(comment);
    await getButton(teacherPage, 'Kaydet ve bitir').click();
    await expect(studentPage.getByText(comment)).toBeVisible();
  });

  await test.step('the parent sees the comment and the points', async () => {
    const parentPage = await openApp(parent);
    await expect(parentPage.getByText(comment)).toBeVisible();
    await expect(parentPage.getByText('Tohum · 25 puan')).toBeVisible();
  });
});
