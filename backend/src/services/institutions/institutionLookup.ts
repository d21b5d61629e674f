import type { Dependencies } from '../../context.js';
import { foldText } from '../../utils/foldText.js';

// These run before an institution is known, through SECURITY DEFINER functions that return ids only.

export async function findInstitutionId(
  { requestPool }: Dependencies,
  institutionCode: string,
): Promise<string | null> {
  const { rows } = await requestPool.query<{ id: string | null }>(
    'SELECT find_institution_id($1) AS id',
    [foldText(institutionCode).toUpperCase()],
  );
  return rows[0]?.id ?? null;
}

export async function listInstitutionIds({ requestPool }: Dependencies): Promise<string[]> {
  const { rows } = await requestPool.query<{ id: string }>('SELECT list_institution_ids() AS id');
  return rows.map((row) => row.id);
}
