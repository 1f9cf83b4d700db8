import type { Language, UnitSystem } from '@gout/domain';
import { createContext, use, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from './createI18n';
import { Formatter } from './Formatter';

interface Locale {
  language: Language;
  unitSystem: UnitSystem;
  formatter: Formatter;
}

const LocaleContext = createContext<Locale | null>(null);

interface LocaleProviderProps extends PropsWithChildren {
  language: Language;
  regionCode: string | null;
  unitSystem: UnitSystem;
}

export function LocaleProvider({
  language,
  regionCode,
  unitSystem,
  children,
}: LocaleProviderProps): ReactElement {
  const i18n = useMemo(() => createI18n(language, regionCode), [language, regionCode]);
  const locale = useMemo(
    () => ({ language, unitSystem, formatter: new Formatter(i18n) }),
    [i18n, language, unitSystem],
  );
  return (
    <I18nextProvider i18n={i18n}>
      <LocaleContext value={locale}>{children}</LocaleContext>
    </I18nextProvider>
  );
}

export function useLocale(): Locale {
  const locale = use(LocaleContext);
  if (locale === null) throw new Error('useLocale requires a LocaleProvider');
  return locale;
}
