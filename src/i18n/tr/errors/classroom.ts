export const classroomErrors = {
  mentorIsMentee: 'Bir öğrenci kendi rehber arkadaşı olamaz.',
  challengeEnded: 'Bu yarışma sona erdi.',
  challengeEndTooEarly: 'Bitiş tarihi, başlangıçtan ve bugünden önce olamaz.',
  challengeTooLong: 'Bir yarışma en fazla {{maxDays}} gün sürebilir.',
};
