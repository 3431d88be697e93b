// What an owner does on the screen. Each action waits until its control is present and enabled.

import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { listEmails } from './server';

export async function pressControl(role, name) {
  await userEvent.press(
    await screen.findByRole(role, { name, disabled: false })
  );
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function readLatestPasscode(email) {
  return /\d{8}/.exec((await listEmails(email)).at(-1).subject)[0];
}

export async function requestPasscode(email) {
  await enterText('Email', email);
  await pressButton('Send code');
  await screen.findByText('Check your email');
}

export async function signIn(email) {
  await requestPasscode(email);
  await enterText('8-digit code', await readLatestPasscode(email));
}

export async function signOut() {
  await pressButton('Profile');
  await pressButton('Sign out');
  await screen.findByRole('button', { name: 'Send code' });
}

export function findBikeMarker(nickname = 'Blue bike') {
  return screen.findByLabelText(new RegExp(`^${nickname} on the map`));
}
