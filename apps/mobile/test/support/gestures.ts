import { fireEvent, screen } from '@testing-library/react-native';

export const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
