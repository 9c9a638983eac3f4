// On Android the real package needs its native module as soon as it is imported.
export { View as default } from 'react-native';
export const DateTimePickerAndroid = { open: jest.fn(), dismiss: jest.fn() };
