import { Baker, PASSWORD } from './support/baker';
import { expect, test } from './support/test';

async function signOut(baker) {
  await baker.more('Sign out');
  await baker.page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
}

async function signIn(baker, email, password = PASSWORD) {
  await baker.fill({ Email: email, Password: password });
  await baker.tap('Sign in');
}

test('two accounts on one phone keep their own books through signing out', async ({ baker, page }) => {
  await baker.start();
  await baker.write('invoice', 'Corner Café', '100');
  await signOut(baker);
  await expect(baker.field('Email')).toBeVisible();

  const other = new Baker(page);
  await other.start();
  await expect(other.part('tile-owed')).toContainText('$0.00');
  await signOut(other);

  await signIn(baker, baker.email, 'not the password');
  await expect(page.getByRole('alert')).toContainText(/password/i);
  await signIn(baker, ` ${baker.email.toUpperCase()} `);
  await expect(baker.part('tile-owed')).toContainText('$100.00');
});

test('a second phone numbers its invoices in a series of its own', async ({ baker, browser }) => {
  await baker.start();
  const second = new Baker(await browser.newPage());
  await second.page.goto('/');
  await signIn(second, baker.email);
  await second.fill({ 'Business name': 'Rosa’s Bakes' });
  await second.tap('Start baking');
  await second.write('invoice', 'Corner Café', '10');
  await expect(second.page.getByRole('heading', { name: 'INV-B-0001' })).toBeVisible();
  await second.page.close();
});

test('a sign-in that the server has ended leads to Sign-in and wipes nothing', async ({
  baker,
  page,
  api,
}) => {
  await baker.start();
  await baker.write('invoice', 'Corner Café', '100');
  const { refreshToken } = await page.evaluate(() => JSON.parse(localStorage.getItem('sign-in')));
  await page.request.post(`${api.url}/auth/logout`, { data: { refreshToken } });
  await page.reload();
  await expect(baker.text('Your sign-in has ended.')).toBeVisible();
  await signIn(baker, baker.email);
  await expect(baker.part('tile-owed')).toContainText('$100.00');
});

test('signing up with no connection says so and can be tried again', async ({ baker, api }) => {
  await api.stop();
  try {
    await baker.signUp();
    await expect(baker.text('The server cannot be reached.')).toBeVisible();
  } finally {
    await api.restart();
  }
  await baker.tap('Try again');
  await expect(baker.field('Business name')).toBeVisible();
});

test('a second tab says why it cannot open, and opens once the first is closed', async ({
  baker,
  context,
}) => {
  await baker.start();
  const tab = new Baker(await context.newPage());
  await tab.page.goto('/');
  await expect(tab.text('The app is open in another tab.')).toBeVisible();
  await baker.page.close();
  await tab.tap('Try again');
  await expect(tab.part('tile-owed')).toBeVisible();
});

for (const [locale, currency, typed, shown] of [
  ['de-DE', 'EUR · Euro', '1.250', '1.250,00 €'],
  ['ja-JP', 'JPY · Yen', '1,250', '￥1,250'],
]) {
  test.describe(locale, () => {
    test.use({ locale });

    test('the currency is guessed from the phone, and fixed once there is an invoice', async ({ baker }) => {
      await baker.start();
      await baker.more('Business settings');
      await expect(baker.button(`Currency: ${currency}`)).toBeVisible();
      await baker.write('invoice', 'Corner Café', typed);
      await expect(baker.figure('Balance', 'balance-card')).toContainText(shown);
      await baker.more('Business settings');
      await expect(baker.text('The currency cannot change')).toBeVisible();
    });
  });
}
