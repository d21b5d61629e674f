export const commonErrors = {
  invalidRequest: 'Girilen bilgilerde eksik ya da hatalı bir alan var.',
  unauthenticated: 'Oturum sona erdi. Yeniden giriş yapmak gerekiyor.',
  forbidden: 'Bu hesabın bu işlem için yetkisi yok.',
  notFound: 'Bu kayıt bulunamadı. Silinmiş ya da taşınmış olabilir.',
  bodyTooLarge: 'Gönderilen içerik çok uzun. Kısaltıp yeniden göndermek gerekiyor.',
  fileTooLarge: 'Dosya çok büyük. En fazla {{maxMegabytes}} MB olabilir.',
  fileMissing: 'Dosya bulunamadı. Yeniden seçmek gerekiyor.',
  rateLimited: 'Çok fazla deneme yapıldı. {{retryAfterMinutes}} dakika sonra yeniden denenebilir.',
  internalError: 'Sunucuda bir sorun oluştu. Birazdan yeniden denenebilir.',
  serviceUnavailable: 'Sunucu şu an yanıt veremiyor. Birazdan yeniden denenebilir.',
  networkUnavailable: 'Sunucuya ulaşılamıyor. İnternet bağlantısı gelince yeniden denenebilir.',
  unknown: 'Beklenmeyen bir sorun oluştu. Yeniden denemek işe yarayabilir.',
};
