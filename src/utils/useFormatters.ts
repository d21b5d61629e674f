import { useTranslation } from 'react-i18next';
import { DEFAULT_LANGUAGE, isLanguage } from '../i18n';
import { createFormatters, type Formatters } from './formatters';

// Intl constructors are slow on Hermes, so all components share one set for each language.
const formattersByLanguage = { tr: createFormatters('tr'), en: createFormatters('en') };

export function useFormatters(): Formatters {
  const { language } = useTranslation().i18n;
  return formattersByLanguage[isLanguage(language) ? language : DEFAULT_LANGUAGE];
}
