import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { classifyFailure } from '../api/failures';
import type { Language } from '../generated/api';
import { en } from './en';
import { ptBR } from './pt-BR';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

type ErrorCode = keyof typeof en.errors;

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  initAsync: false,
  resources: { en: { translation: en }, 'pt-BR': { translation: ptBR } },
  // React Native renders strings as text, so there is nothing to escape.
  interpolation: { escapeValue: false },
});

export function resolveLanguage(languageTag: string): Language {
  return languageTag.toLowerCase().startsWith('pt') ? 'pt-BR' : 'en';
}

export function translateErrorCode(code: string, fallbackCode: ErrorCode = 'unknown'): string {
  return i18n.t(`errors.${code in en.errors ? (code as ErrorCode) : fallbackCode}`);
}

/** A sentence for the user about any thrown value. */
export function describeError(error: unknown): string {
  return translateErrorCode(classifyFailure(error).code);
}
