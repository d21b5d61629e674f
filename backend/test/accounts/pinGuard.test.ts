import { describe, expect, it } from 'vitest';
import { insertPin } from '../../dev/fixtures/pins.js';
import { MS_PER_DAY } from '../../src/utils/calendar.js';
import { startTestServer } from '../support/testServer.js';
import { countOutcomes, createPinHelpers, getWrongPin, runConcurrently } from './pinHelpers.js';

const server = await startTestServer();
const { checkPin, register, createStudentSlip, createStaffSlip, listStudentPins, addFailures } =
  createPinHelpers(server);

const device = { deviceId: 'phone' };
const name = { slipName: 'İrem Işık' };

function guessWrongPins(slip, guessCount: number, fields: object) {
  return runConcurrently(guessCount, () =>
    checkPin({ ...slip, pin: getWrongPin(slip.pin) }, fields),
  );
}

/** A school past the threshold, with an active PIN for İrem Işık. */
async function createNameStepSchool() {
  const school = await server.createSchool();
  const slip = await createStudentSlip(school);
  await addFailures(school, 10_000);
  return { school, slip };
}

async function isSlipNameRequired({ institutionCode }) {
  const response = await server.post(null, '/auth/check-institution', { institutionCode });
  return response.body.isSlipNameRequired;
}

describe('device lock', () => {
  it('accepts the right PIN after four wrong ones', async () => {
    const slip = await createStudentSlip(await server.createSchool());
    await guessWrongPins(slip, 4, device);

    expect((await register(slip, device)).status).toBe(200);
  });

  it('refuses the right PIN after five wrong ones', async () => {
    const slip = await createStudentSlip(await server.createSchool());
    await guessWrongPins(slip, 5, device);

    expect((await register(slip, device)).body).toMatchObject({
      code: 'deviceLocked',
      details: { retryAfterMinutes: 15 },
    });
  });

  it('leaves other devices unlocked', async () => {
    const slip = await createStudentSlip(await server.createSchool());
    await guessWrongPins(slip, 5, device);

    expect((await register(slip)).status).toBe(200);
  });

  it('looks at only five of many concurrent guesses', async () => {
    const slip = await createStudentSlip(await server.createSchool());

    const responses = await guessWrongPins(slip, 20, device);

    expect(countOutcomes(responses)).toEqual({ wrongPin: 5, deviceLocked: 15 });
  });

  it('allows five more attempts after 15 minutes', async () => {
    const slip = await createStudentSlip(await server.createSchool());
    await guessWrongPins(slip, 5, device);
    server.clock.advanceBy(15 * 60_000);

    const responses = await guessWrongPins(slip, 6, device);

    expect(countOutcomes(responses)).toEqual({ wrongPin: 5, deviceLocked: 1 });
  });

  it('is not reset by checking a known PIN', async () => {
    const slip = await createStudentSlip(await server.createSchool());
    await guessWrongPins(slip, 4, device);
    await checkPin(slip, device);

    const responses = await guessWrongPins(slip, 2, device);

    expect(countOutcomes(responses)).toEqual({ wrongPin: 1, deviceLocked: 1 });
  });
});

