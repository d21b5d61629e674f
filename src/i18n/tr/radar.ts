export const radar = {
  title: 'Radar',
  updatedTonight: '{{className}} · bu gece güncellendi',
  updatedOn: '{{className}} · son güncelleme {{date}}',
  notUpdated: '{{className}} · her gece güncellenir',
  open_zero: 'Açık',
  open_one: 'Açık ({{count}})',
  open_other: 'Açık ({{count}})',
  handled: 'İlgilenildi',
  types: {
    moodDecline: 'Ruh hâli düşüyor',
    inactivity: 'Bir haftadır sessiz',
    repeatedFail: 'Aynı ezberde zorlanıyor',
    scoreDrop: 'Okuma puanı düşüyor',
  },
  markHandled: 'İlgilendim',
  markedHandled: 'Uyarı kapatıldı',
  handledBy: '{{name}} ilgilendi · {{time}}',
  handledAt: 'İlgilenildi · {{time}}',
  writtenByModel: 'Bu açıklamayı okulun dil modeli yazdı.',
  lastActivity: 'Son: {{date}}',
  neverActive: 'Hiç başlamadı',
  scoreChange: 'Önce {{previous}}, sonra {{latest}}',
  moreStudents_one: '{{count}} öğrenci daha',
  moreStudents_other: '{{count}} öğrenci daha',
  empty: {
    open: {
      title: 'Her şey yolunda',
      message:
        'Radar her gece ruh hâline, etkinliğe ve okuma puanlarına bakar. İlgi bekleyen bir öğrenci olursa size haber verir.',
    },
    handled: {
      title: 'Henüz kapatılan uyarı yok',
      message: '“İlgilendim” dediğiniz uyarılar burada saklanır.',
    },
  },
};
