import {
  abbreviateName,
  attachQuestionParticle,
  getGivenName,
  getInitials,
  insertNoBreakSpaces,
  matchesSearch,
} from './text';

it.each([
  ['irem ışık', 'İI'],
  [' Ayşe  Nur Demir ', 'AD'],
  ['Zeynep', 'Z'],
  ['', ''],
])('gives "%s" the initials "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

it.each([
  ['isik', 'İREM IŞIK'],
  ['IHLAS', 'İhlâs Suresi'],
  ['unal oguz', 'Oğuz Ünal'],
  ['ayetul', "Âyetü'l-Kürsî"],
])('finds "%s" in "%s"', (query, text) => {
  expect(matchesSearch(text, query)).toBe(true);
});

it('requires every word of the query', () => {
  expect(matchesSearch('İrem Işık', 'irem kaya')).toBe(false);
});

describe('getGivenName', () => {
  it.each([
    ['Zeynep Nur Demir', 'Zeynep Nur'],
    ['Zeynep', 'Zeynep'],
    ['IŞIL İREM ÇELİK', 'Işıl İrem'],
    ['M.ALİ KOÇ', 'M.Ali'],
    ['AbdulKadir Kaya', 'AbdulKadir'],
  ])('converts %s to %s', (name, expected) => {
    expect(getGivenName(name)).toBe(expected);
  });
});

describe('abbreviateName', () => {
  it.each([
    ['Zeynep Nur Demir', 'Zeynep Nur Demir'],
    ['Abdurrahman Karahisarlıoğlu', 'Abdurrahman Karahisarlıoğlu'],
    ['MUHAMMED MUSTAFA KARAHİSARLIOĞLU', 'M. Mustafa Karahisarlıoğlu'],
    ['Muhammed Abdurrahman Karahisarlıoğlu', 'M. A. Karahisarlıoğlu'],
  ])('converts %s to %s', (name, expected) => {
    expect(abbreviateName(name)).toBe(expected);
  });
});

it('allows a line break only after the separator of two quantities', () => {
  expect(insertNoBreakSpaces('15 dakika · 8 Ocak').split(' ')).toHaveLength(2);
});

it('keeps the question particle on the line of its verb', () => {
  expect(attachQuestionParticle('Hedef silinsin mi?')).toBe('Hedef silinsin\u00A0mi?');
});
