import { TextInput } from 'react-native';

// BottomSheetTextInput calls currentlyFocusedInput on blur. react-native-web has only its older name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});
