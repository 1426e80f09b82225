import { screen } from '@testing-library/react-native';
import { launch, openBooks, see, seeFigure, tap, type } from '../../../../test/phone';

async function startRecipeWithFlour(packPrice) {
  const books = await openBooks();
  await launch();
  await tap(/Price a recipe/);
  await tap('New stock item');
  await type('Name', 'Flour');
  await type('Pack size', '1,000');
  await type('Pack price', packPrice);
  await tap('Save item');
  await type('Quantity of Flour', '500');
  await type('Servings', '10');
  return books;
}

test('500 g of a 2.00 kilo, for 10, at a margin of 50 costs 0.10 and sells at 0.15 a serving', async () => {
  const books = await startRecipeWithFlour('2.00');
  await seeFigure('Cost a serving', '£0.10');
  await seeFigure('Sell price a serving', '£0.15');
  await see('50% on top of cost. Profit £0.50, 33.3% of the price.');

  await type('Own price', '1.20');
  await see('Your price is 20.0% on top of cost. Profit £0.20, 16.7% of the price.');
  await see('Your own price is below the £1.50 that your margin gives.');
  await type('Margin', '501');
  await see('Margin: Use 0 to 500%.');

  await type('Margin', '50');
  await type('Recipe name', 'Scones');
  await tap('Save recipe');
  await see('Start something');
  expect(await books.query('recipes')).toMatchObject([
    { recipe: { name: 'Scones' }, pricing: { charged: 120 } },
  ]);
});

test('an ingredient with no price is named, and no price is shown', async () => {
  await startRecipeWithFlour('');
  await seeFigure('Sell price a batch', '—');
  expect(screen.getAllByText('Flour needs a pack price.')).toHaveLength(2);
});
