import {expect, type Locator} from '@playwright/test';
import {Area, type Phone} from './phone';

// These steps are in English. They start wherever "Add entry" shows: on Home or the Journal.

type Facts = {amount: number | string; date?: string; description?: string};

/** In an account picker: by its chip if it has one, or else through More. */
export async function pickAccount(phone: Phone, label: string, name: string): Promise<void> {
  const chips = new Area(phone.role('radiogroup', label));
  await expect(chips.root).toBeVisible();
  if (await chips.role('radio', name).isVisible()) {
    return chips.role('radio', name).click();
  }
  await chips.tap('More');
  const sheet = phone.dialog(label);
  await expect(sheet.root).toBeVisible();
  if (await sheet.role('textbox').isVisible()) {
    await sheet.role('textbox').fill(name);
  }
  await sheet.root.getByRole('radio').getByText(name, {exact: true}).click();
  await expect(sheet.root).toHaveCount(0);
}

async function typeFacts(phone: Phone, {amount, date, description}: Facts): Promise<void> {
  await phone.type('Amount', amount);
  if (date) {
    await phone.type('Date', date);
  }
  if (description) {
    await phone.type('Description', description);
  }
}

/** Saves the entry form and waits for it to close. */
export async function saveEntry(
  phone: Phone,
  button: string | RegExp = /^Save( as \d.*)?$/,
): Promise<void> {
  await phone.tap(button);
  await expect(phone.role('textbox', 'Description')).toHaveCount(0);
}

/** Side Job mode does not ask `paidWith`. */
export async function addExpense(
  phone: Phone,
  expense: Facts & {category: string; paidWith?: string},
): Promise<void> {
  await phone.tap('Add entry');
  await typeFacts(phone, expense);
  await pickAccount(phone, 'Category', expense.category);
  if (expense.paidWith) {
    await pickAccount(phone, 'Paid with', expense.paidWith);
  }
  await saveEntry(phone);
}

/** A sale in Business mode, or income in Side Job mode, which does not ask `receivedIn`. */
export async function addIncome(
  phone: Phone,
  income: Facts & {payer: string; withheld?: number; receivedIn?: string},
): Promise<void> {
  await phone.tap('Add entry');
  await phone.choose('Kind of entry', /^(Sale|Income)$/);
  await typeFacts(phone, income);
  await phone.type(/^(Client|Payer)$/, income.payer);
  if (income.withheld) {
    await phone.type('Tax withheld', income.withheld);
  }
  if (income.receivedIn) {
    await pickAccount(phone, 'Received in', income.receivedIn);
  }
  await saveEntry(phone);
}

/** In the debit and credit form. `place` counts a side's lines from 1. */
export async function fillLine(
  phone: Phone,
  side: string,
  account: string,
  amount: number,
  place = 1,
): Promise<void> {
  const card = phone.group(side);
  await card.select(`Account ${place}`, account, {search: true});
  await card.type(`Amount ${place}`, amount);
}

/** The row of a list of entries that has this title. */
export function entryRow(phone: Phone, title: string): Locator {
  return phone.role('button').filter({has: phone.page.getByText(title, {exact: true})});
}

/** Uncovers a row's actions. */
export async function swipeLeft(row: Locator): Promise<void> {
  await row.hover();
  const {x, y, width, height} = (await row.boundingBox())!;
  const {mouse} = row.page();
  await mouse.move(x + width - 20, y + height / 2);
  await mouse.down();
  await mouse.move(x + 40, y + height / 2, {steps: 8});
  await mouse.up();
}
