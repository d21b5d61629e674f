export const materialErrors = {
  materialEmpty: 'Materyalin bir metni ya da dosyası olmalı.',
  materialFormatUnsupported: 'Bu dosya desteklenmiyor. PDF, mp3, m4a ya da wav dosyası seçin.',
  pdfCorrupt: 'PDF dosyası eksik ya da bozuk. Dosyayı yeniden indirip deneyin.',
  attachmentLimitReached: 'Bir ezbere en fazla {{maxCount}} materyal bağlanabilir.',
};
