import { screen, userEvent } from '@testing-library/react-native';
import { openBusiness, renderApp } from '../../../testing/renderApp';

const press = async (name) => userEvent.press(await screen.findByRole('button', { name }));

test("a suggestion is answered, and the keyboard's send key asks a typed question", async () => {
  await renderApp(await openBusiness(), 'help');
  await press('How many minutes do I have left?');
  expect(await screen.findByText(/You have used 0 of your 100 minutes/)).toBeOnTheScreen();

  const box = screen.getByLabelText('Your question');
  await userEvent.type(box, 'Who painted the Mona Lisa?', { submitEditing: true });
  await press('Ask support in a ticket');
  expect(await screen.findByDisplayValue('Who painted the Mona Lisa?')).toBeOnTheScreen();
});
