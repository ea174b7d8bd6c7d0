test('counts read right on an engine with no plural rules', () => {
  Object.assign(Intl, { PluralRules: undefined });
  jest.isolateModules(() => {
    const { i18n } = jest.requireActual<typeof import('./i18n')>('./i18n');
    expect(i18n.t('drivers.events', { count: 1 })).toBe('1 event');
    expect(i18n.t('drivers.events', { count: 2 })).toBe('2 events');
  });
});
