import { useLanguage } from '../i18n/useLanguage';
import { createFormatters, type Formatters } from './formatters';

// Intl constructors are slow on Hermes, so all components share one set for each language.
const formattersByLanguage = { tr: createFormatters('tr'), en: createFormatters('en') };

export function useFormatters(): Formatters {
  return formattersByLanguage[useLanguage()];
}
