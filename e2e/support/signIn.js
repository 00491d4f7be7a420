import { newLogin } from '../../dev/testing/accounts.js';
import { button, expect, field, tab } from './fixtures.js';

export async function enterLogin(page, { email, password }, submitLabel) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, submitLabel).click();
}

export async function chooseRole(
  page,
  { role = 'recruiter', name = 'Rita Vance', employerName = 'Northwind Labs' } = {},
) {
  await page
    .getByRole('radio', { name: role === 'recruiter' ? 'I am hiring' : 'I am looking for work' })
    .click();
  await field(page, 'Your name').fill(name);
  if (role === 'recruiter') await field(page, 'Employer').fill(employerName);
  await button(page, 'Continue').click();
}

/** Goes from Welcome to a new account's dashboard, and returns its login. */
export async function signUpThroughScreens(page, { from = '/', ...details } = {}) {
  const login = newLogin();
  await page.goto(from);
  await button(page, 'Get started').click();
  await enterLogin(page, login, 'Create account');
  await chooseRole(page, details);
  await expect(tab(page, 'Home')).toBeVisible();
  return login;
}

export async function signOutThroughScreens(page) {
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(button(page, 'Get started')).toBeVisible();
}
