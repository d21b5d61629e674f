export const journeyErrors = {
  goalLimitReached: 'En fazla {{maxCount}} hedefin olabilir. Önce eski bir hedefini sil.',
  dailyCoStudyLimitReached:
    'Bir çocuk için günde en fazla {{maxCount}} çalışma kaydedilebilir. Yarın yenisini ekleyebilirsiniz.',
};
