export const adminErrors = {
  classGradeMismatch:
    '“{{name}}” adı {{grade}}. sınıfla uyuşmuyor. Adı ya da sınıf düzeyini değiştirin.',
  adminCannotTeach:
    'Yöneticilere sınıf atanamaz. Ders de veriyorsa onu ayrıca öğretmen olarak ekleyin.',
  classNameTaken: '{{name}} adında bir sınıf zaten var.',
  classNotEmpty:
    'Bu sınıfta aktif ya da pasif öğrenciler var. Önce onları başka bir sınıfa taşıyın.',
  classHasRewards:
    'Öğrenciler bu sınıfın yarışmalarında ödül kazanmış. Ödüller kaybolmasın diye sınıf silinemez.',
  studentNumberTaken:
    '{{studentNumber}} numarası {{displayName}} ({{className}}) adına kayıtlı. Önce numaralardan birini değiştirin.',
  lastAdmin: 'Okulun son yöneticisi ayrılamaz. Önce başka bir yöneticinin kaydolması gerekir.',
};
