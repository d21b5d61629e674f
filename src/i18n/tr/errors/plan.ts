export const planErrors = {
  verseRangeInvalid: 'Ayet aralığı geçersiz. Bu surede {{verseCount}} ayet var.',
  verseRangeTooLong:
    'Bu ayetler {{maxDurationSec}} saniyelik bir okumaya sığmıyor. Bölümlere ayırın.',
  prayerNotArabic: 'Metin yalnızca Arap harfleriyle yazılmalı.',
  prayerNotVocalized: 'Metinde hareke eksik.',
  prayerTooLong: 'Bu dua {{maxDurationSec}} saniyelik bir okumaya sığmıyor. Bölümlere ayırın.',
  transliterationMismatch: 'Okunuş da Arapça metin gibi {{lineCount}} satır olmalı.',
  planItemDuplicate: 'Aynı metin “{{title}}” adıyla planda ya da arşivde var.',
  planItemLimitReached: 'Bir planda arşivdekilerle birlikte en fazla {{maxCount}} ezber olabilir.',
  planItemTextFixed: 'Bu ezberin okumaları olduğu için metni değiştirilemez.',
  planItemInUse:
    'Bu ezberin okumaları ya da birlikte çalışma kayıtları var. Silmek yerine arşivleyin.',
};
