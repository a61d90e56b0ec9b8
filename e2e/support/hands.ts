import { expect } from '@playwright/test';

/** What a person does with a screen, or a part of one. */
export function handsOn(page, area = page) {
  const exactly = (name) => ({ name, exact: true });
  const startingWith = (name) => ({ name: new RegExp(`^(\\d+ )?${name}`) });
  const text = (words) =>
    area.getByText(words, { exact: true }).and(page.locator(':visible:not([aria-hidden=true] *)'));
  const button = (name) => area.getByRole('button', exactly(name)).last();

  return {
    page,
    button,
    tap: (name) => button(name).click(),
    /** Taps a row or card by a part of its text. */
    open: (name) => area.getByRole('button', { name }).first().click(),
    tab: (name) => area.getByRole('tab', startingWith(name)).last().click(),
    choose: (name) =>
      area
        .getByRole('radio', { name })
        .or(area.getByRole('checkbox', exactly(name)))
        .last()
        .click(),
    flip: (name) => area.getByRole('switch', { name }).click(),
    field: (label) => area.getByLabel(label, { exact: true }).filter({ visible: true }).last(),
    async type(values) {
      for (const [label, value] of Object.entries(values)) await this.field(label).fill(value);
    },
    async sees(...all) {
      for (const words of all) await expect(text(words).first()).toBeVisible();
    },
    doesNotSee: (words) => expect(text(words)).toHaveCount(0),
    seesCount: (label) => expect(area.getByRole('group', exactly(label))).toBeVisible(),
    within: (name) => handsOn(page, area.getByRole('group', { name })),
    restart: () => page.reload(),
    setOffline: (isOffline) => page.context().setOffline(isOffline),

    async dev(...choices) {
      await this.tap('Dev control');
      for (const choice of choices) await this.choose(choice);
      await this.tap('Close');
    },
    async upload(buttonName, content) {
      const choosing = page.waitForEvent('filechooser');
      await this.tap(buttonName);
      await (
        await choosing
      ).setFiles({ name: 'stock.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
    },
    async download(buttonName) {
      const downloading = page.waitForEvent('download');
      await this.open(buttonName);
      return String(Buffer.concat(await (await (await downloading).createReadStream()).toArray()));
    },
  };
}

/** From the phone-number step to the biometric offer, which it declines. */
export async function signInByCode(phone, shop, number, name?) {
  await phone.type({ 'Phone number': number });
  await phone.tap('Send code');
  await phone.sees('Enter the code');
  await phone.type({ Code: shop.sms.last().code });
  if (name) {
    await phone.type({ Name: name });
    await phone.tap('Create account');
  }
  await phone.sees('Sign in with Face ID?');
  await phone.tap('Not now');
}