describe('name step', () => {
  it.each([
    [4999, false],
    [5000, true],
  ])('with %i failures and 2 active PINs is required: %s', async (failureCount, expected) => {
    const school = await server.createSchool();
    await createStudentSlip(school);
    await createStudentSlip(school);
    await createStudentSlip(school, { ageDays: 15 });

    await addFailures(school, failureCount);

    expect(await isSlipNameRequired(school)).toBe(expected);
  });

  it('ignores failures older than 14 days', async () => {
    const { school } = await createNameStepSchool();
    server.clock.advanceBy(14 * MS_PER_DAY);
    await createStudentSlip(school);

    expect(await isSlipNameRequired(school)).toBe(false);
  });

  it('stops concurrent guesses of many devices at the threshold', async () => {
    const school = await server.createSchool();
    const slip = await createStudentSlip(school);
    await addFailures(school, 9997);

    const responses = await guessWrongPins(slip, 12, {});

    expect(countOutcomes(responses)).toEqual({ wrongPin: 3, slipNameRequired: 9 });
  });

  it('does not reveal a right PIN without a name', async () => {
    const { slip } = await createNameStepSchool();

    expect((await register(slip)).body.code).toBe('slipNameRequired');
  });

  it.each(['irem isik', ' IREM  IŞIK ', 'İremIşık'])('accepts "%s"', async (slipName) => {
    const { slip } = await createNameStepSchool();

    expect((await checkPin(slip, { slipName })).status).toBe(200);
  });

  it('answers "wrong PIN" to a right PIN with a wrong name', async () => {
    const { slip } = await createNameStepSchool();

    expect((await checkPin(slip, { slipName: 'Zeynep Demir' })).body.code).toBe('wrongPin');
  });

  it('tries all namesakes', async () => {
    const { school } = await createNameStepSchool();
    const namesakeSlip = await createStudentSlip(school, { displayName: 'İREM IŞIK' });

    expect((await register(namesakeSlip, name)).body.user.studentId).toBe(namesakeSlip.studentId);
  });

  it("takes the child's name for a parent PIN", async () => {
    const { school } = await createNameStepSchool();
    const slip = await createStudentSlip(school, { type: 'parent', displayName: 'Oğuz Ünal' });

    expect((await checkPin(slip, { slipName: 'Oğuz Ünal' })).body.role).toBe('parent');
  });

  it('takes the name that a staff PIN was issued to', async () => {
    const { school } = await createNameStepSchool();
    const slip = await createStaffSlip(school, 'teacher');

    expect((await checkPin(slip, { slipName: 'fatma sahin' })).body.role).toBe('teacher');
  });

  it('takes the printed name after a rename', async () => {
    const { slip } = await createNameStepSchool();
    await server.queryRows("update students set display_name = 'İrem Nur Işık' where id = $1", [
      slip.studentId,
    ]);

    expect((await checkPin(slip, name)).status).toBe(200);
  });
});

describe('failures against a name', () => {
  it('leave the PIN valid at nine', async () => {
    const { slip } = await createNameStepSchool();
    await guessWrongPins(slip, 9, name);

    expect((await checkPin(slip, name)).status).toBe(200);
  });

  it('make the right PIN wrong at ten', async () => {
    const { slip } = await createNameStepSchool();
    await guessWrongPins(slip, 10, name);

    expect((await checkPin(slip, name)).body.code).toBe('wrongPin');
  });

  it("lock all of the person's unused PINs, including a newer one", async () => {
    const { school, slip } = await createNameStepSchool();
    const { studentId } = slip;
    await guessWrongPins(slip, 6, name);
    await server.runIn(school, (context) => insertPin(context, { type: 'parent', studentId }));

    await guessWrongPins(slip, 4, name);

    expect(await listStudentPins(school, studentId)).toMatchObject([
      { state: 'locked' },
      { state: 'locked' },
    ]);
  });

  it('show only that person to the admin', async () => {
    const { school, slip } = await createNameStepSchool();
    await createStudentSlip(school, { displayName: 'Oğuz Ünal' });
    await guessWrongPins(slip, 10, name);

    expect((await server.get(school.admin, '/pins/summary')).body).toMatchObject({
      lockedHolderCount: 1,
      lockedHolders: [{ displayName: 'İrem Işık', className: '5/A' }],
    });
  });

  it('are undone for all locked names by one reissue', async () => {
    const { school, slip } = await createNameStepSchool();
    const staffSlip = await createStaffSlip(school, 'teacher');
    await guessWrongPins(slip, 10, name);
    await guessWrongPins(staffSlip, 10, { slipName: 'Fatma Şahin' });

    const { body } = await server.post(school.admin, '/pins/reissue-locked');

    expect(body.slips).toMatchObject([
      { displayName: 'İrem Işık' },
      { displayName: 'Fatma Şahin' },
    ]);
    expect((await server.get(school.admin, '/pins/summary')).body).toMatchObject({
      lockedHolderCount: 0,
      activePinCount: 2,
    });
  });
});
