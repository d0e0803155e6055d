import { accountCalls } from '@marketplace/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { aUser, fakeApi, renderApp, setOnline } from '@/testing';

async function askForCode() {
  fakeApi.answer(accountCalls.sendCode, { expiresInSeconds: 600 });
  fireEvent.changeText(await screen.findByLabelText('Email address'), ' Lan@Example.com ');
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  return screen.findByLabelText('6-digit code');
}

test('a guest signs in on a guarded screen, after one wrong code', async () => {
  await renderApp('/profile', { user: null });
  const code = await askForCode();

  fakeApi.refuse(accountCalls.signIn, 'wrong_code');
  fireEvent.changeText(code, '111111');
  await screen.findByText('That code is wrong or has expired.');

  fakeApi.answer(accountCalls.signIn, { token: 'new', user: aUser() });
  fireEvent.changeText(code, '１２３４５６');
  await waitFor(() => expect(screen.queryByLabelText('6-digit code')).not.toBeOnTheScreen());
  expect(await screen.findByText('Profile')).toBeOnTheScreen();
  expect(fakeApi.requests(accountCalls.sendCode)[0]?.body).toEqual({
    email: 'lan@example.com',
    language: 'en',
  });
});

test('a code that a lost answer used up is replaced unasked', async () => {
  await renderApp('/profile', { user: null });
  const code = await askForCode();
  fakeApi.timeOut(accountCalls.signIn);
  fireEvent.changeText(code, '123456');
  await screen.findByRole('alert');

  setOnline(true);
  fakeApi.refuse(accountCalls.signIn, 'wrong_code');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await waitFor(() => expect(fakeApi.requests(accountCalls.sendCode)).toHaveLength(2));
  await waitFor(() => expect(screen.queryByRole('alert')).toBeNull());
});

test('the terms can be read before joining', async () => {
  fakeApi.answer(accountCalls.legalText, { language: 'en', text: 'Article 1' });
  await renderApp('/sign-in', { user: null });
  fireEvent.press(await screen.findByRole('button', { name: /^Terms/ }));
  expect(await screen.findByText('Article 1')).toBeOnTheScreen();
});

test('no code can be asked for while offline', async () => {
  await renderApp('/sign-in', { user: null, language: 'ja' });
  const button = await screen.findByRole('button', { name: 'コードを送信' });
  setOnline(false);
  expect(button).toBeDisabled();
  expect(screen.getByText('オフラインです')).toBeOnTheScreen();
});

test("an operator's screen is closed to other users", async () => {
  await renderApp('/console');
  expect(await screen.findByText('This page is for operators')).toBeOnTheScreen();
});
