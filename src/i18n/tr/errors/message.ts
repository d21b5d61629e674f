export const messageErrors = {
  threadReadOnly: 'Duyurulara yanıt yazılamaz.',
  recipientUnavailable: 'Bu kişiye artık mesaj gönderilemiyor.',
};
