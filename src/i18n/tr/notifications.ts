export const notifications = {
  title: 'Bildirimler',
  unread: 'Okunmadı',
  unreadCount_one: '{{count}} okunmamış',
  unreadCount_other: '{{count}} okunmamış',
  markAllRead: 'Tümünü okundu işaretle',
  emptyTitle: 'Henüz bildirim yok',
  emptyMessage: 'Mesajlar, duyurular, notlar ve kumbara puanları burada görünür.',
  emptyMessage_teacher: 'Mesajlar ve radar uyarıları burada görünür.',
  emptyMessage_admin: "Bir öğretmen ya da yönetici PIN'i kullanılınca burada görünür.",
  permission: {
    undetermined: {
      message: 'Yeni bir mesaj ya da gelişme olunca telefon haber verebilir.',
      action: 'Bildirimleri aç',
    },
    denied: {
      message: "Rahle'nin bildirimleri telefonun ayarlarında kapalı.",
      action: 'Telefon ayarlarını aç',
    },
  },
};
