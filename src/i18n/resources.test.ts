import { i18n } from '.';
import { en } from './en';
import { tr } from './tr';

function flattenResources(resources: object, prefix = ''): [string, string][] {
  return Object.entries(resources).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenResources(value, `${prefix}${key}.`),
  );
}

function listKeys(resources: object): string[] {
  return flattenResources(resources)
    .map(([key]) => key)
    .sort();
}

function getPlaceholdersByKey(resources: object) {
  return Object.fromEntries(
    flattenResources(resources).map(([key, text]) => [key, new Set(text.match(/{{\w+/g))]),
  );
}

it('has the same keys in Turkish and English', () => {
  expect(listKeys(en)).toEqual(listKeys(tr));
});

it('has the same placeholders in Turkish and English', () => {
  expect(getPlaceholdersByKey(en)).toEqual(getPlaceholdersByKey(tr));
});

it('has both plural forms of every plural key', () => {
  const listBaseKeys = (suffix: string) =>
    listKeys(tr)
      .filter((key) => key.endsWith(suffix))
      .map((key) => key.slice(0, -suffix.length));

  expect(listBaseKeys('_one')).toEqual(listBaseKeys('_other'));
});

it('selects the plural form by count', () => {
  const t = i18n.getFixedT('en');

  expect([1, 2].map((count) => t('units.points', { count }))).toEqual(['1 point', '2 points']);
});

it('reads common keys from any namespace', () => {
  expect(i18n.getFixedT('tr', 'errors')('roles.parent')).toBe('Veli');
});
