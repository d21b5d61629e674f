import { useLanguageSync } from '../../hooks/useProfile';

export function LanguageSync(): null {
  useLanguageSync();
  return null;
}
