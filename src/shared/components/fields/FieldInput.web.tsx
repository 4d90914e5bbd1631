// The browser resizes the viewport for its keyboard, so inputs in sheets need no special handling.
export { TextInput as FieldInput } from 'react-native';
