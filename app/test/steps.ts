import { act, fireEvent, screen } from '@testing-library/react-native';

/** Fires an event and lets a form check its fields, which it does after a tick. */
export function fire(element: Parameters<typeof fireEvent>[0], event: string, ...data: string[]) {
  return act(async () => fireEvent(element, event, ...data));
}

export async function press(name: string | RegExp) {
  await fire(await screen.findByRole('button', { name }), 'press');
}

export async function type(label: string, text: string) {
  await fire(await screen.findByLabelText(label), 'changeText', text);
}
