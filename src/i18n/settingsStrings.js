export const settingsStrings = {
  title: 'Settings',
  workplaceSummary: (names) =>
    names.length > 3 ? `${names.length} workplaces` : names.join(', ') || 'None yet',
  preferences: 'Preferences',
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  weekStart: 'Week starts on',
  currency: 'Currency symbol',
  commonCurrencies: 'Common symbols',
  currencyField: 'Symbol',
  currencyRequired: 'Enter a symbol, such as $',
  currencyInvalid: 'Use a symbol or letters, such as $ or kr',
  currencyHint: "This changes only the symbol. Amounts aren't converted.",
  saveCurrency: 'Save symbol',
  privacy: 'Private by design',
  privacyStatement:
    'Your schedule and pay stay on this phone. Twelves has no account, no ads and no tracking, and it never goes online. We collect nothing.',
  version: (version) => `Twelves ${version}`,
};
