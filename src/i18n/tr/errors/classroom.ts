export const classroomErrors = {};
