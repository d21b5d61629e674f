import type { classroomErrors as turkish } from '../../tr/errors/classroom';

export const classroomErrors: typeof turkish = {};
