import { getInitials, matchesSearch } from './text';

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
