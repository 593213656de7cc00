import {aSale} from '../support/consumptionTax';
import {anEntry, credit, debit} from '../support/records';
import {expect, test} from './support/fixtures';
import {saveEntry} from './support/journal';

test("a liable filer's home rent loses its tax at year end, and is then entered without", async ({
  newFiler,
  openPhone,
}) => {
  const user = await newFiler({consumptionTaxLiable: true});
  await user.save('entries', aSale('2026-06-30', 3_300_000));
  for (const date of ['2026-10-27', '2026-11-27']) {
    const lines = [debit('rent', 110_000), credit('bank', 110_000)];
    await user.save('entries', anEntry({date, lines}));
  }
  const rentRates = expect.poll(async () =>
    (await user.list('entries'))
      .flatMap(entry => entry.lines.filter(line => line.accountId === 'rent'))
      .map(line => line.taxRate),
  );
  const phone = await openPhone(user);
  await phone.tab('Return');
  await phone.tap(/^Year end/);
  await phone.tap(/^Home-office shares/);
  await phone.type('Rent', 30);
  await phone.tap('Save');
  await phone.sees('Choose one', /Yes marks 2 entries as non-taxable/);
  await phone.choose('Is the place leased as a home?', 'Yes');
  await phone.tap('Save');
  await rentRates.toEqual(['exempt', 'exempt']);

  await phone.sees('1 of 7 steps done');
  await phone.tap('Back');
  await phone.tab('Home');
  await phone.tap('Add entry');
  await phone.type('Amount', 110_000);
  await phone.choose('Category', 'Rent');
  await expect(phone.role('radio', 'A home or land')).toBeChecked();
  await phone.audit('rent');
  await phone.choose('Paid with', 'Bank account');
  await saveEntry(phone);
  await rentRates.toEqual(['exempt', 'exempt', 'exempt']);
});
