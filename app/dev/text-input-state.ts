import { TextInput } from 'react-native';

// Sheets call currentlyFocusedInput. react-native-web has only its older name, and focuses an
// `autoFocus` input before it adds measureLayout to it.
Object.assign(TextInput.State, {
  currentlyFocusedInput() {
    const input: unknown = TextInput.State.currentlyFocusedField();
    return input instanceof HTMLElement && 'measureLayout' in input ? input : null;
  },
});
