import { createHash } from 'node:crypto';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { CallerContext } from '../../context.js';
import { characterDeposits } from '../../db/schema/journey.js';
import { requireRow } from '../../db/sqlHelpers.js';
import type { StudentAudience } from '../access/audiences.js';
import { lockAccessibleStudent } from '../access/studentAccess.js';
import { virtueSchema } from '../kumbara/readDeposits.js';
import { sendNotifications, type NotificationRequest } from '../notifications/sendNotifications.js';
import { setSourcePoints } from '../points/pointLedger.js';
import { publishActivity } from '../progress/publishActivity.js';
import { lockTaughtStudents } from './lockTaughtStudents.js';

export const newDepositSchema = z.object({
  /** Chosen by the phone. Sending the same id again corrects the deposit and pays nobody twice. */
  id: z.uuid(),
  studentIds: z.array(z.uuid()).min(1).max(200),
  virtue: virtueSchema,
  points: z.int().min(1).max(10),
  note: z.string().trim().max(200).nullish(),
});

type NewDeposit = z.infer<typeof newDepositSchema>;

const VIRTUE_NAMES = {
  honesty: { tr: 'dürüstlük', en: 'honesty' },
  kindness: { tr: 'nezaket', en: 'kindness' },
  respect: { tr: 'saygı', en: 'respect' },
  diligence: { tr: 'çalışkanlık', en: 'diligence' },
  generosity: { tr: 'cömertlik', en: 'generosity' },
  patience: { tr: 'sabır', en: 'patience' },
};

/** A name-based UUID (RFC 9562, version 8), so a retry gives each student's deposit the same id. */
function deriveDepositId(requestId: string, studentId: string): string {
  const hash = createHash('sha256').update(`${requestId}:${studentId}`).digest('hex');
  return hash.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

function buildDepositNotifications(
  { virtue, points }: NewDeposit,
  { studentId, studentName, studentUserId, parentUserIds }: StudentAudience,
): NotificationRequest[] {
  const notification = {
    category: 'deposit',
    target: { type: 'piggyBank', studentId },
    subjectUserId: studentUserId,
  } as const;
  const amount = {
    tr: `${VIRTUE_NAMES[virtue].tr} için ${points} puan`,
    en: `${points} ${points === 1 ? 'point' : 'points'} for ${VIRTUE_NAMES[virtue].en}`,
  };
  return [
    {
      ...notification,
      userIds: studentUserId ? [studentUserId] : [],
      text: {
        tr: { title: 'Kumbaran doluyor', body: `Öğretmenin ${amount.tr} ekledi.` },
        en: { title: 'Your piggy bank is growing', body: `Your teacher added ${amount.en}.` },
      },
    },
    {
      ...notification,
      userIds: parentUserIds,
      text: {
        tr: { title: studentName, body: `Öğretmeni kumbarasına ${amount.tr} ekledi.` },
        en: { title: studentName, body: `The teacher added ${amount.en} to the piggy bank.` },
      },
    },
  ];
}

/** Gives the same deposit to each of `studentIds`, or to none if the caller does not teach all. */
export async function createDeposits(
  context: CallerContext,
  input: NewDeposit,
): Promise<{ deposits: { id: string; studentId: string }[] }> {
  const { virtue, points } = input;
  const studentIds = await lockTaughtStudents(context, input.studentIds);
  const deposits = studentIds.map((studentId) => ({
    id: deriveDepositId(input.id, studentId),
    studentId,
  }));

  const content = { virtue, points, note: input.note || null };
  const sharedColumns = { ...content, teacherId: context.caller.userId, createdAt: context.now };
  const isCorrection = and(
    eq(characterDeposits.teacherId, context.caller.userId),
    isNull(characterDeposits.voidedAt),
    sql`(character_deposits.virtue, character_deposits.points, character_deposits.note)
      is distinct from (excluded.virtue, excluded.points, excluded.note)`,
  );
  const writtenDeposits = await context.db
    .insert(characterDeposits)
    .values(deposits.map((deposit) => ({ ...deposit, ...sharedColumns })))
    .onConflictDoUpdate({ target: characterDeposits.id, set: content, setWhere: isCorrection })
    .returning({ id: characterDeposits.id, studentId: characterDeposits.studentId });
  for (const { id, studentId } of writtenDeposits) {
    await setSourcePoints(context, { studentId, source: 'deposit', sourceId: id, points });
  }

  const paidStudentIds = writtenDeposits.map((deposit) => deposit.studentId);
  const audiences = await publishActivity(context, paidStudentIds);
  const notifications = audiences.flatMap((audience) => buildDepositNotifications(input, audience));
  await sendNotifications(context, notifications);
  return { deposits };
}

/** Only its author can void a deposit. Voiding it again changes nothing. */
export async function voidDeposit(context: CallerContext, depositId: string): Promise<void> {
  const { db, caller, now } = context;
  const isOwnDeposit = and(
    eq(characterDeposits.id, depositId),
    eq(characterDeposits.teacherId, caller.userId),
  );
  const { studentId } = requireRow(await db.select().from(characterDeposits).where(isOwnDeposit));
  await lockAccessibleStudent(context, studentId);

  await db
    .update(characterDeposits)
    .set({ voidedAt: now })
    .where(and(isOwnDeposit, isNull(characterDeposits.voidedAt)));
  await setSourcePoints(context, { studentId, source: 'deposit', sourceId: depositId, points: 0 });
  await publishActivity(context, [studentId]);
}
