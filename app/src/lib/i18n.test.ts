test('counts read right on an engine with no plural rules', () => {
  Object.assign(Intl, { PluralRules: undefined });
  jest.isolateModules(() => {
    const { i18n } = jest.requireActual<typeof import('./i18n')>('./i18n');
    expect(i18n.t('home.eventsNeeded', { count: 1 })).toBe('1 more event to be ranked');
    expect(i18n.t('home.eventsNeeded', { count: 2 })).toBe('2 more events to be ranked');
  });
});
