import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';
import {createInstance} from 'i18next';
import {RESOURCES} from '../../../src/i18n/resources.js';

const TAPPABLE_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link'];

// Finds things as a person does: by the words on what is visible.
function handsOn(scope) {
  const control = name =>
    TAPPABLE_ROLES.map(role =>
      scope.getByRole(role, {name, exact: true}),
    ).reduce((all, one) => all.or(one));
  const text = words => scope.getByText(words).filter({visible: true});
  return {
    control,
    text,
    tap: name => control(name).first().click(),
    fill: (label, typed) =>
      scope.getByRole('textbox', {name: label, exact: true}).fill(typed),
    sees: words => expect(text(words).first()).toBeVisible(),
    doesNotSee: words => expect(text(words)).toHaveCount(0),
    within: (role, name) => handsOn(scope.getByRole(role, {name}).first()),
  };
}

export function phoneOn(page, language) {
  const i18n = createInstance();
  i18n.init({
    resources: RESOURCES,
    lng: language,
    initAsync: false,
    interpolation: {escapeValue: false},
  });
  const {t} = i18n;
  const hands = handsOn(page);

  return {
    ...hands,
    page,
    t,
    go: path => page.goto(new URL(path, page.url()).href),

    // NetInfo waits for an event that the headless shell does not send by itself.
    async setOffline(isOffline) {
      await page.context().setOffline(isOffline);
      await page.waitForFunction(
        wanted => navigator.onLine !== wanted,
        isOffline,
      );
      await page.evaluate(() =>
        navigator.connection.dispatchEvent(new Event('change')),
      );
    },

    // `source` is a picture of the stand-in gallery, or {file} for one from disk.
    async addPhoto(label, source = 'Wave') {
      await hands.tap(t('photos.addTo', {label}));
      await hands.tap(t('photos.fromGallery'));
      if (source.file) {
        const [chooser] = await Promise.all([
          page.waitForEvent('filechooser'),
          hands.tap('Choose a file'),
        ]);
        await chooser.setFiles(source.file);
      } else {
        await hands.tap(source);
      }
      await expect(
        page.getByRole('dialog', {name: t('photos.gallery')}),
      ).toHaveCount(0);
      await expect(
        page.getByRole('progressbar', {name: t('photos.uploading')}),
      ).toHaveCount(0);
    },

    // A toast is left out: while it fades, its contrast is not what people read.
    async checkAccessibility() {
      const {violations} = await new AxeBuilder({page})
        .exclude('[role=alert][aria-live]')
        .setLegacyMode()
        .options({iframes: false, preload: false})
        .analyze();
      const serious = violations.filter(({impact}) =>
        ['serious', 'critical'].includes(impact),
      );
      expect
        .soft(
          serious.flatMap(({id, nodes}) =>
            nodes.map(({html}) => `${id}: ${html}`),
          ),
        )
        .toEqual([]);
    },
  };
}
