import { createI18n } from '../createI18n';
import { de } from '../de';
import { en } from '../en';

function listPlaceholders(resource: object | string): unknown {
  if (typeof resource === 'string')
    return [...new Set(resource.match(/{{\w+/g))].sort();
  return Object.fromEntries(
    Object.entries(resource).map(([key, value]) => [
      key,
      listPlaceholders(value as object),
    ]),
  );
}

test('every German text has the placeholders of its English text', () => {
  expect(listPlaceholders(de)).toEqual(listPlaceholders(en));
});

test.each([
  [['de-AT'], 'Verlauf'],
  [['fr-FR', 'de-DE'], 'Verlauf'],
  [['en-GB', 'de-DE'], 'History'],
  [['ja-JP'], 'History'],
])(
  'the device languages %j name the History tab %s',
  (languageTags, expectedText) => {
    expect(createI18n(languageTags).t('common.tabs.history')).toBe(
      expectedText,
    );
  },
);

test("a user's text is inserted unchanged", () => {
  const name = '<b>&{{rate}}$t(ui.close)';

  expect(createI18n(['en']).t('presets.actionsLabel', { name })).toBe(
    `Actions for ${name}`,
  );
});
