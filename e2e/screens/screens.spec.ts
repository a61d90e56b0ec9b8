import { AxeBuilder } from '@axe-core/playwright';
import { drawBarcode } from '../support/camera';
import { expect, test } from '../support/journey';
import { layoutFaults } from './layoutFaults';
import { SCENES } from './scenes';
import { TOUR } from './tour';

// `npm run screenshots` saves and checks every scene at every width. The tests take the two that find the most.
const isSaving = process.env.npm_lifecycle_event === 'screenshots';
const runs = isSaving
  ? Object.keys(SCENES).flatMap((scene) => [320, 390, 768].map((width) => [scene, width]))
  : [
      ['usual', 390],
      ['awkward', 320],
    ];

async function seriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

async function saveOnceStill(page, path, earlier?) {
  const picture = await page.screenshot({ path });
  if (!earlier?.equals(picture)) await saveOnceStill(page, path, picture);
}

for (const [sceneName, width] of runs) {
  for (const [role, stops] of Object.entries(TOUR)) {
    test(`the ${role}'s screens, ${sceneName}, ${width} wide`, async ({ rig, shop, phoneOf }) => {
      test.slow();
      const { arrange, prepare, onceOpen, withSheets, neverSettles, style = '' } = SCENES[sceneName];
      const { people, ids } = await arrange(shop);
      rig.showToCamera(await drawBarcode('Code128', 'HN'));
      const phone = await phoneOf(people[role], '/', {
        viewport: { width, height: { 320: 640, 390: 844, 768: 1024 }[width] },
        deviceScaleFactor: isSaving && width === 390 ? 2 : 1,
        permissions: ['camera'],
        reducedMotion: 'reduce',
        prepare: (page) => prepare?.(page, shop),
      });
      const { page } = phone;
      await onceOpen?.(page, shop);

      for (const [name, path, steps] of stops) {
        const idName = /:(\w+)/.exec(path)?.[1];
        if ((steps && !withSheets) || (idName && !ids[idName])) continue;
        if (path) await page.goto(path.replace(`:${idName}`, ids[idName]));
        await steps?.(phone, shop);
        await page
          .getByRole('heading')
          .or(page.getByRole('button', { name: /^(Back|Close)$/ }))
          .first()
          .waitFor();
        const dressing = await page.addStyleTag({
          content: `[aria-label="Dev control"] { display: none } ${style}`,
        });
        await page.waitForTimeout(200);
        if (!neverSettles) {
          await expect(page.getByRole('progressbar').or(page.locator('[aria-busy=true]'))).toHaveCount(0);
        }
        if (isSaving) await saveOnceStill(page, `screenshots/${sceneName}-${width}/${role}-${name}.png`);
        if (isSaving || sceneName === 'usual') expect.soft(await seriousViolations(page), name).toEqual([]);
        expect.soft(await page.evaluate(layoutFaults), name).toEqual([]);
        await dressing.evaluate((tag) => tag.remove());
      }
    });
  }
}
