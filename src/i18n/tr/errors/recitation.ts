export const recitationErrors = {
  audioEmpty: 'Ses dosyası boş. Yeni bir kayıt gerekiyor.',
  audioFormatUnsupported: 'Bu dosya desteklenmiyor. Ses m4a, mp3 ya da wav biçiminde olmalı.',
  audioCorrupt: 'Ses dosyası eksik ya da bozuk olduğu için açılamıyor.',
  audioTooShort: 'Kayıt çok kısa. En az {{minSeconds}} saniye olmalı.',
  audioTooLong: 'Kayıt çok uzun. En fazla {{maxSeconds}} saniye olabilir.',
  dailyUploadLimitReached:
    'Bir günde en fazla {{maxCount}} okuma gönderilebilir. Bu kayıt yarın gönderilebilir.',
};
